import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {SPACING} from '@/styles/tokens';
import type {GroupRemoval} from '@contracts/groups';

import {useEnqueueGroupAction} from '../data/useGroupActions';

export function RemovalRow({
  groupId,
  removal: {userId, displayName, removedAt},
}: {
  groupId: string;
  removal: GroupRemoval;
}) {
  const {t} = useTranslation('groups');
  const formatTimestamp = useFormatTimestamp();
  const enqueueAction = useEnqueueGroupAction();
  return (
    <Row gap="md" isWrapping style={{padding: SPACING.lg}}>
      <Column style={{flexGrow: 1, flexBasis: 150}}>
        <ThemedText variant="bodyStrong">{displayName}</ThemedText>
        <ThemedText variant="caption" color="textTertiary">
          {t('members.removedOn', {
            date: formatTimestamp(removedAt, 'monthDay'),
          })}
        </ThemedText>
      </Column>
      <Button
        label={t('members.readmit')}
        accessibleLabel={t('members.readmitLabel', {name: displayName})}
        variant="tinted"
        isCompact
        onPress={() =>
          enqueueAction({
            type: 'updateGroup',
            request: {groupId, change: {type: 'readmit_member', userId}},
          })
        }
      />
    </Row>
  );
}
