import {zodResolver} from '@hookform/resolvers/zod';
import {router} from 'expo-router';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {useConfirm} from '@/components/Dialog';
import {EmptyContent} from '@/components/EmptyContent';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {navigateBack, ScreenHeader} from '@/components/ScreenHeader';
import {CardSkeleton} from '@/components/Skeleton';
import {useIsOnline} from '@/services/useIsOnline';

import {ErrorBanner} from '../auth/ErrorBanner';
import {PasswordField} from '../auth/fields';
import {passwordFormSchema} from '../auth/formSchemas';
import {useServerRequest} from '../auth/useServerRequest';
import {GuestInvitation} from '../GuestInvitation';
import type {Member} from '../session/settings';
import {useAccount, useSession} from '../useAccount';

const openDataSettings = () => router.push('/settings/data');

export function DeleteAccountScreen() {
  const {t} = useTranslation('account');
  const session = useSession();
  const member = useAccount();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirm();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(passwordFormSchema),
    defaultValues: {password: ''},
  });
  const request = useServerRequest(
    (input: {member: Member; password: string}) =>
      session.deleteAccount(input.member, input.password),
  );
  const header = <ScreenHeader hasBackButton title={t('deletion.title')} />;

  if (request.isSuccess) {
    return (
      <Screen header={header}>
        <DeletionResult />
      </Screen>
    );
  }
  // The profile listener can end the session before the callable responds.
  if (!member) {
    return (
      <Screen header={header}>
        {request.isPending ? <CardSkeleton /> : <GuestInvitation />}
      </Screen>
    );
  }

  const submit = handleSubmit(async ({password}) => {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      request.send({member, password});
    }
  });
  const isPasswordWrong = request.error?.reason === 'invalid_credentials';

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t(request.isPending ? 'deletion.busy' : 'deletion.submit')}
          variant="destructive"
          isBusy={request.isPending}
          isDisabled={!isOnline}
          onPress={submit}
        />
      }>
      {!isOnline && (
        <Banner icon="cloud-offline" message={t('deletion.offline')} />
      )}
      <RowGroup>
        <ListRow
          icon="trash"
          tone="rose"
          title={t('deletion.removedTitle')}
          subtitle={t('deletion.removedMessage')}
        />
        <ListRow
          icon="phone-portrait"
          tone="emerald"
          title={t('deletion.keptTitle')}
          subtitle={t('deletion.keptMessage')}
          onPress={openDataSettings}
        />
      </RowGroup>
      <PasswordField
        control={control}
        name="password"
        hint={t('deletion.passwordHint', {email: member.email})}
        error={isPasswordWrong ? t('deletion.wrongPassword') : undefined}
        enterKeyHint="done"
      />
      <ErrorBanner error={isPasswordWrong ? null : request.error} />
      <Button
        label={t('signIn.forgotPassword')}
        variant="ghost"
        onPress={() =>
          router.push({
            pathname: '/reset-password',
            params: {email: member.email},
          })
        }
      />
    </Screen>
  );
}

function DeletionResult() {
  const {t} = useTranslation(['account', 'common']);
  return (
    <EmptyContent
      icon="checkmark"
      tone="emerald"
      title={t('deletion.doneTitle')}
      message={t('deletion.doneMessage')}
      action={{label: t('common:done'), onPress: navigateBack}}>
      <Button
        label={t('deletion.wipe')}
        variant="ghost"
        onPress={openDataSettings}
      />
    </EmptyContent>
  );
}
