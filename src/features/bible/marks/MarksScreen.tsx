import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '@/components/Button';
import {EmptyContent} from '@/components/EmptyContent';
import {HeaderTabs} from '@/components/HeaderTabs';
import {Icon} from '@/components/Icon';
import {QueryContent} from '@/components/QueryContent';
import {ListScreen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {useUndoToast} from '@/components/useUndoToast';
import {formatReference} from '@/lib/scripture/passage';
import {
  useDatabaseMutation,
  useDatabaseQuery,
  useSetting,
} from '@/services/storage';

import {
  FIRST_READING_POSITION,
  READING_POSITION_SETTING,
  resumeReading,
} from '../reader/readingPosition';
import {serializeVerses} from '../text/verseRanges';
import {BookmarkSheet} from './BookmarkSheet';
import {HIGHLIGHT_PALETTE} from './highlightPalette';
import {MarkCard} from './MarkCard';
import {
  listBookmarks,
  listHighlightGroups,
  saveHighlights,
  type HighlightGroup,
} from './markRepository';
import type {Bookmark} from './markSchemas';

const MARK_KINDS = ['bookmarks', 'highlights'] as const;
type MarkKind = (typeof MARK_KINDS)[number];

function NoMarks({kind}: {kind: MarkKind}) {
  const {t} = useTranslation('bible');
  const [position] = useSetting(READING_POSITION_SETTING);
  const key = kind === 'bookmarks' ? 'noBookmarks' : 'noHighlights';
  return (
    <EmptyContent
      icon={kind === 'bookmarks' ? 'bookmark' : 'color-wand'}
      title={t(`marks.${key}.title`)}
      message={t(`marks.${key}.message`)}
      action={{
        label: t(position ? 'home.continueReading' : 'marks.startReading'),
        onPress: () => resumeReading(position ?? FIRST_READING_POSITION),
      }}
    />
  );
}

function BookmarkList({header}: {header: ReactElement}) {
  const {t} = useTranslation('bible');
  const query = useDatabaseQuery(['bookmarks'], listBookmarks);
  const [editedBookmark, setEditedBookmark] = useState<Bookmark | null>(null);
  const closeSheet = () => setEditedBookmark(null);
  return (
    <>
      <ListScreen
        header={header}
        data={query.data}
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
        ListEmptyComponent={
          <QueryContent query={query}>
            {() => <NoMarks kind="bookmarks" />}
          </QueryContent>
        }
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

function HighlightList({header}: {header: ReactElement}) {
  const {t} = useTranslation('bible');
  const query = useDatabaseQuery(['highlightGroups'], listHighlightGroups);
  const showUndoToast = useUndoToast(saveHighlights, {
    message: t('marks.highlightRemoved'),
    failureMessage: t('marks.restoreFailed'),
  });
  const remove = useDatabaseMutation(
    (transaction, group: HighlightGroup, now) =>
      saveHighlights(transaction, {...group, color: null}, now),
    {onSuccess: (_result, group) => showUndoToast(group)},
  );

  function renderGroup(group: HighlightGroup) {
    const reference = serializeVerses(group, group.verses);
    const backgroundColor = HIGHLIGHT_PALETTE[group.color].light;
    return (
      <MarkCard
        reference={reference}
        createdAt={group.createdAt}
        symbol={<View style={[styles.dot, {backgroundColor}]} />}
        action={
          <IconButton
            label={t('marks.removeHighlight', {
              reference: formatReference(reference),
            })}
            icon="close"
            onPress={() => remove.mutate(group)}
          />
        }
      />
    );
  }

  return (
    <ListScreen
      header={header}
      data={query.data}
      keyExtractor={group => serializeVerses(group, group.verses)}
      renderItem={({item}) => renderGroup(item)}
      ListEmptyComponent={
        <QueryContent query={query}>
          {() => <NoMarks kind="highlights" />}
        </QueryContent>
      }
    />
  );
}

export function MarksScreen() {
  const {t} = useTranslation('bible');
  const [kind, setKind] = useState<MarkKind>('bookmarks');
  const header = (
    <ScreenHeader title={t('marks.title')} hasBackButton>
      <HeaderTabs
        label={t('marks.title')}
        options={MARK_KINDS.map(value => ({value, label: t(`marks.${value}`)}))}
        value={kind}
        onChange={setKind}
      />
    </ScreenHeader>
  );
  return kind === 'bookmarks' ? (
    <BookmarkList header={header} />
  ) : (
    <HighlightList header={header} />
  );
}

const styles = StyleSheet.create({
  dot: {width: 18, height: 18, borderRadius: 9},
});
