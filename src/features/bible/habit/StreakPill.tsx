import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Icon} from '@/components/Icon';

import {HeaderPill} from '../HeaderPill';
import {useCurrentStreak} from './useChapterReads';

export function StreakPill() {
  const {t} = useTranslation('readingPlans', {keyPrefix: 'streak'});
  const {data: dayCount} = useCurrentStreak();
  return (
    <HeaderPill
      label={dayCount === undefined ? t('title') : t('pill', {count: dayCount})}
      text={dayCount}
      icon={
        <Icon
          name={dayCount ? 'flame' : 'flame-outline'}
          size={18}
          color={dayCount ? 'ringProgress' : 'onHeaderSecondary'}
        />
      }
      onPress={() => router.push('/streak')}
    />
  );
}
