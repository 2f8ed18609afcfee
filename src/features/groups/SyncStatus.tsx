import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {RowGroup} from '@/components/Card';
import {EmptyContent} from '@/components/EmptyContent';
import {ListRow} from '@/components/ListRow';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {useIsOnline} from '@/services/useIsOnline';

import {describeAction} from './data/groupActions';
import {usePendingGroupActions} from './data/useGroupActions';

interface SyncStatusProps {
  /** Null lists the pending creates and joins. */
  groupId: string | null;
  isOffline: boolean;
  updatedAt?: number;
}

/** The age of a cached copy, and the actions that the server has not answered. */
export function SyncStatus({groupId, isOffline, updatedAt}: SyncStatusProps) {
  const {t} = useTranslation('groups');
  const formatTimestamp = useFormatTimestamp();
  const isOnline = useIsOnline();
  const actions = usePendingGroupActions(groupId);
  return (
    <>
      {isOffline && updatedAt !== undefined && (
        <Banner
          icon="cloud-offline"
          title={t('offline.title')}
          message={t('offline.message', {
            time: formatTimestamp(updatedAt, 'monthDayTime'),
          })}
        />
      )}
      {actions.length > 0 && (
        <RowGroup>
          {actions.map(action => (
            <ListRow
              key={JSON.stringify(action)}
              icon="time"
              tone="amber"
              title={describeAction(action, t)}
              subtitle={t(isOnline ? 'pending.sending' : 'pending.waiting')}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

/** The offline state without a cached copy. */
export function OfflineContent({
  subject,
  onRetry,
}: {
  subject: 'groups' | 'group' | 'members';
  onRetry(): void;
}) {
  const {t} = useTranslation(['groups', 'common']);
  return (
    <EmptyContent
      icon="cloud-offline"
      tone="amber"
      title={t('offline.emptyTitle')}
      message={t(`offline.${subject}`)}
      action={{label: t('common:tryAgain'), onPress: onRetry}}
    />
  );
}
