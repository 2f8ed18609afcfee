import {createBatcher} from './batcher';

test('batches the items that arrive while a batch runs', async () => {
  const enqueue = createBatcher(async (_key, items) => items);

  const results = await Promise.all(
    [1, 2, 3].map(item => enqueue('key', item)),
  );

  expect(results).toEqual([[1], [2, 3], [2, 3]]);
});

test('keeps the items of different keys apart', async () => {
  const enqueue = createBatcher(async (key, items) => `${key}:${items}`);

  expect(await Promise.all([enqueue('a', 1), enqueue('b', 2)])).toEqual([
    'a:1',
    'b:2',
  ]);
});

test('runs the next batch after one fails', async () => {
  const processBatch = jest
    .fn()
    .mockRejectedValueOnce(new Error('aborted'))
    .mockResolvedValue('ok');
  const enqueue = createBatcher(processBatch);

  const results = await Promise.allSettled([
    enqueue('key', 1),
    enqueue('key', 2),
  ]);

  expect(results.map(({status}) => status)).toEqual(['rejected', 'fulfilled']);
});

test('accepts a key again after its queue has drained', async () => {
  const enqueue = createBatcher(async (_key, items) => items);
  await enqueue('key', 1);

  expect(await enqueue('key', 2)).toEqual([2]);
});
