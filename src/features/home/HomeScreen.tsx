import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {DailyVerseCard} from '@/features/bible/daily-verse/DailyVerseCard';
import {StreakPill} from '@/features/bible/habit/StreakPill';
import {FastHero} from '@/features/fasting/home/FastHero';
import {LentOffer} from '@/features/fasting/home/LentOffer';
import {
  OpenFastBanner,
  OpenFastReading,
} from '@/features/fasting/home/OpenFastCards';
import {HomeGroupRow} from '@/features/groups/HomeGroupRow';
import {DailyPromptRow} from '@/features/journal/DailyPromptRow';
import {ReadingPlanRow} from '@/features/reading-plans/ReadingPlanRow';
import {formatLocalDate} from '@/lib/dates/format';
import {toLocalTime, type LocalTime} from '@/lib/dates/localDate';
import {useClockValue, useToday} from '@/services/ClockProvider';

import {HomeShortcuts} from './HomeShortcuts';

function getDayPeriod(time: LocalTime) {
  if (time >= '04:00' && time < '12:00') {
    return 'morning';
  }
  return time >= '12:00' && time < '17:00' ? 'afternoon' : 'evening';
}

export function HomeScreen() {
  const {t} = useTranslation('home');
  const today = useToday();
  const dayPeriod = useClockValue(({now, timeZone}) =>
    getDayPeriod(toLocalTime(now, timeZone)),
  );
  return (
    <Screen
      isHeaderScrolling
      header={
        <ScreenHeader
          eyebrow={formatLocalDate(today, 'longDate')}
          title={t(`greeting.${dayPeriod}`)}
          titleStyle="compact"
          mountainHeight={100}
          actions={
            <>
              <StreakPill />
              <IconButton
                label={t('settings')}
                icon="settings-outline"
                variant="header"
                onPress={() => router.push('/settings')}
              />
            </>
          }>
          <FastHero />
        </ScreenHeader>
      }>
      <OpenFastBanner />
      <DailyVerseCard />
      <OpenFastReading />
      <LentOffer />
      <HomeGroupRow />
      <ReadingPlanRow />
      <RowGroup>
        <DailyPromptRow />
      </RowGroup>
      <HomeShortcuts />
    </Screen>
  );
}
