import type {ReportReason} from '@contracts/feed';

import type {RateLimitName} from './limits';

export interface FastRecord {
  fastId: string;
  revision: number;
  /** The post's first `createdAt`, which keeps its feed position across a pause. */
  firstPostedAt: number | null;
}

/** `accounts/{uid}`. firestore.rules reads `isSuspended` and `deletedAt`. */
export interface Account {
  /** The one fast that may have a post and a group link. */
  openFast: {fastId: string; groupId: string | null} | null;
  /** Newest first. */
  recentFasts: FastRecord[];
  rateLimits: Partial<
    Record<RateLimitName, {windowStartAt: number; count: number}>
  >;
  isSuspended: boolean;
  /** Not null when this document is the tombstone of a deleted account. */
  deletedAt: number | null;
  isDeletionPending: boolean;
}

export const EMPTY_ACCOUNT: Account = {
  openFast: null,
  recentFasts: [],
  rateLimits: {},
  isSuspended: false,
  deletedAt: null,
  isDeletionPending: false,
};

/** `reports/{postId_uid}`, without its `at` timestamp. */
export interface Report {
  postId: string;
  reporterId: string;
  reason: ReportReason;
}

/** `moderationCases/{postId}`. It outlives the post. */
export interface ModerationCase {
  authorId: string;
  /** `hidden` awaits review; `restored` and `removed` are the operator's decisions. */
  status: 'open' | 'hidden' | 'restored' | 'removed';
  reporterIds: string[];
  /** Reporters from before a restore, who no longer count. */
  dismissedReporterIds: string[];
  reasons: ReportReason[];
  /** Each distinct text that the post had when it was reported. */
  reportedTexts: {displayName: string; message: string | null}[];
  updatedAt: number;
}
