/** `PRAGMA user_version` of the translation and topic files. docs/bible-data.md describes the format. */
export const BIBLE_FORMAT_VERSION = 1;

/** A Psalm title, a section or acrostic heading, a speaker in Song of Solomon, or an epistle's closing note. */
export type HeadingKind = 'title' | 'section' | 'speaker' | 'colophon';

/** A paragraph, a poetry line with its indent level, or a "Selah" line. */
export type BlockCode = 'p' | 'l1' | 'l2' | 'l3' | 'selah';

/** The start or end of words of Jesus (j) or of words that the translators supplied (i). */
type StyleCode = 'j' | '/j' | 'i' | '/i';

/** One element of `verses.layout`. `offset` is an index into `verses.text`, in UTF-16 code units. */
export type LayoutMark =
  | [offset: number, code: BlockCode | StyleCode | 'break']
  | [offset: number, code: HeadingKind | 'note', text: string];

/** Expands the KJV's æ ligature, which the FTS5 tokenizer keeps. Applied to the index and to queries. */
export function expandLigatures(text: string): string {
  return text.replaceAll('æ', 'ae').replaceAll('Æ', 'Ae');
}
