import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {useOpenFast} from '@/features/fasting/data/useFasts';
import {useToday} from '@/services/ClockProvider';
import type {Group} from '@contracts/groups';

import {useLinkedGroupId} from './data/useFastLink';
import {useGroup, useGroups} from './data/useGroups';
import {getGroupHref} from './navigation';
import {findHomeGroup} from './schedule';
import {useGroupSummary} from './useGroupSummary';

/**
 * The group of the open fast, or else that of `findHomeGroup`, or nothing.
 * It reads no member documents, which would cost up to 200 reads per visit to Home.
 */
export function HomeGroupRow() {
  const {data: openFast, isPending} = useOpenFast();
  const groupId = useLinkedGroupId(openFast);
  if (isPending) return null;
  return groupId === null ? (
    <NextGroupRow />
  ) : (
    <LinkedGroupRow groupId={groupId} />
  );
}

function LinkedGroupRow({groupId}: {groupId: string}) {
  const {t} = useTranslation('groups');
  const {group} = useGroup(groupId);
  return group && <GroupRow group={group} eyebrow={t('fast.fastingWith')} />;
}

function NextGroupRow() {
  const {t} = useTranslation('groups');
  const {documents = []} = useGroups();
  const group = findHomeGroup(documents, useToday());
  return group && <GroupRow group={group} eyebrow={t('fast.yourGroup')} />;
}

function GroupRow({group, eyebrow}: {group: Group; eyebrow: string}) {
  const {planTitle, stageLabel} = useGroupSummary(group);
  return (
    <RowGroup>
      <ListRow
        icon="people"
        tone="emerald"
        eyebrow={eyebrow}
        title={group.name}
        subtitle={[planTitle, stageLabel].filter(Boolean).join(' · ')}
        onPress={() => router.push(getGroupHref(group.id))}
      />
    </RowGroup>
  );
}
