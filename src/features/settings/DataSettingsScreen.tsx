import {
  BLOCKED_PEOPLE_SETTING,
  MEMBER_SETTING,
} from '@/features/account/session/settings';
import {useAccount} from '@/features/account/useAccount';
import {DataScreen} from '@/features/backup/DataScreen';
import {JOURNAL_LOCK_SETTING} from '@/features/journal/lock/JournalLockProvider';
import {ONBOARDING_SETTING} from '@/features/onboarding/onboardingSetting';

/** The first two belong to the account. The lock stays so that it guards a journal imported later. */
const RETAINED_SETTING_KEYS = [
  MEMBER_SETTING.key,
  BLOCKED_PEOPLE_SETTING.key,
  JOURNAL_LOCK_SETTING.key,
  ONBOARDING_SETTING.key,
];

export function DataSettingsScreen() {
  return (
    <DataScreen
      account={useAccount()}
      retainedSettingKeys={RETAINED_SETTING_KEYS}
    />
  );
}
