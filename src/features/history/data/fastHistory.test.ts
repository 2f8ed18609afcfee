import {DAY_MS} from '@contracts/time';
import {createTestDatabase} from '@test/database';
import {createCompletedFast, insertFasts} from '@test/fixtures/fasts';

import {FAST_PAGE_SIZE, listFastPage} from './fastHistory';

it('pages through every fast once, latest first', async () => {
  const fasts = Array.from({length: FAST_PAGE_SIZE + 3}, (_, index) =>
    createCompletedFast({
      startAt: Date.parse('2027-01-01') - index * 10 * DAY_MS,
    }),
  );
  const database = await createTestDatabase();
  await database.write(transaction => insertFasts(transaction, fasts));

  const firstPage = await listFastPage(database, null);
  const secondPage = await listFastPage(database, firstPage.at(-1).fast);

  expect(secondPage).toHaveLength(3);
  expect([...firstPage, ...secondPage].map(({fast}) => fast)).toEqual(fasts);
});
