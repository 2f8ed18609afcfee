import {openTestConnection} from '@test/database';

import {listVerseTopics, loadTopic} from './topics';

const nave = openTestConnection('media/study/nave.sqlite');

async function findFastingTopic(reference) {
  return (await listVerseTopics(nave, reference)).find(
    topic => topic.name === 'Fasting',
  );
}

test('lists a topic that cites the verse inside a range', async () => {
  expect(
    await findFastingTopic({book: 'Dan', chapter: 10, verse: 3}),
  ).toMatchObject({label: 'Prolonged: For three weeks, by Daniel'});
});

test('omits a topic whose citation ends before the verse', async () => {
  expect(
    await findFastingTopic({book: 'Dan', chapter: 10, verse: 4}),
  ).toBeUndefined();
});

test('lists each topic once', async () => {
  const topics = await listVerseTopics(nave, {
    book: 'John',
    chapter: 3,
    verse: 16,
  });
  expect(new Set(topics.map(topic => topic.id)).size).toBe(topics.length);
});

test('loads the subtopics and passages of a topic', async () => {
  const {id} = await findFastingTopic({book: 'Esth', chapter: 4, verse: 16});
  expect((await loadTopic(nave, id)).subtopics[1]).toMatchObject({
    label: 'Afflictions',
    passages: ['Ps.35.13', 'Dan.6.18'],
  });
});

test('returns null for an unknown topicId', async () => {
  expect(await loadTopic(nave, 0)).toBeNull();
});
