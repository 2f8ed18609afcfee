import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {IconButton} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {playSelectionHaptic} from '@/components/haptics';
import {Icon} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {SectionLabel} from '@/components/Section';
import {ThemedText} from '@/components/ThemedText';
import {Touchable} from '@/components/Touchable';
import {useDatabaseMutation} from '@/services/storage';
import {MIN_TOUCH_TARGET, SPACING} from '@/styles/tokens';

import {formatChapters} from './formatChapters';
import {getDayChapters, type PlanProgress} from './progress';
import {setDayDone} from './progressRepository';
import {useOpenDay} from './useReadingPlans';

const MAX_UNPAGED_DAY_COUNT = 40;
const DAYS_PER_PAGE = 30;

/** A long plan shows DAYS_PER_PAGE days at a time, and opens on the page of its current day. */
export function DayList({progress}: {progress: PlanProgress}) {
  const {t} = useTranslation('readingPlans');
  const {plan, currentDay, doneDays} = progress;
  const openDay = useOpenDay(progress);
  const {mutate: changeDay} = useDatabaseMutation(setDayDone);
  const [chosenPageIndex, setChosenPageIndex] = useState<number>();

  const dayCount = plan.days.length;
  const isPaged = dayCount > MAX_UNPAGED_DAY_COUNT;
  const pageSize = isPaged ? DAYS_PER_PAGE : dayCount;
  const pageIndex =
    chosenPageIndex ?? Math.floor(((currentDay ?? dayCount) - 1) / pageSize);
  const firstDay = pageIndex * pageSize + 1;
  const lastDay = Math.min(firstDay + pageSize - 1, dayCount);
  const days = Array.from(
    {length: lastDay - firstDay + 1},
    (_, index) => firstDay + index,
  );

  function checkDay(day: number, isDone: boolean) {
    // Keeps the page while `currentDay` moves to another one.
    setChosenPageIndex(pageIndex);
    changeDay({plan, day, isDone});
  }

  return (
    <>
      <Row gap="sm">
        <Column isFlexible>
          <SectionLabel>{t('dayRange', {firstDay, lastDay})}</SectionLabel>
        </Column>
        {isPaged && (
          <>
            <IconButton
              label={t('earlierDays')}
              icon="chevron-back"
              isDisabled={firstDay === 1}
              onPress={() => setChosenPageIndex(pageIndex - 1)}
            />
            <IconButton
              label={t('laterDays')}
              icon="chevron-forward"
              isDisabled={lastDay === dayCount}
              onPress={() => setChosenPageIndex(pageIndex + 1)}
            />
          </>
        )}
      </Row>
      <RowGroup>
        {days.map(day => (
          <DayRow
            key={day}
            day={day}
            reading={formatChapters(getDayChapters(plan, day))}
            isDone={doneDays.includes(day)}
            isCurrent={day === currentDay}
            onChange={isDone => checkDay(day, isDone)}
            onOpen={() => openDay(day)}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface DayRowProps {
  day: number;
  reading: string;
  isDone: boolean;
  isCurrent: boolean;
  onChange(isDone: boolean): void;
  onOpen(): void;
}

function DayRow({
  day,
  reading,
  isDone,
  isCurrent,
  onChange,
  onOpen,
}: DayRowProps) {
  const {t} = useTranslation('readingPlans');
  const accentColor = isCurrent ? 'primary' : 'textTertiary';
  return (
    <Row align="stretch">
      <Touchable
        role="checkbox"
        label={t('day', {day})}
        aria-checked={isDone}
        onPress={() => {
          playSelectionHaptic();
          onChange(!isDone);
        }}
        style={styles.checkbox}>
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={isDone ? 'emerald' : accentColor}
        />
      </Touchable>
      <Touchable
        label={t('readDay', {day, reading})}
        onPress={onOpen}
        style={styles.reading}>
        <Column isFlexible>
          <ThemedText variant="caption" color={accentColor}>
            {t('day', {day})}
          </ThemedText>
          <ThemedText
            variant="bodyStrong"
            color={isDone ? 'textTertiary' : 'text'}>
            {reading}
          </ThemedText>
        </Column>
        <Icon name="chevron-forward" size={18} color="textTertiary" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_TARGET + SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  reading: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.lg,
  },
});
