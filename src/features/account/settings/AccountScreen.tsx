import {useTranslation} from 'react-i18next';

import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';

import {GuestInvitation} from '../GuestInvitation';
import {SharingPreview} from '../profile/Sharing';
import {useAccount} from '../useAccount';
import {MemberSettings} from './AccountSettingsSection';

export function AccountScreen() {
  const {t} = useTranslation('account');
  const member = useAccount();
  return (
    <Screen
      header={<ScreenHeader hasBackButton title={t('settings.section')} />}>
      {member ? (
        <>
          <SharingPreview profile={member.profile} />
          <MemberSettings member={member} />
        </>
      ) : (
        <GuestInvitation />
      )}
    </Screen>
  );
}
