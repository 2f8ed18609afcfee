import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {Icon} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {ListRow} from '@/components/ListRow';
import {SectionLabel} from '@/components/Section';
import {useToast} from '@/components/Toast';
import {useSetting} from '@/services/storage';

import {RECENT_SEARCHES_SETTING} from './recentSearches';

export function RecentSearchList({onChoose}: {onChoose(text: string): void}) {
  const {t} = useTranslation(['bibleSearch', 'common']);
  const showToast = useToast();
  const [searches, saveSearches] = useSetting(RECENT_SEARCHES_SETTING);
  if (searches.length === 0) {
    return null;
  }

  function clearSearches() {
    saveSearches([]);
    showToast({
      message: t('recent.cleared'),
      action: {label: t('common:undo'), onPress: () => saveSearches(searches)},
    });
  }

  return (
    <Column gap="xs">
      <Row justify="space-between" align="baseline">
        <SectionLabel>{t('recent.title')}</SectionLabel>
        <Button
          label={t('recent.clear')}
          accessibleLabel={t('recent.clearLabel')}
          variant="ghost"
          isCompact
          onPress={clearSearches}
        />
      </Row>
      <RowGroup>
        {searches.map(text => (
          <ListRow
            key={text}
            leading={<Icon name="time-outline" color="textTertiary" />}
            title={text}
            onPress={() => onChoose(text)}
          />
        ))}
      </RowGroup>
    </Column>
  );
}
