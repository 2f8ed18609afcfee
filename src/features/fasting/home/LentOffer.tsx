import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Button, IconButton} from '@/components/Button';
import {Card} from '@/components/Card';
import {IconTile} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {formatLocalDate} from '@/lib/dates/format';
import {toTimestamp} from '@/lib/dates/localDate';
import {defineSetting} from '@/lib/settings/setting';
import {useTimeZone, useToday} from '@/services/ClockProvider';
import {useDatabaseQuery, useSetting} from '@/services/storage';

import {PLAN_APPEARANCE} from '../appearance';
import {findLentFastEndingAfter} from '../data/fastQueries';
import {getLentDates, getLentOpeningDate} from '../lent';

/** The Ash Wednesday of the season whose offer the user dismissed. */
const DISMISSED_LENT_SETTING = defineSetting(
  'device',
  'dismissedLent',
  z.string().nullable(),
  null,
);

/** Offers each Lent from 30 days before it, until the user dismisses the offer or starts the plan. */
export function LentOffer() {
  const {t} = useTranslation('fasting');
  const today = useToday();
  const timeZone = useTimeZone();
  const [dismissedDate, setDismissedDate] = useSetting(DISMISSED_LENT_SETTING);
  const dates = getLentDates(today);
  const isOffered =
    today >= getLentOpeningDate(dates) && dismissedDate !== dates.ashWednesday;
  const seasonStartAt = toTimestamp(dates.ashWednesday, '00:00', timeZone);
  const {data: lentFast} = useDatabaseQuery(
    ['lentFast', seasonStartAt],
    database => findLentFastEndingAfter(database, seasonStartAt),
    {enabled: isOffered},
  );
  if (!isOffered || lentFast !== null) return null;

  const stage = today < dates.ashWednesday ? 'upcoming' : 'current';
  const {icon, tone} = PLAN_APPEARANCE.lent;
  return (
    <Card>
      <Row gap="md">
        <IconTile name={icon} tone={tone} />
        <Column isFlexible>
          <ThemedText role="heading" variant="bodyStrong">
            {t(`lent.offer.${stage}.title`, {
              date: formatLocalDate(dates.ashWednesday, 'monthDay'),
            })}
          </ThemedText>
        </Column>
        <IconButton
          label={t('lent.offer.dismiss')}
          icon="close"
          onPress={() => setDismissedDate(dates.ashWednesday)}
        />
      </Row>
      <ThemedText variant="bodySmall" color="textSecondary">
        {t(`lent.offer.${stage}.message`)}
      </ThemedText>
      <Button
        label={t('lent.offer.open')}
        variant="tinted"
        onPress={() => router.push('/plan/lent')}
      />
    </Card>
  );
}
