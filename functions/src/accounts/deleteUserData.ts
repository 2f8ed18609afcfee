import {
  FieldValue,
  GrpcStatus,
  type DocumentData,
  type Query,
} from 'firebase-admin/firestore';

import {COLLECTIONS} from '@contracts/collections';
import {getPostId} from '@contracts/identifiers';

import {leaveGroup} from '../groups/deleteMembership';
import {
  feedPosts,
  firestore,
  groups,
  ignoreErrorCode,
  moderationCases,
  prays,
  queryGroupsOfUser,
  reports,
  users,
} from '../lib/firestore';

const PAGE_SIZE = 300;

async function deleteMatches<Data>(query: Query<Data>): Promise<void> {
  for (;;) {
    const page = await query.limit(PAGE_SIZE).get();
    if (page.empty) return;
    const batch = firestore.batch();
    page.docs.forEach(({ref}) => batch.delete(ref));
    await batch.commit();
  }
}

async function updateMatches(
  query: Query<unknown>,
  data: DocumentData,
): Promise<void> {
  const matches = await query.get();
  await Promise.all(
    matches.docs.map(({ref}) =>
      ignoreErrorCode(GrpcStatus.NOT_FOUND, ref.update(data)),
    ),
  );
}

/** Matches the actions on every post that the user ever had, since a post id starts with the user id. */
function filterByPostAuthor<Data>(query: Query<Data>, userId: string) {
  const prefix = getPostId(userId, '');
  return query
    .where('postId', '>=', prefix)
    .where('postId', '<', `${prefix}\uf8ff`);
}

async function deleteFeedData(userId: string): Promise<void> {
  // In this order, nothing can add a document behind the deletion: the rules
  // need a post for a pray or report, and the trigger needs a report for a case.
  await deleteMatches(feedPosts.where('userId', '==', userId));
  await Promise.all([
    deleteMatches(prays.where('userId', '==', userId)),
    deleteMatches(filterByPostAuthor(prays, userId)),
    deleteMatches(reports.where('reporterId', '==', userId)),
    deleteMatches(filterByPostAuthor(reports, userId)),
  ]);
  await deleteMatches(moderationCases.where('authorId', '==', userId));
  for (const field of ['reporterIds', 'dismissedReporterIds']) {
    await updateMatches(
      moderationCases.where(field, 'array-contains', userId),
      {
        [field]: FieldValue.arrayRemove(userId),
      },
    );
  }
}

async function deleteGroupData(userId: string): Promise<void> {
  const userGroups = await queryGroupsOfUser(userId).get();
  await Promise.all(userGroups.docs.map(({id}) => leaveGroup(id, userId)));
  await updateMatches(groups.where('note.authorId', '==', userId), {
    note: null,
  });
  await deleteMatches(
    firestore
      .collectionGroup(COLLECTIONS.removals)
      .where('userId', '==', userId),
  );
}

/** Deletes every trace of the user from Firestore except `accounts/{userId}`. Safe to repeat. */
export async function deleteUserData(userId: string): Promise<void> {
  await Promise.all([
    deleteFeedData(userId),
    deleteGroupData(userId),
    users.doc(userId).delete(),
  ]);
}
