import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {PressableCard} from '@/components/Card';
import {Badge} from '@/components/Chip';
import {Icon, IconTile} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {useAccount} from '@/features/account/useAccount';
import type {Group} from '@contracts/groups';

import {usePendingGroupActions} from '../data/useGroupActions';
import {getGroupHref} from '../navigation';
import {useGroupSummary} from '../useGroupSummary';

export function GroupCard({group}: {group: Group}) {
  const {t} = useTranslation('groups');
  const isLeader = useAccount()?.userId === group.leaderId;
  const isPending = usePendingGroupActions(group.id).length > 0;
  const {appearance, planTitle, phase, stageLabel} = useGroupSummary(group);
  const memberCount = t('memberCount', {count: group.memberIds.length});
  const label = [
    group.name,
    planTitle,
    memberCount,
    stageLabel,
    isLeader && t('leader'),
    isPending && t('list.pending'),
  ];
  return (
    <PressableCard
      label={label.filter(Boolean).join(', ')}
      onPress={() => router.push(getGroupHref(group.id))}>
      <Column gap="md">
        <Row gap="md">
          <IconTile name={appearance.icon} tone={appearance.tone} size={48} />
          <Column isFlexible>
            <ThemedText variant="subheading" maxFontSizeMultiplier={1.4}>
              {group.name}
            </ThemedText>
            <ThemedText variant="caption" color="textTertiary">
              {planTitle}
            </ThemedText>
          </Column>
          <Icon name="chevron-forward" size={18} color="textTertiary" />
        </Row>
        <Row gap="xs" isWrapping>
          {!!stageLabel && (
            <Badge
              label={stageLabel}
              tone={phase === 'active' ? 'emerald' : 'sky'}
            />
          )}
          <Badge label={memberCount} />
          {isLeader && <Badge label={t('leader')} icon="star" />}
          {isPending && (
            <Badge label={t('list.pending')} icon="time" tone="amber" />
          )}
        </Row>
      </Column>
    </PressableCard>
  );
}
