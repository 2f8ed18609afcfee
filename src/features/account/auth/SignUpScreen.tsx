import {zodResolver} from '@hookform/resolvers/zod';
import {router} from 'expo-router';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {playSuccessHaptic} from '@/components/haptics';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {Section} from '@/components/Section';
import {useToast} from '@/components/Toast';

import {CountryRow, getDeviceCountry} from '../profile/CountryRow';
import {SharingPreview, SharingRow} from '../profile/Sharing';
import {useSession} from '../useAccount';
import {AgreementSection} from './AgreementSection';
import {useEmailParam, useReturnWhenSignedIn} from './authNavigation';
import {ErrorBanner} from './ErrorBanner';
import {DisplayNameField, EmailField, PasswordField} from './fields';
import {
  MIN_PASSWORD_LENGTH,
  signUpFormSchema,
  type SignUpValues,
} from './formSchemas';
import {SubmitButton} from './SubmitButton';
import {useServerRequest} from './useServerRequest';

export function SignUpScreen() {
  const {t} = useTranslation('account');
  const session = useSession();
  const showToast = useToast();
  const {control, getValues, handleSubmit, setFocus, setValue} = useForm({
    resolver: zodResolver(signUpFormSchema),
    defaultValues: {
      email: useEmailParam(),
      password: '',
      displayName: '',
      country: getDeviceCountry(),
      shareInFeed: true,
      isOldEnough: false,
      hasAcceptedGuidelines: false,
    },
  });
  const [displayName, country, shareInFeed] = useWatch({
    control,
    name: ['displayName', 'country', 'shareInFeed'],
  });
  const request = useServerRequest(
    ({email, password, ...values}: SignUpValues) =>
      session.signUp(
        {email, password},
        {
          displayName: values.displayName,
          country: values.country,
          shareInFeed: values.shareInFeed,
        },
      ),
    ({profile}) => {
      playSuccessHaptic();
      showToast({
        message: t('signUp.done', {displayName: profile.displayName}),
      });
    },
  );
  useReturnWhenSignedIn();

  function openSignIn() {
    router.replace({pathname: '/sign-in', params: {email: getValues('email')}});
  }

  return (
    <Screen
      header={
        <ScreenHeader
          hasBackButton
          eyebrow={t('signUp.eyebrow')}
          title={t('createAccount')}
        />
      }>
      <Section title={t('signUp.signInSection')}>
        <EmailField
          control={control}
          name="email"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          isNew
          control={control}
          name="password"
          hint={t('fields.passwordHint', {min: MIN_PASSWORD_LENGTH})}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('displayName')}
        />
      </Section>
      <Section title={t('signUp.profileSection')}>
        <DisplayNameField control={control} name="displayName" />
        <RowGroup>
          <CountryRow
            value={country}
            onChange={value => setValue('country', value)}
          />
          <SharingRow
            value={shareInFeed}
            onChange={value => setValue('shareInFeed', value)}
          />
        </RowGroup>
        <SharingPreview profile={{displayName, country, shareInFeed}} />
      </Section>
      <AgreementSection control={control} />
      <ErrorBanner
        error={request.error}
        overrides={{
          email_in_use: {
            action: {label: t('signIn.title'), onPress: openSignIn},
          },
          too_many_attempts: {message: t('signUp.networkLimit')},
        }}
      />
      <SubmitButton
        label={t('signUp.submit')}
        busyLabel={t('signUp.busy')}
        request={request}
        onPress={handleSubmit(request.send)}
      />
      <Button
        label={t('signUp.hasAccount')}
        variant="ghost"
        onPress={openSignIn}
      />
    </Screen>
  );
}
