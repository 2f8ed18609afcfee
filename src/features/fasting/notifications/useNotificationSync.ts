import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '@/components/Toast';
import {useTimeZone, useToday} from '@/services/ClockProvider';
import {useServices} from '@/services/ServicesContext';
import {useSetting} from '@/services/storage';
import {useIsForeground} from '@/services/useIsForeground';

import {useOpenFast} from '../data/useFasts';
import {listNotifications} from './listNotifications';
import {NotificationScheduler} from './NotificationScheduler';
import {NOTIFICATION_SETTING} from './notificationSettings';
import {
  PUSH_PERMISSION_QUERY_KEY,
  usePushPermission,
} from './usePushPermission';

/** Applies the schedule on launch, on foreground, on a new date and on every change of its input. */
export function useNotificationSync(): void {
  const {t} = useTranslation('notifications');
  const {clock, pushService} = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const {data: fast} = useOpenFast();
  const [settings] = useSetting(NOTIFICATION_SETTING);
  const permission = usePushPermission();
  const timeZone = useTimeZone();
  const today = useToday();
  const isForeground = useIsForeground();
  const [scheduler] = useState(() => new NotificationScheduler(pushService));

  useEffect(() => {
    if (isForeground) {
      void queryClient.invalidateQueries({queryKey: PUSH_PERMISSION_QUERY_KEY});
    }
  }, [isForeground, queryClient]);

  useEffect(() => {
    // While the fast is unknown, the pending notifications are the best there are.
    if (fast === undefined) return;
    const now = clock.getNow();
    scheduler
      .applyNotifications(listNotifications({fast, settings, timeZone, now}, t))
      .catch(() => showToast({message: t('scheduleFailed'), isError: true}));
  }, [
    fast,
    settings,
    permission,
    timeZone,
    today,
    isForeground,
    clock,
    scheduler,
    showToast,
    t,
  ]);
}
