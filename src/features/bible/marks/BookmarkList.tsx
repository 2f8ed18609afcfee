import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {formatReference} from '@/lib/scripture/passage';
import {useDatabaseQuery} from '@/services/storage';

import {BookmarkSheet} from './BookmarkSheet';
import {MarkCard} from './MarkCard';
import {MarkList, type MarkTabProps} from './MarkList';
import {listBookmarks} from './markRepository';
import type {Bookmark} from './markSchemas';

export function BookmarkList(tabProps: MarkTabProps) {
  const {t} = useTranslation('bible');
  const query = useDatabaseQuery(['bookmarks'], listBookmarks);
  const [editedBookmark, setEditedBookmark] = useState<Bookmark | null>(null);
  const closeSheet = () => setEditedBookmark(null);
  return (
    <>
      <MarkList
        {...tabProps}
        kind="bookmarks"
        query={query}
        keyExtractor={bookmark => bookmark.id}
        renderItem={({item: bookmark}) => (
          <MarkCard
            {...bookmark}
            symbol={<Icon name="bookmark" size={16} color="primary" />}
            action={
              <IconButton
                label={t('marks.editBookmark', {
                  reference: formatReference(bookmark.reference),
                })}
                icon="create-outline"
                onPress={() => setEditedBookmark(bookmark)}
              />
            }
          />
        )}
      />
      {editedBookmark && (
        <BookmarkSheet
          target={editedBookmark}
          onClose={closeSheet}
          onChanged={closeSheet}
        />
      )}
    </>
  );
}
