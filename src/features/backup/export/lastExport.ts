import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {defineSetting} from '@/lib/settings/setting';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {useSetting} from '@/services/storage';
import {epochMsSchema} from '@contracts/time';

export const LAST_EXPORT_SETTING = defineSetting(
  'device',
  'lastExport',
  z.object({exportedAt: epochMsSchema, hasPrivateText: z.boolean()}).nullable(),
  null,
);

export function useLastExportText(): string {
  const {t} = useTranslation('backup', {keyPrefix: 'lastExport'});
  const [lastExport] = useSetting(LAST_EXPORT_SETTING);
  const formatTimestamp = useFormatTimestamp();
  if (!lastExport) return t('never');
  const date = formatTimestamp(lastExport.exportedAt, 'monthDayYear');
  return t(lastExport.hasPrivateText ? 'full' : 'partial', {date});
}
