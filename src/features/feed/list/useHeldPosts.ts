import {useState} from 'react';

import type {FeedPost} from '@contracts/feed';

import {isOlderPost} from './feedPages';

/** While `isHolding`, withholds the posts that arrive above the list, and counts them. */
export function useHeldPosts(posts: FeedPost[], isHolding: boolean) {
  const [topPost, setTopPost] = useState(posts[0]);
  if (!isHolding && topPost !== posts[0]) setTopPost(posts[0]);

  const knownPosts = posts.filter(
    post => !topPost || post.id === topPost.id || isOlderPost(post, topPost),
  );
  const shownPosts = isHolding && knownPosts.length > 0 ? knownPosts : posts;
  return {shownPosts, newPostCount: posts.length - shownPosts.length};
}
