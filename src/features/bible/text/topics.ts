import type {SqlReader} from '@/lib/database/types';
import type {VerseReference} from '@/lib/scripture/books';
import {encodeVerseId} from '@/lib/scripture/verseId';

export interface VerseTopic {
  id: number;
  name: string;
  /** The most specific subtopic that cites the verse. It may be empty. */
  label: string;
}

export interface Topic {
  id: number;
  name: string;
  /** `label` may be empty. `passages` holds OSIS strings. */
  subtopics: {id: number; label: string; passages: string[]}[];
}

/** Returns each of Nave's topics that cites the verse, most specific citation first. */
export async function listVerseTopics(
  database: SqlReader,
  reference: VerseReference,
): Promise<VerseTopic[]> {
  const verseId = encodeVerseId(reference);
  const bookStartId = encodeVerseId({...reference, chapter: 0, verse: 0});
  // Nave's repeats many citations under a catch-all "Unclassified" label, so those sort last.
  const rows = await database.getAll<VerseTopic>(
    `SELECT topics.id, name, label
     FROM citations
     JOIN subtopics ON subtopics.id = subtopic_id
     JOIN topics ON topics.id = topic_id
     WHERE start_verse_id BETWEEN ? AND ? AND end_verse_id >= ?
     ORDER BY label LIKE '%Unclassified%', end_verse_id - start_verse_id, name, subtopic_id`,
    [bookStartId, verseId, verseId],
  );
  return rows.filter(
    (row, index) => rows.findIndex(({id}) => id === row.id) === index,
  );
}

/** Returns a topic with its subtopics in Nave's order, or null if `topicId` does not exist. */
export async function loadTopic(
  database: SqlReader,
  topicId: number,
): Promise<Topic | null> {
  const topic = await database.getFirst<{name: string}>(
    'SELECT name FROM topics WHERE id = ?',
    [topicId],
  );
  if (!topic) return null;

  const rows = await database.getAll<{
    id: number;
    label: string;
    passages: string;
  }>(
    'SELECT id, label, passages FROM subtopics WHERE topic_id = ? ORDER BY id',
    [topicId],
  );
  return {
    id: topicId,
    name: topic.name,
    subtopics: rows.map(row => ({...row, passages: row.passages.split(' ')})),
  };
}
