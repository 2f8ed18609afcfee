import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {useToast} from '@/components/Toast';
import {correctFast} from '@/features/fasting/data/fastRepository';
import type {Fast} from '@/features/fasting/types';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {useDatabaseMutation} from '@/services/storage';

import {FooterHint} from './FooterHint';

interface RescheduleActionProps {
  fast: Fast;
  groupFast: Fast;
  onStart(): void;
}

/** For a scheduled `fast` that differs from the group's, as after the leader has moved the date. */
export function RescheduleAction({
  fast,
  groupFast,
  onStart,
}: RescheduleActionProps) {
  const {t} = useTranslation('groups');
  const formatTimestamp = useFormatTimestamp();
  const showToast = useToast();
  const {startAt} = groupFast;
  const date = formatTimestamp(startAt, 'monthDay');
  const {mutate: moveFast, isPending} = useDatabaseMutation(correctFast, {
    onSuccess: () => showToast({message: t('fast.moved', {date})}),
  });

  return fast.planId === groupFast.planId ? (
    <>
      <FooterHint>
        {t('fast.otherDate', {date: formatTimestamp(fast.startAt, 'monthDay')})}
      </FooterHint>
      <Button
        label={t('fast.move', {date})}
        icon="calendar"
        isBusy={isPending}
        onPress={() => moveFast({id: fast.id, startAt})}
      />
    </>
  ) : (
    <>
      <FooterHint>{t('fast.otherPlan')}</FooterHint>
      <Button label={t('fast.start')} icon="flame" onPress={onStart} />
    </>
  );
}
