import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';
import {ErrorBanner} from '@/features/account/auth/ErrorBanner';
import {useToday} from '@/services/ClockProvider';
import type {Group} from '@contracts/groups';

import {useGroupRequest} from '../data/useGroupActions';
import {createScheduleFieldSchema, getInitialSchedule} from './formSchemas';
import {ScheduleFields} from './ScheduleFields';

export function ScheduleSheet({
  group,
  onClose,
}: {
  group: Group;
  onClose(): void;
}) {
  const {t} = useTranslation('groups');
  const today = useToday();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(
      z.object({schedule: createScheduleFieldSchema(t, today)}),
    ),
    defaultValues: {schedule: getInitialSchedule(today, group)},
  });
  const {field, fieldState} = useController({control, name: 'schedule'});
  const request = useGroupRequest(onClose);

  return (
    <Sheet
      title={t('form.planTitle')}
      subtitle={t('form.planSubtitle')}
      onClose={onClose}>
      <ScheduleFields
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <ErrorBanner error={request.error} />
      <Button
        label={t('save', {ns: 'common'})}
        isBusy={request.isPending}
        onPress={handleSubmit(({schedule}) =>
          request.send({
            type: 'updateGroup',
            request: {
              groupId: group.id,
              change: {type: 'set_plan', ...schedule},
            },
          }),
        )}
      />
    </Sheet>
  );
}
