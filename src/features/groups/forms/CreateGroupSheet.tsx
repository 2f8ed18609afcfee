import {zodResolver} from '@hookform/resolvers/zod';
import {randomUUID} from 'expo-crypto';
import {router} from 'expo-router';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button} from '@/components/Button';
import {playSuccessHaptic} from '@/components/haptics';
import {Sheet} from '@/components/Sheet';
import {FormTextField} from '@/components/TextField';
import {ErrorBanner} from '@/features/account/auth/ErrorBanner';
import {useToday} from '@/services/ClockProvider';
import {GROUP_NAME_LIMITS} from '@contracts/groups';

import {useGroupRequest} from '../data/useGroupActions';
import {getGroupHref} from '../navigation';
import {
  createNameFieldSchema,
  createScheduleFieldSchema,
  getInitialSchedule,
} from './formSchemas';
import {ScheduleFields} from './ScheduleFields';

export function CreateGroupSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation('groups');
  const today = useToday();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(
      z.object({
        name: createNameFieldSchema(t),
        schedule: createScheduleFieldSchema(t, today),
      }),
    ),
    defaultValues: {name: '', schedule: getInitialSchedule(today)},
  });
  const hasName = useWatch({control, name: 'name'}).trim() !== '';
  const {field, fieldState} = useController({control, name: 'schedule'});
  const request = useGroupRequest(group => {
    onClose();
    if (group) {
      playSuccessHaptic();
      router.push(getGroupHref(group.id));
    }
  });

  return (
    <Sheet
      title={t('list.create')}
      subtitle={t('form.createSubtitle')}
      hasUnsavedText={hasName && !request.isPending}
      onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        maxLength={GROUP_NAME_LIMITS.max}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <ScheduleFields
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <ErrorBanner error={request.error} />
      <Button
        label={t('form.createSubmit')}
        isBusy={request.isPending}
        onPress={handleSubmit(({name, schedule}) =>
          request.send({
            type: 'createGroup',
            request: {groupId: randomUUID(), name, ...schedule},
          }),
        )}
      />
    </Sheet>
  );
}
