import {Redirect, router, useLocalSearchParams} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {EmptyContent} from '@/components/EmptyContent';
import {playSuccessHaptic} from '@/components/haptics';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {navigateBack, ScreenHeader} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {ErrorBanner} from '@/features/account/auth/ErrorBanner';
import {GuestInvitation} from '@/features/account/GuestInvitation';
import {useAccount} from '@/features/account/useAccount';
import {useErrorMessage} from '@/features/account/useErrorMessage';
import type {ServerErrorReason} from '@/lib/server/serverError';
import {groupCodeSchema} from '@contracts/groupCode';
import {MAX_MEMBER_COUNT} from '@contracts/groups';

import {useGroupRequest} from '../data/useGroupActions';
import {useGroups} from '../data/useGroups';
import {CodeTiles} from '../invite/CodeTiles';
import {getGroupHref, returnToGroupList} from '../navigation';

const JOIN_FACTS = [
  {key: 'name', icon: 'person', tone: 'sky'},
  {key: 'fast', icon: 'flame', tone: 'amber'},
  {key: 'privacy', icon: 'lock-closed', tone: 'emerald'},
] as const;

/** The target of an invite link. Sign-in opens above it, so the route keeps the code. */
export function JoinScreen() {
  const {t} = useTranslation('groups');
  const member = useAccount();
  const code = groupCodeSchema.safeParse(useLocalSearchParams().code).data;

  if (!code) {
    return (
      <RefusedInvite reason="group_not_found" message={t('join.linkInvalid')} />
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

interface RefusedInviteProps {
  reason: ServerErrorReason;
  message: string;
  /** For after the leader has made room or readmitted the user. */
  onRetry?(): void;
}

function RefusedInvite({reason, message, onRetry}: RefusedInviteProps) {
  const {t} = useTranslation(['groups', 'common']);
  const getErrorMessage = useErrorMessage();
  return (
    <Screen header={<JoinHeader />}>
      <EmptyContent
        icon={reason === 'group_full' ? 'people' : 'link'}
        title={getErrorMessage(reason)}
        message={message}
        action={{label: t('unavailable.action'), onPress: returnToGroupList}}>
        {onRetry && (
          <Button
            label={t('common:tryAgain')}
            variant="ghost"
            onPress={onRetry}
          />
        )}
      </EmptyContent>
    </Screen>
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
  const {status, documents} = useGroups();
  const joinedGroup = documents?.find(group => group.code === code);
  // A saved copy can predate a removal, and after a tap on "Join group" the request navigates.
  if (joinedGroup && status === 'live' && !request.input) {
    return <Redirect href={getGroupHref(joinedGroup.id)} />;
  }
  const reason = request.error?.reason;
  if (reason === 'group_not_found' || reason === 'group_full') {
    return (
      <RefusedInvite
        reason={reason}
        message={t(`join.${reason}`, {count: MAX_MEMBER_COUNT})}
        onRetry={request.reset}
      />
    );
  }
  return (
    <Screen
      isHeaderScrolling
      header={<JoinHeader code={code} />}
      footer={
        <>
          <ErrorBanner error={request.error} />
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
