/** The Firestore collections that clients can access. */
export const COLLECTIONS = {
  users: 'users',
  feedPosts: 'feedPosts',
  prays: 'prays',
  reports: 'reports',
  groups: 'groups',
  /** A subcollection of a group. */
  members: 'members',
  /** A subcollection of a group. */
  removals: 'removals',
} as const;

export const FASTING_COUNT_PATH = 'stats/fastingNow';
