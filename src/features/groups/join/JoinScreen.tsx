import {router, useLocalSearchParams} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {EmptyContent} from '@/components/EmptyContent';
import {playSuccessHaptic} from '@/components/haptics';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {navigateBack, ScreenHeader} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {GuestInvitation} from '@/features/account/GuestInvitation';
import {useAccount} from '@/features/account/useAccount';
import {useErrorMessage} from '@/features/account/useErrorMessage';
import {groupCodeSchema} from '@contracts/groupCode';

import {useGroupRequest} from '../data/useGroupActions';
import {CodeTiles} from '../invite/CodeTiles';
import {getGroupHref, returnToGroupList} from '../navigation';
import {JoinErrorBanner} from './JoinErrorBanner';

const JOIN_FACTS = [
  {key: 'name', icon: 'person', tone: 'sky'},
  {key: 'fast', icon: 'flame', tone: 'amber'},
  {key: 'privacy', icon: 'lock-closed', tone: 'emerald'},
] as const;

/** The target of an invite link. Sign-in opens above it, so the route keeps the code. */
export function JoinScreen() {
  const {t} = useTranslation('groups');
  const member = useAccount();
  const getErrorMessage = useErrorMessage();
  const code = groupCodeSchema.safeParse(useLocalSearchParams().code).data;

  if (!code) {
    return (
      <Screen header={<JoinHeader />}>
        <EmptyContent
          icon="link"
          title={getErrorMessage('group_not_found')}
          message={t('join.linkInvalid')}
          action={{label: t('gone.action'), onPress: returnToGroupList}}
        />
      </Screen>
    );
  }
  if (!member) {
    return (
      <Screen isHeaderScrolling header={<JoinHeader code={code} />}>
        <GuestInvitation
          title={t('join.guestTitle')}
          message={t('join.guestMessage')}
        />
      </Screen>
    );
  }
  return (
    <JoinConfirmation
      key={code}
      code={code}
      displayName={member.profile.displayName}
    />
  );
}

function JoinHeader({code}: {code?: string}) {
  const {t} = useTranslation('groups');
  return (
    <ScreenHeader
      eyebrow={t('join.eyebrow')}
      title={t('join.title')}
      hasBackButton>
      {!!code && <CodeTiles code={code} isOnHeader />}
    </ScreenHeader>
  );
}

function JoinConfirmation({
  code,
  displayName,
}: {
  code: string;
  displayName: string;
}) {
  const {t} = useTranslation('groups');
  const request = useGroupRequest(group => {
    if (group) {
      playSuccessHaptic();
      router.replace(getGroupHref(group.id));
    } else {
      returnToGroupList();
    }
  });
  return (
    <Screen
      isHeaderScrolling
      header={<JoinHeader code={code} />}
      footer={
        <>
          <JoinErrorBanner error={request.error} />
          <Button
            label={t(request.isPending ? 'join.busy' : 'join.submit')}
            isBusy={request.isPending}
            onPress={() =>
              request.send({type: 'joinGroupByCode', request: {code}})
            }
          />
          <Button
            label={t('join.notNow')}
            variant="ghost"
            isDisabled={request.isPending}
            onPress={navigateBack}
          />
        </>
      }>
      <ThemedText role="heading" variant="heading">
        {t('join.question')}
      </ThemedText>
      <RowGroup>
        {JOIN_FACTS.map(({key, ...appearance}) => (
          <ListRow
            {...appearance}
            key={key}
            title={t(`join.${key}Title`)}
            subtitle={t(`join.${key}Message`, {name: displayName})}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
