import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {useBackButton} from '@/components/Overlay';
import {useRequestPushPermission} from '@/features/fasting/notifications/usePushPermission';

import {IntroCards} from './IntroCards';
import {OnboardingFrame} from './OnboardingFrame';
import {OnboardingPage} from './OnboardingPage';

export function OnboardingScreen({
  onFinish,
}: {
  onFinish(choice: 'guest' | 'signIn'): void;
}) {
  const {t} = useTranslation('onboarding');
  const {mutate: requestPermission} = useRequestPushPermission();
  const [step, setStep] = useState<'intro' | 'reminders' | 'welcome'>('intro');
  useBackButton(
    () => setStep(step === 'welcome' ? 'reminders' : 'intro'),
    step !== 'intro',
  );

  function requestReminders() {
    requestPermission(undefined, {onSettled: () => setStep('welcome')});
  }

  if (step === 'intro') {
    return <IntroCards onFinish={() => setStep('reminders')} />;
  }
  const actions =
    step === 'reminders' ? (
      <>
        <Button label={t('reminders.allow')} onPress={requestReminders} />
        <Button
          label={t('reminders.decline')}
          variant="ghost"
          onPress={() => setStep('welcome')}
        />
      </>
    ) : (
      <>
        <Button label={t('welcome.guest')} onPress={() => onFinish('guest')} />
        <Button
          label={t('welcome.signIn')}
          variant="secondary"
          onPress={() => onFinish('signIn')}
        />
      </>
    );
  return (
    <OnboardingFrame actions={actions}>
      <OnboardingPage name={step} />
    </OnboardingFrame>
  );
}
