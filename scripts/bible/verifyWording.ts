import type {TranslationSource} from './sources';
import {runSwordCommand} from './sword';
import type {SourceVerse} from './translation';

const TESTAMENT_RANGES = [
  'Genesis 1:1-Malachi 4:6',
  'Matthew 1:1-Revelation 22:21',
];
const VERSE_LABEL = /^ *((?:I+ )?[A-Z][a-z]+(?: of [A-Z][a-z]+)? \d+):\d+: /m;
/** Strong's numbers, pilcrows and stray USFM markers, which diatheke prints and the build drops. */
const NON_TEXT = /<[HG]\d+>|¶|\\\+?nd\*?/g;
/** The last chapter is followed by the module's name and, in the WEB, by a glossary. */
const LAST_CHAPTER_KEY = 'Revelation of John 22';

/** Returns diatheke's plain rendering of every chapter, without `headings`, by chapter key. */
function renderPlainChapters(
  {moduleName}: TranslationSource,
  headings: Set<string>,
): Map<string, string> {
  const chapters = new Map<string, string>();
  for (const range of TESTAMENT_RANGES) {
    const parts = runSwordCommand('diatheke', [
      '-b',
      moduleName,
      '-f',
      'plain',
      '-k',
      range,
    ])
      .replace(`(${moduleName})`, '')
      .split(VERSE_LABEL);
    for (let index = 1; index < parts.length; index += 2) {
      const [chapterKey = '', rendering = ''] = parts.slice(index, index + 2);
      const text = rendering
        .split(/\n| {2}/)
        .filter(line => !headings.has(line.trim()))
        .join(' ');
      chapters.set(chapterKey, `${chapters.get(chapterKey) ?? ''} ${text}`);
    }
  }
  return chapters;
}

/**
 * Throws unless `verses` has the characters that diatheke, an independent renderer, prints.
 * Whitespace is not compared, because diatheke reproduces the spaces that the modules lost.
 */
export function verifyWording(
  source: TranslationSource,
  verses: SourceVerse[],
): void {
  const headings = new Set<string>();
  const builtChapters = new Map<string, string>();
  for (const {chapterKey, text, layout} of verses) {
    builtChapters.set(chapterKey, (builtChapters.get(chapterKey) ?? '') + text);
    for (const mark of layout) {
      if (mark.length === 3 && mark[1] !== 'note') headings.add(mark[2]);
    }
  }

  const plainChapters = renderPlainChapters(source, headings);
  const mismatchedKeys = [...builtChapters]
    .filter(([chapterKey, text]) => {
      const actual = text.replace(/\s/g, '');
      const expected = (plainChapters.get(chapterKey) ?? '')
        .replace(NON_TEXT, '')
        .replace(/\s/g, '');
      return chapterKey === LAST_CHAPTER_KEY
        ? !expected.startsWith(actual)
        : expected !== actual;
    })
    .map(([chapterKey]) => chapterKey);
  if (mismatchedKeys.length > 0) {
    throw new Error(
      `${source.moduleName} differs from diatheke in ${mismatchedKeys.join(', ')}`,
    );
  }
}
