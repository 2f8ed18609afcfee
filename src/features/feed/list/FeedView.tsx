import type {ReactNode} from 'react';

import {Card} from '@/components/Card';
import {ListScreen} from '@/components/Screen';
import {ThemedText} from '@/components/ThemedText';
import {PostHeader} from '@/features/account/PostHeader';
import {useLiveDocuments} from '@/features/account/useLiveDocuments';
import {useServices} from '@/services/ServicesContext';
import {feedPostSchema} from '@contracts/feed';

import {createFeedQuery} from './feedQuery';

export function FeedView({header}: {header: ReactNode; userId: string}) {
  const {clock} = useServices();
  const {documents} = useLiveDocuments({
    cacheKey: 'feed',
    createSource: firestore => createFeedQuery(firestore, clock.getNow()),
    schema: feedPostSchema,
  });
  return (
    <ListScreen
      header={header}
      data={documents}
      keyExtractor={post => post.id}
      renderItem={({item: post}) => (
        <Card>
          <PostHeader {...post} />
          {!!post.message && <ThemedText>{post.message}</ThemedText>}
        </Card>
      )}
    />
  );
}
