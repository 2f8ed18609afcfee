import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {HeaderTabs} from '@/components/HeaderTabs';
import {ScreenHeader} from '@/components/ScreenHeader';

import {BookmarkList} from './BookmarkList';
import {HighlightList} from './HighlightList';
import {MARK_KINDS, type MarkKind} from './MarkList';

export function MarksScreen() {
  const {t} = useTranslation('bible');
  const [kind, setKind] = useState<MarkKind>('bookmarks');
  const [searchText, setSearchText] = useState('');
  const List = kind === 'bookmarks' ? BookmarkList : HighlightList;
  return (
    <List
      header={
        <ScreenHeader title={t('marks.title')} hasBackButton>
          <HeaderTabs
            label={t('marks.title')}
            options={MARK_KINDS.map(value => ({
              value,
              label: t(`marks.${value}`),
            }))}
            value={kind}
            onChange={setKind}
          />
        </ScreenHeader>
      }
      searchText={searchText}
      onChangeSearchText={setSearchText}
    />
  );
}
