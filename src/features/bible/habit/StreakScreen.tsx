import {router} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {CardHeading} from '@/components/CardHeading';
import {HeaderStats} from '@/components/HeaderStats';
import {Icon} from '@/components/Icon';
import {Column} from '@/components/Layout';
import {MonthCalendar, type DateMark} from '@/components/MonthCalendar';
import {QueryContent} from '@/components/QueryContent';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {getMonthStart} from '@/lib/dates/localDate';
import {useToday} from '@/services/ClockProvider';
import {useDatabaseQuery} from '@/services/storage';

import {calculateReadingStreak} from '../streak';
import {listReadingDays, type ReadingDay} from './chapterReads';

interface StreakProps {
  readingDays: ReadingDay[];
}

function useStreak(readingDays: ReadingDay[]) {
  const today = useToday();
  const dates = readingDays.map(day => day.localDate);
  return {
    ...calculateReadingStreak(dates, today),
    hasReadToday: dates.includes(today),
  };
}

export function StreakScreen() {
  const {t} = useTranslation('readingPlans', {keyPrefix: 'streak'});
  const query = useDatabaseQuery(['readingDays'], listReadingDays);
  return (
    <Screen
      isHeaderScrolling
      header={
        <ScreenHeader
          title={t('title')}
          titleStyle="centered"
          hasBackButton
          mountainHeight={100}>
          {query.data && <StreakSummary readingDays={query.data} />}
        </ScreenHeader>
      }>
      <QueryContent query={query}>
        {readingDays => (
          <>
            <TodayCard readingDays={readingDays} />
            <ReadingCalendar readingDays={readingDays} />
            <ThemedText variant="caption" color="textTertiary" isCentered>
              {t('rule')}
            </ThemedText>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function StreakSummary({readingDays}: StreakProps) {
  const {t} = useTranslation('readingPlans', {keyPrefix: 'streak'});
  const {current, best} = useStreak(readingDays);
  const chapterTotal = readingDays.reduce(
    (total, day) => total + day.chapterCount,
    0,
  );
  return (
    <Column gap="xxl">
      <Column accessible align="center">
        <Icon
          name={current > 0 ? 'flame' : 'flame-outline'}
          size={56}
          color={current > 0 ? 'ringProgress' : 'onHeaderSecondary'}
        />
        <ThemedText variant="display" color="onHeader" isTabular>
          {current}
        </ThemedText>
        <ThemedText
          variant="label"
          color="onHeaderSecondary"
          maxFontSizeMultiplier={1.3}>
          {t('unit', {count: current})}
        </ThemedText>
      </Column>
      <HeaderStats
        stats={[
          {value: best.toLocaleString('en'), label: t('best')},
          {
            value: readingDays.length.toLocaleString('en'),
            label: t('dayTotal', {count: readingDays.length}),
          },
          {
            value: chapterTotal.toLocaleString('en'),
            label: t('chapterTotal', {count: chapterTotal}),
          },
        ]}
      />
    </Column>
  );
}

function TodayCard({readingDays}: StreakProps) {
  const {t} = useTranslation('readingPlans', {keyPrefix: 'streak'});
  const {current, hasReadToday} = useStreak(readingDays);
  const unreadStatus = current > 0 ? 'notReadToday' : 'noStreak';
  const status = hasReadToday ? 'readToday' : unreadStatus;
  return (
    <Card>
      <Column gap="md">
        <CardHeading
          icon={hasReadToday ? 'checkmark' : 'book'}
          tone={hasReadToday ? 'emerald' : 'amber'}
          title={t(`${status}.title`)}
          subtitle={t(`${status}.message`)}
        />
        {!hasReadToday && (
          <Button
            label={t('openBible')}
            onPress={() => router.dismissTo('/bible')}
          />
        )}
      </Column>
    </Card>
  );
}

function ReadingCalendar({readingDays}: StreakProps) {
  const {t} = useTranslation('readingPlans', {keyPrefix: 'streak'});
  const today = useToday();
  const [chosenMonthStart, setChosenMonthStart] = useState<string>();
  const monthStart = chosenMonthStart ?? getMonthStart(today);
  const nextMonthStart = getMonthStart(monthStart, 1);
  const marks = new Map<string, DateMark>(
    readingDays
      .filter(
        day => day.localDate >= monthStart && day.localDate < nextMonthStart,
      )
      .map(({localDate, chapterCount}) => [
        localDate,
        {emphasis: 'solid', label: t('chapterCount', {count: chapterCount})},
      ]),
  );
  return (
    <MonthCalendar
      monthStart={monthStart}
      onChangeMonth={setChosenMonthStart}
      marks={marks}
    />
  );
}
