import {feedPostSchema, type FeedPost} from '@contracts/feed';

export const FEED_PAGE_SIZE = 20;

/** An invalid document becomes null, so that a full page still counts as full. */
export const feedItemSchema = feedPostSchema.nullable().catch(null);
export type FeedPage = (FeedPost | null)[];

export interface LoadedFeed {
  /** Newest first. The last one is the cursor of the next page. */
  posts: FeedPost[];
  hasMore: boolean;
}

export const EMPTY_FEED: LoadedFeed = {posts: [], hasMore: false};

/** Follows the order of `createFeedQuery`. */
export function isOlderPost(post: FeedPost, other: FeedPost): boolean {
  const difference =
    post.createdAt - other.createdAt || post.expiresAt - other.expiresAt;
  return difference === 0 ? post.id < other.id : difference < 0;
}

function parsePage(page: FeedPage): LoadedFeed {
  const posts = page.filter(post => post !== null);
  return {posts, hasMore: page.length === FEED_PAGE_SIZE && posts.length > 0};
}

function concatPosts(newerPosts: FeedPost[], olderPosts: FeedPost[]) {
  const newerIds = new Set(newerPosts.map(({id}) => id));
  return [...newerPosts, ...olderPosts.filter(({id}) => !newerIds.has(id))];
}

/** Replaces the range that the first page covers, and keeps the posts that follow it without a gap. */
export function mergeFirstPage(feed: LoadedFeed, page: FeedPage): LoadedFeed {
  const firstPage = parsePage(page);
  const lastPost = firstPage.posts.at(-1);
  if (!lastPost || !firstPage.hasMore) return firstPage;

  const olderPosts = feed.posts.filter(post => isOlderPost(post, lastPost));
  const hasGap = olderPosts.length === feed.posts.length;
  return hasGap || olderPosts.length === 0
    ? firstPage
    : {posts: concatPosts(firstPage.posts, olderPosts), hasMore: feed.hasMore};
}

/** Ignores `page` when the feed no longer ends at `cursor`, as after a refresh. */
export function appendPage(
  feed: LoadedFeed,
  cursor: FeedPost,
  page: FeedPage,
): LoadedFeed {
  if (feed.posts.at(-1)?.id !== cursor.id) return feed;
  const {posts, hasMore} = parsePage(page);
  return {posts: concatPosts(feed.posts, posts), hasMore};
}
