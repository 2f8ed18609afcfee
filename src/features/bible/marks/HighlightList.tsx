import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '@/components/Button';
import {useUndoToast} from '@/components/useUndoToast';
import type {SqlReader} from '@/lib/database/types';
import {formatReference} from '@/lib/scripture/passage';
import {useDatabaseMutation, useDatabaseQuery} from '@/services/storage';

import {serializeVerses} from '../text/verseRanges';
import {ColorFilter} from './ColorFilter';
import {HIGHLIGHT_PALETTE} from './highlightPalette';
import {MarkCard} from './MarkCard';
import {MarkList, type MarkTabProps} from './MarkList';
import {
  listHighlightGroups,
  saveHighlights,
  type HighlightGroup,
} from './markRepository';
import {HIGHLIGHT_COLORS, type HighlightColor} from './markSchemas';

async function listGroupsWithReferences(database: SqlReader) {
  const groups = await listHighlightGroups(database);
  return groups.map(group => ({
    ...group,
    reference: serializeVerses(group, group.verses),
  }));
}

export function HighlightList(tabProps: MarkTabProps) {
  const {t} = useTranslation('bible');
  const query = useDatabaseQuery(['highlightGroups'], listGroupsWithReferences);
  const showUndoToast = useUndoToast(saveHighlights, {
    message: t('marks.highlightRemoved'),
    failureMessage: t('marks.restoreFailed'),
  });
  const remove = useDatabaseMutation(
    (transaction, group: HighlightGroup, now) =>
      saveHighlights(transaction, {...group, color: null}, now),
    {onSuccess: (_result, group) => showUndoToast(group)},
  );

  const [selectedColors, setSelectedColors] = useState<HighlightColor[]>([]);
  const usedColors = HIGHLIGHT_COLORS.filter(color =>
    query.data?.some(group => group.color === color),
  );
  // A color loses its swatch with its last highlight, so it must stop filtering too.
  const activeColors = usedColors.filter(color =>
    selectedColors.includes(color),
  );

  return (
    <MarkList
      {...tabProps}
      kind="highlights"
      query={query}
      filter={{
        control: usedColors.length > 1 && (
          <ColorFilter
            colors={usedColors}
            selectedColors={activeColors}
            onChange={setSelectedColors}
          />
        ),
        isMatch: ({color}) =>
          activeColors.length === 0 || activeColors.includes(color),
        clear: () => setSelectedColors([]),
      }}
      keyExtractor={group => group.reference}
      renderItem={({item: group}) => (
        <MarkCard
          reference={group.reference}
          createdAt={group.createdAt}
          symbol={
            <View
              style={[
                styles.dot,
                {backgroundColor: HIGHLIGHT_PALETTE[group.color].light},
              ]}
            />
          }
          action={
            <IconButton
              label={t('marks.removeHighlight', {
                reference: formatReference(group.reference),
              })}
              icon="close"
              onPress={() => remove.mutate(group)}
            />
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  dot: {width: 18, height: 18, borderRadius: 9},
});
