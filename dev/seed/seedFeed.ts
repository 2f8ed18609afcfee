import {FieldValue} from 'firebase-admin/firestore';

import {createPrayWrite} from '@contracts/feed';
import {DAY_MS, MINUTE_MS} from '@contracts/time';
import {adminFirestore} from '@test/emulator/adminFirestore';
import {createPostData} from '@test/emulator/posts';

import {SAMPLE_POSTS} from './samplePosts';

export async function seedFeed(now: number): Promise<void> {
  const batch = adminFirestore.batch();
  SAMPLE_POSTS.forEach(
    ([displayName, country, planId, day, prayCount, message], index) => {
      const createdAt = now - (day - 1) * DAY_MS - (index + 1) * 25 * MINUTE_MS;
      const nextDayAt = createdAt + day * DAY_MS;
      const post = createPostData({
        displayName,
        country,
        planId,
        day,
        nextDayAt,
        message,
        prayCount,
        createdAt,
        expiresAt: nextDayAt,
      });
      batch.set(adminFirestore.doc(`feedPosts/${post.id}`), post);
      // The server recounts these documents after each pray, so the count needs them.
      for (let prayIndex = 0; prayIndex < prayCount; prayIndex++) {
        const {path, data} = createPrayWrite(
          {postId: post.id, userId: `sample-${prayIndex}`},
          FieldValue.serverTimestamp(),
        );
        batch.set(adminFirestore.doc(path), data);
      }
    },
  );
  await batch.commit();
}
