import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';
import {useToast} from '@/components/Toast';
import {ServerError} from '@/lib/server/serverError';
import type {UserProfile} from '@contracts/profile';

import {ErrorBanner} from '../auth/ErrorBanner';
import {DisplayNameField} from '../auth/fields';
import {displayNameFormSchema} from '../auth/formSchemas';
import {useServerRequest} from '../auth/useServerRequest';
import {useActionQueue} from '../useActionQueue';

interface DisplayNameSheetProps {
  profile: UserProfile;
  onClose(): void;
}

export function DisplayNameSheet({profile, onClose}: DisplayNameSheetProps) {
  const {t} = useTranslation(['account', 'common']);
  const queue = useActionQueue();
  const showToast = useToast();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: {displayName: profile.displayName},
  });
  const {isDirty} = useFormState({control});

  async function saveDisplayName(displayName: string) {
    const {country, shareInFeed} = profile;
    const result = await queue.submit({
      type: 'saveProfile',
      request: {displayName, country, shareInFeed},
    });
    if (result.status === 'refused') {
      throw new ServerError(result.reason);
    }
    return result.status;
  }

  const request = useServerRequest(saveDisplayName, status => {
    showToast({
      message: t(
        status === 'sent' ? 'settings.nameSaved' : 'settings.nameQueued',
      ),
    });
    onClose();
  });
  const submit = handleSubmit(({displayName}) => request.send(displayName));

  return (
    <Sheet
      title={t('settings.changeName')}
      hasUnsavedText={isDirty && !request.isPending}
      onClose={onClose}>
      <DisplayNameField
        control={control}
        name="displayName"
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner error={request.error} />
      <Button
        label={t('common:save')}
        isBusy={request.isPending}
        onPress={submit}
      />
    </Sheet>
  );
}
