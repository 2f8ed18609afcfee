import {readOpenPost} from '../feed/openPost';
import type {ModerationCase} from '../lib/documents';
import {accounts, firestore, moderationCases} from '../lib/firestore';
import {getModerationFields} from './moderationFields';
import {updateCase} from './updateCase';

/** Returns the cases with `status`, oldest first. */
export async function listCases(status: ModerationCase['status']) {
  const cases = await moderationCases.where('status', '==', status).get();
  return cases.docs
    .map(snapshot => ({postId: snapshot.id, ...snapshot.data()}))
    .sort((first, second) => first.updatedAt - second.updatedAt);
}

function decideCase(
  postId: string,
  decide: (current: ModerationCase) => ModerationCase,
) {
  return firestore.runTransaction(transaction =>
    updateCase(transaction, postId, current => {
      if (!current) throw new Error(`No moderation case has postId ${postId}`);
      return decide(current);
    }),
  );
}

/** Shows the post again. Its reporters so far cannot hide it a second time. */
export function restorePost(postId: string): Promise<void> {
  return decideCase(postId, current => ({
    ...current,
    status: 'restored',
    reporterIds: [],
    dismissedReporterIds: [
      ...current.dismissedReporterIds,
      ...current.reporterIds,
    ],
  }));
}

/** Erases the post's message and keeps the post hidden for the rest of its fast. */
export function removePost(postId: string): Promise<void> {
  return decideCase(postId, current => ({...current, status: 'removed'}));
}

export function setSuspension(
  userId: string,
  isSuspended: boolean,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(accounts.doc(userId))).data();
    if (!stored || stored.deletedAt !== null)
      throw new Error(`No account has userId ${userId}`);

    const account = {...stored, isSuspended};
    const post = await readOpenPost(transaction, userId, account);
    if (post) {
      const moderationCase = await transaction.get(
        moderationCases.doc(post.id),
      );
      transaction.update(
        post.ref,
        getModerationFields(moderationCase.data(), account),
      );
    }
    transaction.set(accounts.doc(userId), account);
  });
}
