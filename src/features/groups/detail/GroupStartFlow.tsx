import {useTranslation} from 'react-i18next';

import {ThemedText} from '@/components/ThemedText';
import {getPlan} from '@/content/plans/catalog';
import {useFastStage} from '@/features/fasting/data/useFasts';
import {StartFastFlow} from '@/features/fasting/start/StartFastFlow';
import type {Fast} from '@/features/fasting/types';
import {useStartExtension} from '@/features/feed/sharing/useStartExtension';
import {formatLocalDate} from '@/lib/dates/format';
import type {Group} from '@contracts/groups';

interface GroupStartFlowProps {
  group: Group;
  groupFast: Fast;
  onClose(): void;
}

/** The start sheet, pre-filled with the group's plan and start. */
export function GroupStartFlow({
  group,
  groupFast,
  onClose,
}: GroupStartFlowProps) {
  const {t} = useTranslation('groups');
  const sharingExtension = useStartExtension();
  const {phase, currentDay} = useFastStage(groupFast);
  const {startAt} = groupFast;
  const date = formatLocalDate(group.startDate, 'monthDay');

  return (
    <StartFastFlow
      plan={getPlan(groupFast.planId)}
      groupId={group.id}
      initialStartAt={startAt}
      startChoices={
        phase === 'scheduled'
          ? [{label: t('fast.groupStart', {date}), startAt}]
          : [
              {label: t('fast.groupDay', {day: currentDay}), startAt},
              {label: t('fast.ownStart'), startAt: null},
            ]
      }
      extension={
        sharingExtension && {
          ...sharingExtension,
          renderFields: () => (
            <>
              {sharingExtension.renderFields()}
              <ThemedText variant="caption" color="textSecondary">
                {t('fast.visibility')}
              </ThemedText>
            </>
          ),
        }
      }
      onClose={onClose}
    />
  );
}
