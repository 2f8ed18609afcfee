import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {EmptyContent} from '@/components/EmptyContent';
import {Screen} from '@/components/Screen';
import {navigateBack, ScreenHeader} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';

import {useSession} from '../useAccount';
import {useEmailParam} from './authNavigation';
import {ErrorBanner} from './ErrorBanner';
import {EmailField} from './fields';
import {emailFormSchema} from './formSchemas';
import {SubmitButton} from './SubmitButton';
import {useServerRequest} from './useServerRequest';

export function ResetPasswordScreen() {
  const {t} = useTranslation('account');
  const session = useSession();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: {email: useEmailParam()},
  });
  const request = useServerRequest((email: string) =>
    session.sendPasswordReset(email),
  );
  const submit = handleSubmit(({email}) => request.send(email));
  const header = (
    <ScreenHeader hasBackButton title={t('resetPassword.title')} />
  );

  if (request.isSuccess && request.input) {
    return (
      <Screen header={header}>
        <EmptyContent
          icon="mail"
          title={t('resetPassword.sentTitle')}
          message={t('resetPassword.sentMessage', {email: request.input})}
          action={{label: t('resetPassword.finish'), onPress: navigateBack}}>
          <Button
            label={t('resetPassword.changeAddress')}
            variant="ghost"
            onPress={request.reset}
          />
        </EmptyContent>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <SubmitButton
          label={t('resetPassword.submit')}
          busyLabel={t('resetPassword.busy')}
          request={request}
          onPress={submit}
        />
      }>
      <ErrorBanner error={request.error} />
      <ThemedText color="textSecondary">{t('resetPassword.intro')}</ThemedText>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}
