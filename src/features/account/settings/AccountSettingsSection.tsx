import {router} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';

import {Avatar} from '../Avatar';
import {CountryRow} from '../profile/CountryRow';
import {SharingRow} from '../profile/Sharing';
import {useUpdateProfile} from '../profile/useUpdateProfile';
import type {Member} from '../session/settings';
import {useAccount} from '../useAccount';
import {useBlockedPeople} from '../useBlockedPeople';
import {DisplayNameSheet} from './DisplayNameSheet';
import {useSignOut} from './useSignOut';

export function AccountSettingsSection() {
  const {t} = useTranslation('account');
  const member = useAccount();
  return (
    <Section title={t('settings.section')}>
      {member ? (
        <MemberSettings member={member} />
      ) : (
        <RowGroup>
          <ListRow
            icon="person"
            title={t('signIn.title')}
            subtitle={t('settings.guestSubtitle')}
            onPress={() => router.push('/sign-in')}
          />
        </RowGroup>
      )}
    </Section>
  );
}

export function MemberSettings({member: {email, profile}}: {member: Member}) {
  const {t} = useTranslation('account');
  const {mutate: updateProfile} = useUpdateProfile();
  const {blockedPeople} = useBlockedPeople();
  const requestSignOut = useSignOut();
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar displayName={profile.displayName} />}
          title={t('fields.displayName')}
          subtitle={profile.displayName}
          onPress={() => setIsEditingName(true)}
        />
        <CountryRow
          value={profile.country}
          onChange={country => updateProfile({country})}
        />
        <SharingRow
          value={profile.shareInFeed}
          onChange={shareInFeed => updateProfile({shareInFeed})}
        />
        <ListRow
          icon="ban"
          tone="amber"
          title={t('settings.blockedPeople')}
          subtitle={
            blockedPeople.length === 0
              ? t('settings.noneBlocked')
              : t('settings.blockedCount', {count: blockedPeople.length})
          }
          onPress={() => router.push('/account/blocked')}
        />
        <ListRow
          icon="heart"
          title={t('settings.guidelines')}
          onPress={() => router.push('/guidelines')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="log-out"
          title={t('signOut.label')}
          subtitle={email}
          onPress={requestSignOut}
        />
        <ListRow
          icon="trash"
          tone="rose"
          title={t('deletion.title')}
          onPress={() => router.push('/account/delete')}
        />
      </RowGroup>
      {isEditingName && (
        <DisplayNameSheet
          profile={profile}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </>
  );
}
