import {
  formatReference,
  parsePassage,
  serializePassage,
  type Passage,
} from '@/lib/scripture/passage';

/** Joins consecutive OSIS `chapters` into ranges: "Genesis 49–50; Exodus 1". */
export function formatChapters(chapters: readonly string[]): string {
  const ranges: Passage[] = [];
  for (const passage of chapters.flatMap(osis => parsePassage(osis) ?? [])) {
    const range = ranges.at(-1);
    if (
      range?.book === passage.book &&
      range.endChapter + 1 === passage.startChapter
    ) {
      range.endChapter = passage.endChapter;
    } else {
      ranges.push(passage);
    }
  }
  return ranges.map(serializePassage).map(formatReference).join('; ');
}
