import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {ChoiceRow} from '@/components/ListRow';
import {QueryContent} from '@/components/QueryContent';
import {Sheet} from '@/components/Sheet';
import {ThemedText} from '@/components/ThemedText';
import {getPlan} from '@/content/plans/catalog';
import {PLAN_APPEARANCE} from '@/features/fasting/appearance';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {useDatabaseQuery} from '@/services/storage';

import {listFastChoices, type FastScope} from './data/fastChoices';

const FAST_PAGE_SIZE = 20;

interface FastPickerSheetProps {
  /** `all` links an entry to a fast; `linked` filters the list by one. */
  scope: FastScope;
  fastId: string | null;
  onChange(fastId: string | null): void;
  onClose(): void;
}

export function FastPickerSheet({
  scope,
  fastId,
  onChange,
  onClose,
}: FastPickerSheetProps) {
  const {t} = useTranslation('journal');
  const formatTimestamp = useFormatTimestamp();
  const [visibleCount, setVisibleCount] = useState(FAST_PAGE_SIZE);
  // The extra row shows whether older fasts exist.
  const query = useDatabaseQuery(
    ['journalFastChoices', scope, visibleCount],
    database => listFastChoices(database, scope, visibleCount + 1),
    {placeholderData: keepPreviousData},
  );

  function selectFast(selectedId: string | null) {
    onChange(selectedId);
    onClose();
  }

  return (
    <Sheet title={t(`fastPicker.${scope}.title`)} onClose={onClose}>
      <QueryContent query={query}>
        {fasts => (
          <>
            <RowGroup>
              <ChoiceRow
                role="radio"
                title={t(`fastPicker.${scope}.none`)}
                isChecked={fastId === null}
                onPress={() => selectFast(null)}
              />
              {fasts.slice(0, visibleCount).map(({id, planId, startAt}) => (
                <ChoiceRow
                  key={id}
                  role="radio"
                  {...PLAN_APPEARANCE[planId]}
                  title={getPlan(planId).title}
                  subtitle={formatTimestamp(startAt, 'monthDayYear')}
                  isChecked={id === fastId}
                  onPress={() => selectFast(id)}
                />
              ))}
            </RowGroup>
            {fasts.length === 0 && (
              <ThemedText variant="bodySmall" color="textSecondary">
                {t(`fastPicker.${scope}.empty`)}
              </ThemedText>
            )}
            {fasts.length > visibleCount && (
              <Button
                label={t('fastPicker.showOlder')}
                variant="secondary"
                onPress={() => setVisibleCount(visibleCount + FAST_PAGE_SIZE)}
              />
            )}
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
