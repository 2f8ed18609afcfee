import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatLocalDate} from '@/lib/dates/format';
import {
  addLocalDays,
  getMonthStart,
  getWeekdayIndex,
  listLocalDates,
  type LocalDate,
} from '@/lib/dates/localDate';
import {useToday} from '@/services/ClockProvider';
import {RADIUS, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

import {IconButton} from './Button';
import {Card} from './Card';
import {Row} from './Layout';
import {ThemedText} from './ThemedText';

export interface DateMark {
  emphasis: 'solid' | 'tinted';
  /** What the mark means, for screen readers. */
  label: string;
}

interface MonthCalendarProps {
  monthStart: LocalDate;
  onChangeMonth(monthStart: LocalDate): void;
  marks: ReadonlyMap<LocalDate, DateMark>;
}

const DAYS_PER_WEEK = 7;
const MARK_TEXT_COLORS = {solid: 'onPrimary', tinted: 'primary'} as const;

/** Neighboring dates with the same emphasis join into one pill. */
export function MonthCalendar({
  monthStart,
  onChangeMonth,
  marks,
}: MonthCalendarProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const monthEnd = addLocalDays(getMonthStart(monthStart, 1), -1);
  const gridDates = listLocalDates(
    addLocalDays(monthStart, -getWeekdayIndex(monthStart)),
    monthEnd,
  );

  function getEmphasis(date: LocalDate) {
    return date >= monthStart && date <= monthEnd
      ? marks.get(date)?.emphasis
      : undefined;
  }

  function renderDate(date: LocalDate) {
    if (date < monthStart) {
      return <View key={date} style={styles.cell} />;
    }
    const mark = marks.get(date);
    const weekdayIndex = getWeekdayIndex(date);
    const isRunStart =
      weekdayIndex === 0 ||
      getEmphasis(addLocalDays(date, -1)) !== mark?.emphasis;
    const isRunEnd =
      weekdayIndex === DAYS_PER_WEEK - 1 ||
      getEmphasis(addLocalDays(date, 1)) !== mark?.emphasis;
    return (
      <View
        key={date}
        accessible
        role="img"
        aria-label={[formatLocalDate(date, 'longDate'), mark?.label]
          .filter(Boolean)
          .join(', ')}
        style={[
          styles.cell,
          mark && styles[mark.emphasis],
          isRunStart && styles.runStart,
          isRunEnd && styles.runEnd,
        ]}>
        <ThemedText
          variant="label"
          color={mark ? MARK_TEXT_COLORS[mark.emphasis] : 'textSecondary'}
          maxFontSizeMultiplier={1.3}
          style={date === today && styles.today}>
          {Number(date.slice(8))}
        </ThemedText>
      </View>
    );
  }

  return (
    <Card>
      <Row>
        <ThemedText role="heading" variant="bodyStrong" style={styles.title}>
          {formatLocalDate(monthStart, 'monthYear')}
        </ThemedText>
        <IconButton
          label={t('previousMonth')}
          icon="chevron-back"
          onPress={() => onChangeMonth(getMonthStart(monthStart, -1))}
        />
        <IconButton
          label={t('nextMonth')}
          icon="chevron-forward"
          onPress={() => onChangeMonth(getMonthStart(monthStart, 1))}
        />
      </Row>
      <Row aria-hidden>
        {gridDates.slice(0, DAYS_PER_WEEK).map(date => (
          <ThemedText
            key={date}
            variant="footnote"
            color="textTertiary"
            isCentered
            maxFontSizeMultiplier={1.3}
            style={styles.title}>
            {formatLocalDate(date, 'weekdayInitial')}
          </ThemedText>
        ))}
      </Row>
      <Row isWrapping style={styles.grid}>
        {gridDates.map(renderDate)}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  title: {flex: 1},
  grid: {rowGap: SPACING.xs},
  // Just under a seventh, so that rounding never wraps a week early.
  cell: {
    width: '14.28%',
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
  },
  solid: {backgroundColor: colors.primary},
  tinted: {backgroundColor: colors.primaryTint},
  runStart: {
    borderTopLeftRadius: RADIUS.pill,
    borderBottomLeftRadius: RADIUS.pill,
  },
  runEnd: {
    borderTopRightRadius: RADIUS.pill,
    borderBottomRightRadius: RADIUS.pill,
  },
  today: {textDecorationLine: 'underline'},
}));
