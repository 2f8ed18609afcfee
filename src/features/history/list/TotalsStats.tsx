import {useTranslation} from 'react-i18next';

import {HeaderStats} from '@/components/HeaderStats';
import {HOUR_MS} from '@contracts/time';

import {useFastTotals} from '../data/useHistory';
import {formatCount, formatDays} from '../format';

const UNKNOWN_VALUE = '–';

export function TotalsStats() {
  const {t} = useTranslation('history');
  const {data: totals} = useFastTotals();
  return (
    <HeaderStats
      stats={[
        {
          label: t('totals.completed'),
          value: totals ? formatCount(totals.completedCount) : UNKNOWN_VALUE,
        },
        {
          label: t('totals.hours'),
          value: totals
            ? formatCount(Math.floor(totals.fastingMs / HOUR_MS))
            : UNKNOWN_VALUE,
        },
        {
          label: t('totals.longest'),
          value: totals ? formatDays(totals.longestMs) : UNKNOWN_VALUE,
        },
      ]}
    />
  );
}
