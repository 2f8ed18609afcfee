import {firestore, getMembers, queryGroupsOfUser} from '../lib/firestore';
import {readOpenPost} from '../feed/openPost';
import {readUser} from './caller';

/** Brings the user's post and member documents in line with the profile. */
export async function copyProfile(userId: string): Promise<void> {
  // Outside the transaction, which would otherwise lock every group of the user.
  const userGroups = await queryGroupsOfUser(userId).select().get();

  await firestore.runTransaction(async transaction => {
    const {account, profile} = await readUser(transaction, userId);
    if (!profile) return;
    const post = await readOpenPost(transaction, userId, account);
    const members = await Promise.all(
      userGroups.docs.map(({id}) =>
        transaction.get(getMembers(id).doc(userId)),
      ),
    );

    const {displayName, country, shareInFeed} = profile;
    if (post && shareInFeed)
      transaction.update(post.ref, {displayName, country});
    if (post && !shareInFeed) transaction.delete(post.ref);
    for (const member of members.filter(({exists}) => exists)) {
      transaction.update(member.ref, {displayName});
    }
  });
}
