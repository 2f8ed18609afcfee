import type {Account, ModerationCase} from '../lib/documents';

/** Returns the post fields that follow from its moderation case and its author's account. */
export function getModerationFields(
  moderationCase: ModerationCase | undefined,
  author: Account,
) {
  const status = moderationCase?.status;
  return {
    hidden: author.isSuspended || status === 'hidden' || status === 'removed',
    reportCount: moderationCase?.reporterIds.length ?? 0,
    ...(status === 'removed' && {message: null}),
  };
}
