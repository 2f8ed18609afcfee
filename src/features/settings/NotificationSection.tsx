import {useTranslation} from 'react-i18next';
import {Linking, Platform, View} from 'react-native';

import {RowGroup} from '@/components/Card';
import {DateTimeField} from '@/components/DateTimeField';
import {ListRow, SwitchRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {NotificationBanner} from '@/features/fasting/notifications/NotificationBanner';
import {NOTIFICATION_SETTING} from '@/features/fasting/notifications/notificationSettings';
import {
  usePushPermission,
  useRequestPushPermission,
} from '@/features/fasting/notifications/usePushPermission';
import {useSetting} from '@/services/storage';

import {RowDetail} from './RowDetail';

const REMINDERS = [
  {switchKey: 'isStartEnabled', timeKey: null, icon: 'flame', tone: 'amber'},
  {
    switchKey: 'isCheckInEnabled',
    timeKey: 'checkInTime',
    icon: 'heart',
    tone: 'rose',
  },
  {
    switchKey: 'isEatingWindowEnabled',
    timeKey: null,
    icon: 'restaurant',
    tone: 'sky',
  },
  {
    switchKey: 'isCompletionEnabled',
    timeKey: null,
    icon: 'checkmark-circle',
    tone: 'emerald',
  },
  {
    switchKey: 'isReadingEnabled',
    timeKey: 'readingTime',
    icon: 'book',
    tone: 'primary',
  },
] as const;

/** From this API level, Android may delay a reminder until the user allows exact alarms. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;
const EXACT_ALARM_INTENT = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

type SwitchKey = (typeof REMINDERS)[number]['switchKey'];

export function NotificationSection() {
  const {t} = useTranslation('settings', {keyPrefix: 'notifications'});
  const [settings, saveSettings] = useSetting(NOTIFICATION_SETTING);
  const permission = usePushPermission();
  const {mutate: requestPermission} = useRequestPushPermission();
  const needsExactAlarmOptIn =
    Platform.OS === 'android' &&
    Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL;

  function setEnabled(switchKey: SwitchKey, isEnabled: boolean) {
    saveSettings({...settings, [switchKey]: isEnabled});
    if (isEnabled && permission === 'undetermined') requestPermission();
  }

  return (
    <Section title={t('section')}>
      <NotificationBanner />
      <RowGroup>
        {REMINDERS.map(({switchKey, timeKey, icon, tone}) => (
          <View key={switchKey}>
            <SwitchRow
              icon={icon}
              tone={tone}
              title={t(`${switchKey}.title`)}
              subtitle={t(`${switchKey}.hint`)}
              value={settings[switchKey]}
              onChange={isEnabled => setEnabled(switchKey, isEnabled)}
            />
            {timeKey && settings[switchKey] && (
              <RowDetail>
                <DateTimeField
                  mode="time"
                  label={t(timeKey)}
                  value={settings[timeKey]}
                  onChange={time =>
                    saveSettings({...settings, [timeKey]: time})
                  }
                />
              </RowDetail>
            )}
          </View>
        ))}
        {needsExactAlarmOptIn && (
          <ListRow
            icon="alarm"
            tone="amber"
            title={t('exactAlarms.title')}
            subtitle={t('exactAlarms.hint')}
            onPress={() => void Linking.sendIntent(EXACT_ALARM_INTENT)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
