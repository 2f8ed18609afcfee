import type {FlashListRef} from '@shopify/flash-list';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {Button} from '@/components/Button';
import {ListScreen} from '@/components/Screen';
import {useToast} from '@/components/Toast';
import {useBlockedPeople} from '@/features/account/useBlockedPeople';
import {useClockValue} from '@/services/ClockProvider';
import {SPACING} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';
import type {FeedPost} from '@contracts/feed';

import {EmptyFeed, FeedFooter, OfflineBanner} from './FeedStates';
import {PostCard} from './PostCard';
import {PostMenu} from './PostMenu';
import {useFeedPosts} from './useFeedPosts';
import {useHeldPosts} from './useHeldPosts';
import {usePostActions} from './usePostActions';

export function FeedView({
  header,
  userId,
}: {
  header: ReactNode;
  userId: string;
}) {
  const {t} = useTranslation(['feed', 'common']);
  const {colors} = useTheme();
  const showToast = useToast();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<FeedPost>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isTouched, setIsTouched] = useState(false);
  const [menuPost, setMenuPost] = useState<FeedPost | null>(null);
  const feed = useFeedPosts(userId, isScrolled);
  const actions = usePostActions(userId, feed.posts);
  const {blockedPeople, blockPerson, unblockPerson} = useBlockedPeople();

  const allowedPosts = feed.posts.filter(
    post =>
      !actions.reportedPostIds.has(post.id) &&
      !blockedPeople.some(person => person.userId === post.userId),
  );
  // The query's `now` is fixed when it subscribes, so the clock removes posts that expire later.
  const currentPosts = useClockValue(({now}) =>
    allowedPosts.filter(post => post.expiresAt > now),
  );
  const {shownPosts, newPostCount} = useHeldPosts(
    currentPosts,
    isScrolled || isTouched,
  );
  const hasPosts = shownPosts.length > 0;

  function blockAuthor(post: FeedPost) {
    blockPerson(post);
    showToast({
      message: t('block.done', {displayName: post.displayName}),
      action: {
        label: t('common:undo'),
        onPress: () => unblockPerson(post.userId),
      },
    });
  }

  return (
    <>
      <ListScreen
        ref={listRef}
        testID="feed-list"
        header={
          <>
            {header}
            {isScrolled && newPostCount > 0 && (
              <NewPostsButton
                count={newPostCount}
                onPress={() =>
                  listRef.current?.scrollToTop({animated: !isMotionReduced})
                }
              />
            )}
          </>
        }
        data={shownPosts}
        keyExtractor={post => post.id}
        renderItem={({item: post}) => (
          <PostCard
            post={post}
            isOwn={post.userId === userId}
            {...actions.getPrayState(post)}
            onPray={actions.sendPray}
            onOpenMenu={setMenuPost}
          />
        )}
        ListHeaderComponent={
          hasPosts &&
          feed.status === 'offline' &&
          feed.updatedAt !== undefined ? (
            <OfflineBanner updatedAt={feed.updatedAt} />
          ) : null
        }
        ListEmptyComponent={<EmptyFeed feed={feed} />}
        ListFooterComponent={hasPosts ? <FeedFooter feed={feed} /> : null}
        refreshControl={
          <RefreshControl
            refreshing={feed.isRefreshing}
            onRefresh={feed.refresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
        // Keeps the visible posts still when one above them ends.
        maintainVisibleContentPosition={{disabled: !isScrolled}}
        // It fires on every render at the end of the list, which would retry a failed page without pause.
        onEndReached={feed.hasPageError ? undefined : feed.loadMore}
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.lg)
        }
        onTouchStart={() => setIsTouched(true)}
        onTouchEnd={() => setIsTouched(false)}
        onTouchCancel={() => setIsTouched(false)}
      />
      {menuPost && (
        <PostMenu
          post={menuPost}
          onBlock={() => blockAuthor(menuPost)}
          onReport={(reason, onQueued) =>
            actions.sendReport(menuPost, reason, onQueued)
          }
          onClose={() => setMenuPost(null)}
        />
      )}
    </>
  );
}

/** Floats over the top of the list. */
function NewPostsButton({count, onPress}: {count: number; onPress(): void}) {
  const {t} = useTranslation('feed');
  return (
    <View style={styles.overlay}>
      <Button
        label={t('list.newPosts', {count})}
        icon="arrow-up"
        isCompact
        onPress={onPress}
        style={styles.newPostsButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin cancels the height. Android delivers no touch outside a view's bounds, so 0 will not do.
  overlay: {
    zIndex: 1,
    height: 80,
    marginBottom: -80,
    paddingTop: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  newPostsButton: {boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)'},
});
