import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {EmptyContent} from '@/components/EmptyContent';

import {TYPE_APPEARANCE} from '../appearance';
import {DailyPromptRow} from '../DailyPromptRow';
import type {EntryFilter} from '../data/entryRepository';
import {openNewEntry} from '../navigation';

interface JournalEmptyProps {
  filter: EntryFilter;
  onClearFilter(): void;
}

export function JournalEmpty({
  filter: {searchText, type, fastId},
  onClearFilter,
}: JournalEmptyProps) {
  const {t} = useTranslation('journal');
  const showAll = {label: t('list.showAll'), onPress: onClearFilter};

  if (searchText || fastId) {
    return (
      <EmptyContent
        icon="search"
        title={t('empty.noMatch.title')}
        message={t('empty.noMatch.message')}
        action={showAll}
      />
    );
  }
  const textKey = type ?? 'all';
  const content = {
    ...(type ? TYPE_APPEARANCE[type] : ({icon: 'create'} as const)),
    title: t(`empty.${textKey}.title`),
    message: t(`empty.${textKey}.message`),
  };
  if (type === 'answered') {
    return <EmptyContent {...content} action={showAll} />;
  }
  return (
    <EmptyContent {...content}>
      <RowGroup>
        <DailyPromptRow />
      </RowGroup>
      <Button
        label={t('empty.blankPage')}
        variant="tinted"
        onPress={() => openNewEntry(type ? {type} : {})}
      />
    </EmptyContent>
  );
}
