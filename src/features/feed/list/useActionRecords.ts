import {queryOptions, useQueryClient} from '@tanstack/react-query';
import {z} from 'zod';

import {
  readCachedDocuments,
  saveCachedDocuments,
} from '@/lib/server/serverCache';
import {useServices} from '@/services/ServicesContext';
import {useStorage} from '@/services/storage';

const MAX_RECORD_COUNT = 500;

const actionRecordSchema = z.object({
  type: z.enum(['pray', 'report']),
  postId: z.string(),
  /** The post's count just before the action. */
  prayCount: z.int(),
});
type ActionRecord = z.infer<typeof actionRecordSchema>;

/** The prays and reports made on this phone. Like the saved feed, they last until sign-out. */
export function useActionRecords(userId: string) {
  const {clock} = useServices();
  const {database} = useStorage();
  const queryClient = useQueryClient();
  const address = {userId, cacheKey: 'postActions'};
  const recordsQuery = queryOptions({
    queryKey: [address],
    queryFn: async () =>
      (await readCachedDocuments(database, address, actionRecordSchema))
        ?.documents ?? [],
  });

  async function updateRecords(
    update: (records: ActionRecord[]) => ActionRecord[],
  ) {
    await queryClient.ensureQueryData(recordsQuery);
    const documents = queryClient.setQueryData(
      recordsQuery.queryKey,
      (records = []) => update(records),
    );
    await saveCachedDocuments(database, address, {
      documents: documents ?? [],
      updatedAt: clock.getNow(),
    });
  }

  return {
    recordsQuery,
    addRecord: (record: ActionRecord) =>
      updateRecords(records => [record, ...records].slice(0, MAX_RECORD_COUNT)),
    deleteRecord: ({type, postId}: Omit<ActionRecord, 'prayCount'>) =>
      updateRecords(records =>
        records.filter(
          record => record.type !== type || record.postId !== postId,
        ),
      ),
  };
}
