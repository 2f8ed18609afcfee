import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {ListRow} from '@/components/ListRow';
import {useFormatTimestamp} from '@/services/ClockProvider';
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
    <ListRow
      title={displayName}
      subtitle={t('members.removedOn', {
        date: formatTimestamp(removedAt, 'monthDay'),
      })}
      trailing={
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
      }
    />
  );
}
