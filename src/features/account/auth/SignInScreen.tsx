import {zodResolver} from '@hookform/resolvers/zod';
import {router} from 'expo-router';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {Column} from '@/components/Layout';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {useToast} from '@/components/Toast';

import type {Credentials} from '../session/authRequests';
import {useSession} from '../useAccount';
import {useEmailParam, useReturnWhenSignedIn} from './authNavigation';
import {ErrorBanner} from './ErrorBanner';
import {EmailField, PasswordField} from './fields';
import {signInFormSchema} from './formSchemas';
import {SubmitButton} from './SubmitButton';
import {useServerRequest} from './useServerRequest';

export function SignInScreen() {
  const {t} = useTranslation('account');
  const session = useSession();
  const showToast = useToast();
  const {control, getValues, handleSubmit, setFocus} = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: {email: useEmailParam(), password: ''},
  });
  const request = useServerRequest(
    (credentials: Credentials) => session.signIn(credentials),
    ({profile: {displayName}}) =>
      showToast({message: t('signIn.done', {displayName})}),
  );
  const submit = handleSubmit(request.send);
  useReturnWhenSignedIn();

  function openSignUp() {
    router.replace({pathname: '/sign-up', params: {email: getValues('email')}});
  }

  function openPasswordReset() {
    router.push({
      pathname: '/reset-password',
      params: {email: getValues('email')},
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          hasBackButton
          eyebrow={t('signIn.eyebrow')}
          title={t('signIn.title')}
        />
      }>
      <Column gap="lg">
        <EmailField
          control={control}
          name="email"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          name="password"
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
        />
        <ErrorBanner
          error={request.error}
          overrides={{
            profile_required: {
              action: {label: t('signIn.finishAccount'), onPress: openSignUp},
            },
          }}
        />
        <SubmitButton
          label={t('signIn.title')}
          busyLabel={t('signIn.busy')}
          request={request}
          onPress={submit}
        />
      </Column>
      <Button
        label={t('signIn.forgotPassword')}
        variant="ghost"
        onPress={openPasswordReset}
      />
      <RowGroup>
        <ListRow
          icon="person-add"
          eyebrow={t('signIn.newHere')}
          title={t('createAccount')}
          onPress={openSignUp}
        />
      </RowGroup>
    </Screen>
  );
}
