import {DomUtils, parseDocument} from 'htmlparser2';

import {
  parsePassage,
  serializePassage,
  type Passage,
} from '@/lib/scripture/passage';
import {encodeVerseId, getVerseIdRange} from '@/lib/scripture/verseId';

import {parseNaveLine} from './naveCitations';
import {NAVE_SOURCE} from './sources';
import {insertRows, writeDatabase} from './sqlite';
import {exportSwordModule} from './sword';
import type {SourceVerse} from './translation';

interface Subtopic {
  label: string;
  passages: Passage[];
}

const MINOR_WORD = /^(A|AN|AND|AS|AT|BY|FOR|FROM|IN|OF|ON|OR|THE|TO|WITH)$/;
const ROMAN_NUMERAL = /^[IVX]+$/;

/** Converts the words that Nave's prints in capitals to title case. */
function convertCapitals(text: string): string {
  return text.replace(/\b[A-Z][A-Z'-]+\b/g, (word, offset: number) => {
    if (ROMAN_NUMERAL.test(word)) return word;
    if (offset > 0 && MINOR_WORD.test(word)) return word.toLowerCase();
    return word.charAt(0) + word.slice(1).toLowerCase();
  });
}

function parseLine(markup: string): Subtopic {
  const text = DomUtils.textContent(parseDocument(markup, {xmlMode: true}));
  const {label, passages} = parseNaveLine(text.replace(/\s+/g, ' '));
  return {
    label: convertCapitals(label.replace(/^[→\s]*(\d+\. ?)?|[\s,;:]+$/g, '')),
    passages,
  };
}

/** Returns the lines of an entry. The label of a list item starts with the label of its list. */
function parseSubtopics(markup: string): Subtopic[] {
  return markup.split('<lb/>').flatMap(lineMarkup => {
    const [parentMarkup = '', ...itemMarkups] = lineMarkup.split('<item>');
    const parent = parseLine(parentMarkup);
    const parentLabel = parent.label.startsWith('See ') ? '' : parent.label;
    const items = itemMarkups.map(parseLine).map(({label, passages}) => ({
      label: [parentLabel, label].filter(Boolean).join(': '),
      passages,
    }));
    return [parent, ...items];
  });
}

function isPassageInBible(passage: Passage, verseIds: Set<number>): boolean {
  if (!parsePassage(serializePassage(passage))) return false;
  return (
    passage.startVerse === null ||
    getVerseIdRange(passage).every(id => verseIds.has(id))
  );
}

/** Writes Nave's topics without the citations that `kjvVerses` lacks, and without topics that cite nothing. */
export function buildNaveTopics(kjvVerses: SourceVerse[]): void {
  const verseIds = new Set(kjvVerses.map(encodeVerseId));
  const topicRows: [number, string][] = [];
  const subtopicRows: [number, number, string, string][] = [];
  const citationRows: [number, number, number][] = [];

  for (const {key, markup} of exportSwordModule(NAVE_SOURCE)) {
    const subtopics = parseSubtopics(markup)
      .map(({label, passages}) => ({
        label,
        passages: passages.filter(passage =>
          isPassageInBible(passage, verseIds),
        ),
      }))
      .filter(({passages}) => passages.length > 0);
    if (subtopics.length === 0) continue;

    const topicId = topicRows.length + 1;
    topicRows.push([topicId, convertCapitals(key)]);
    for (const {label, passages} of subtopics) {
      const subtopicId = subtopicRows.length + 1;
      const references = [...new Set(passages.map(serializePassage))];
      subtopicRows.push([subtopicId, topicId, label, references.join(' ')]);
      for (const passage of passages)
        citationRows.push([...getVerseIdRange(passage), subtopicId]);
    }
  }

  writeDatabase(NAVE_SOURCE.filePath, database => {
    database.exec(`
      CREATE TABLE topics (id INTEGER PRIMARY KEY, name TEXT NOT NULL);
      CREATE TABLE subtopics (
        id INTEGER PRIMARY KEY,
        topic_id INTEGER NOT NULL REFERENCES topics,
        label TEXT NOT NULL,
        passages TEXT NOT NULL
      );
      CREATE INDEX subtopics_by_topic ON subtopics (topic_id);
      CREATE TABLE citations (
        start_verse_id INTEGER,
        end_verse_id INTEGER,
        subtopic_id INTEGER REFERENCES subtopics,
        PRIMARY KEY (start_verse_id, end_verse_id, subtopic_id)
      ) WITHOUT ROWID;
    `);
    insertRows(database, 'INSERT INTO topics VALUES (?, ?)', topicRows);
    insertRows(
      database,
      'INSERT INTO subtopics VALUES (?, ?, ?, ?)',
      subtopicRows,
    );
    insertRows(
      database,
      'INSERT OR IGNORE INTO citations VALUES (?, ?, ?)',
      citationRows,
    );
  });
}
