import {
  appendPage,
  EMPTY_FEED,
  feedItemSchema,
  mergeFirstPage,
} from './feedPages';

/** Returns the posts with `createdAt` from `newest` down to `oldest`. */
function createPosts(newest, oldest) {
  return Array.from({length: newest - oldest + 1}, (_, index) => ({
    id: `post-${newest - index}`,
    createdAt: newest - index,
    expiresAt: 1000,
  }));
}

describe('mergeFirstPage', () => {
  const feed = {posts: createPosts(40, 1), hasMore: false};

  test('keeps the post that a new one pushes out of the first page', () => {
    expect(mergeFirstPage(feed, createPosts(41, 22))).toEqual({
      posts: createPosts(41, 1),
      hasMore: false,
    });
  });

  test('removes a post that has left the first page’s range', () => {
    const page = [...createPosts(40, 31), ...createPosts(29, 20)];
    expect(mergeFirstPage(feed, page).posts).toEqual([
      ...page,
      ...createPosts(19, 1),
    ]);
  });

  test('starts again when unknown posts may lie between the page and the feed', () => {
    const page = createPosts(80, 61);
    expect(mergeFirstPage(feed, page)).toEqual({posts: page, hasMore: true});
  });

  test('takes a short page as the whole feed', () => {
    const page = createPosts(40, 38);
    expect(mergeFirstPage(feed, page)).toEqual({posts: page, hasMore: false});
  });

  test('still has more posts when one document of a full page is invalid', () => {
    const page = [...createPosts(40, 22), feedItemSchema.parse({day: 'two'})];
    expect(mergeFirstPage(EMPTY_FEED, page)).toEqual({
      posts: createPosts(40, 22),
      hasMore: true,
    });
  });
});

describe('appendPage', () => {
  const feed = {posts: createPosts(40, 21), hasMore: true};

  test('lists a post once when two pages hold it', () => {
    const {posts} = appendPage(feed, feed.posts.at(-1), createPosts(21, 15));
    expect(posts).toEqual(createPosts(40, 15));
  });

  test('ignores the page of a cursor that a refresh has dropped', () => {
    const [staleCursor] = createPosts(10, 10);
    expect(appendPage(feed, staleCursor, createPosts(9, 1))).toBe(feed);
  });
});
