import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {useToast} from '@/components/Toast';

import {getArticleHref} from '../hrefs';

/** Returns a function that shows the advice for a food fast that ends without the completion screen. */
export function useReturnToEatingToast() {
  const {t} = useTranslation('fasting');
  const showToast = useToast();
  return () =>
    showToast({
      message: t('end.returnToEating'),
      action: {
        label: t('end.returnToEatingAction'),
        onPress: () => router.push(getArticleHref('breaking-a-fast')),
      },
    });
}
