import {router} from 'expo-router';
import {doc} from 'firebase/firestore';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {RowGroup} from '@/components/Card';
import {ListRow, SwitchRow} from '@/components/ListRow';
import {useToast} from '@/components/Toast';
import type {Member} from '@/features/account/session/settings';
import {useAccount} from '@/features/account/useAccount';
import {usePendingActions} from '@/features/account/useActionQueue';
import {useLiveDocuments} from '@/features/account/useLiveDocuments';
import {updateFast} from '@/features/fasting/data/fastRepository';
import {useFastStage} from '@/features/fasting/data/useFasts';
import type {Fast} from '@/features/fasting/types';
import {useDatabaseMutation} from '@/services/storage';
import {COLLECTIONS} from '@contracts/collections';
import {feedPostSchema, type FeedPost} from '@contracts/feed';
import {getPostId} from '@contracts/identifiers';

import {isSharedBy} from '../presence/desiredPresence';
import {MessageSheet} from './MessageSheet';

/** The open fast's post, on the timer screen. A guest sees nothing. */
export function FastSharingCard({fast}: {fast: Fast}) {
  const member = useAccount();
  return member && <SharingControls fast={fast} member={member} />;
}

function SharingControls({fast, member}: {fast: Fast; member: Member}) {
  const {t} = useTranslation('feed');
  const showToast = useToast();
  const [isEditing, setIsEditing] = useState(false);
  const {mutate: saveChanges} = useDatabaseMutation(updateFast, {
    onSuccess: () => showToast({message: t('sharing.removed')}),
  });
  const isShared = isSharedBy(fast, member);
  const postPath = `${COLLECTIONS.feedPosts}/${getPostId(member.userId, fast.id)}`;
  const {documents, status} = useLiveDocuments({
    cacheKey: isShared ? postPath : null,
    createSource: firestore => doc(firestore, postPath),
    schema: feedPostSchema,
  });
  const post = documents?.[0];

  return (
    <>
      {post?.hidden && (
        <Banner
          icon="eye-off"
          title={t('sharing.hidden.title')}
          message={t('sharing.hidden.message')}
          action={{
            label: t('sharing.hidden.action'),
            onPress: () => router.push('/guidelines'),
          }}
        />
      )}
      <RowGroup>
        {isShared && !post?.hidden && (
          <PostStatusRow
            fast={fast}
            post={post}
            isLoading={status === 'loading'}
          />
        )}
        <SwitchRow
          icon="people"
          tone="emerald"
          title={t('sharing.title')}
          subtitle={t(isShared ? 'sharing.subtitle' : 'sharing.offSubtitle')}
          value={isShared}
          onChange={shouldShare =>
            shouldShare
              ? setIsEditing(true)
              : saveChanges({id: fast.id, isShared: false})
          }
        />
        {isShared && (
          <ListRow
            icon="chatbubble-ellipses"
            tone="sky"
            title={t(
              fast.feedMessage ? 'sharing.editTitle' : 'sharing.addMessage',
            )}
            subtitle={fast.feedMessage ?? undefined}
            onPress={() => setIsEditing(true)}
          />
        )}
      </RowGroup>
      {isEditing && (
        <MessageSheet
          fast={fast}
          member={member}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const STATUS_ICONS = {
  scheduled: 'time',
  paused: 'pause',
  posted: 'heart',
  sending: 'paper-plane',
  absent: 'cloud-offline',
} as const;

interface PostStatusRowProps {
  fast: Fast;
  post: FeedPost | undefined;
  isLoading: boolean;
}

function PostStatusRow({fast, post, isLoading}: PostStatusRowProps) {
  const {t} = useTranslation('feed');
  const {phase} = useFastStage(fast);
  const isQueued = usePendingActions().some(
    ({type}) => type === 'syncPresence',
  );

  function getStatus(): keyof typeof STATUS_ICONS {
    if (phase === 'scheduled' || phase === 'paused') return phase;
    if (post) return 'posted';
    return isQueued || isLoading ? 'sending' : 'absent';
  }

  const status = getStatus();
  if (status === 'posted' && post?.prayCount) {
    return (
      <ListRow
        icon="heart"
        tone="rose"
        title={t('sharing.prayCount', {count: post.prayCount})}
      />
    );
  }
  return (
    <ListRow
      icon={STATUS_ICONS[status]}
      tone={status === 'posted' ? 'rose' : 'primary'}
      title={t(`sharing.status.${status}.title`)}
      subtitle={t(`sharing.status.${status}.subtitle`)}
    />
  );
}
