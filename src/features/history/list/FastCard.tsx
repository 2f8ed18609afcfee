import {useTranslation} from 'react-i18next';

import {PressableCard} from '@/components/Card';
import {Icon, IconTile} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {getPlan} from '@/content/plans/catalog';
import {PLAN_APPEARANCE} from '@/features/fasting/appearance';
import {toLocalDate} from '@/lib/dates/localDate';
import {useTimeZone, useToday} from '@/services/ClockProvider';

import type {FastSummary} from '../data/fastHistory';
import {FastStatus, useFastStatus} from '../FastStatus';
import {formatDateRange} from '../format';
import {openFastStory} from '../navigation';

export function FastCard({fast, checkInCount}: FastSummary) {
  const {t} = useTranslation('history');
  const timeZone = useTimeZone();
  const today = useToday();
  const {daysDone, phaseLabel, answerLabel} = useFastStatus(fast);
  const {title} = getPlan(fast.planId);
  const {icon, tone} = PLAN_APPEARANCE[fast.planId];

  const lastMomentAt = (fast.endedAt ?? fast.plannedEndAt) - 1;
  const lastDate = toLocalDate(lastMomentAt, timeZone);
  const range = formatDateRange(toLocalDate(fast.startAt, timeZone), lastDate);
  const year = lastDate.slice(0, 4);
  const details = [
    today.startsWith(year) ? range : `${range}, ${year}`,
    t('daysDone', {daysDone, total: fast.durationDays}),
  ];
  const checkInLabel =
    checkInCount > 0 ? t('checkInCount', {count: checkInCount}) : undefined;

  return (
    <PressableCard
      label={[title, phaseLabel, answerLabel, ...details, checkInLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openFastStory(fast.id)}>
      <Row gap="md" align="flex-start">
        <IconTile name={icon} tone={tone} />
        <Column gap="sm" isFlexible>
          <Column>
            <Row gap="sm">
              <ThemedText
                variant="bodyStrong"
                maxFontSizeMultiplier={1.7}
                style={{flex: 1}}>
                {title}
              </ThemedText>
              <Icon name="chevron-forward" size={18} color="textTertiary" />
            </Row>
            <ThemedText variant="caption" color="textTertiary">
              {details.join(' · ')}
            </ThemedText>
          </Column>
          <FastStatus fast={fast} detail={checkInLabel} />
        </Column>
      </Row>
    </PressableCard>
  );
}
