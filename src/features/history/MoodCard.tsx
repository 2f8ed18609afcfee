import {useTranslation} from 'react-i18next';

import {ThemedText} from '@/components/ThemedText';

import {InsightCard} from './InsightCard';
import {
  findMoodExtremes,
  formatMood,
  MIN_MOOD_DAY_COUNT,
  type DayMood,
} from './mood';
import {MoodChart} from './MoodChart';

interface MoodCardProps {
  title: string;
  /** Says which check-ins the figures come from. */
  source: string;
  dayMoods: DayMood[];
}

/** Draws nothing with fewer than MIN_MOOD_DAY_COUNT days. */
export function MoodCard({title, source, dayMoods}: MoodCardProps) {
  const {t} = useTranslation('history');
  const [firstDayMood] = dayMoods;
  if (!firstDayMood || dayMoods.length < MIN_MOOD_DAY_COUNT) {
    return null;
  }
  const extremes = findMoodExtremes(dayMoods);
  const sentence = extremes
    ? t('mood.range', {
        lowestDay: extremes.lowest.day,
        lowestMood: formatMood(extremes.lowest.mood),
        highestDay: extremes.highest.day,
        highestMood: formatMood(extremes.highest.mood),
      })
    : t('mood.constant', {mood: formatMood(firstDayMood.mood)});
  return (
    <InsightCard icon="pulse" title={title} sentence={sentence}>
      <MoodChart dayMoods={dayMoods} />
      <ThemedText variant="caption" color="textTertiary">
        {source}
      </ThemedText>
    </InsightCard>
  );
}
