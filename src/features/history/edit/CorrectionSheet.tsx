import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {SwitchRow} from '@/components/ListRow';
import {Sheet} from '@/components/Sheet';
import {useToast} from '@/components/Toast';
import {getPlan} from '@/content/plans/catalog';
import {isFastRefusal} from '@/features/fasting/data/FastRefusal';
import {correctFast} from '@/features/fasting/data/fastRepository';
import {useReturnToEatingToast} from '@/features/fasting/end/useReturnToEatingToast';
import {moveFastBounds} from '@/features/fasting/fastRules';
import type {Fast} from '@/features/fasting/types';
import {useCurrentMinute} from '@/services/ClockProvider';
import {useDatabaseMutation} from '@/services/storage';

import {BoundsFields} from './BoundsFields';

/** Holds only the bounds that the user changed, so that the other keeps its seconds. */
interface BoundChanges {
  startAt?: number;
  endedAt?: number;
}

export function CorrectionSheet({
  fast,
  onClose,
}: {
  fast: Fast;
  onClose(): void;
}) {
  const {t} = useTranslation(['history', 'common']);
  const showToast = useToast();
  const showReturnToEatingToast = useReturnToEatingToast();
  const now = useCurrentMinute();
  // State, because `fast` is reloaded with its new end before `onSuccess` runs.
  const [wasOpen] = useState(fast.endedAt === null);
  const [changes, setChanges] = useState<BoundChanges>({});
  const correction = useDatabaseMutation(correctFast, {
    meta: {isErrorHandled: isFastRefusal},
    onSuccess: ({endedAt, nonFoodSubject}) => {
      if (wasOpen && endedAt !== null && nonFoodSubject === null) {
        showReturnToEatingToast();
      } else {
        showToast({message: t('correct.done')});
      }
      onClose();
    },
  });
  const startAt = changes.startAt ?? fast.startAt;
  const endedAt = changes.endedAt ?? fast.endedAt;

  function changeBounds(bounds: BoundChanges) {
    correction.reset();
    setChanges({...changes, ...bounds});
  }

  return (
    <Sheet
      title={t('correct.title')}
      subtitle={getPlan(fast.planId).title}
      onClose={onClose}>
      <BoundsFields
        startAt={startAt}
        endedAt={endedAt}
        plannedEndAt={moveFastBounds(fast, startAt, null).plannedEndAt}
        onChangeStart={value => changeBounds({startAt: value})}
        onChangeEnd={value => changeBounds({endedAt: value})}
        error={correction.error}
      />
      {fast.endedAt === null && (startAt < now || endedAt !== null) && (
        <RowGroup>
          <SwitchRow
            title={t('correct.hasEnded')}
            subtitle={t('correct.hasEndedHint')}
            value={endedAt !== null}
            onChange={hasEnded =>
              changeBounds({endedAt: hasEnded ? now : undefined})
            }
          />
        </RowGroup>
      )}
      <Button
        label={t('common:save')}
        isBusy={correction.isPending}
        onPress={() => correction.mutate({id: fast.id, ...changes})}
      />
    </Sheet>
  );
}
