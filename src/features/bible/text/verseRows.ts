import type {SqlReader} from '@/lib/database/types';
import type {LayoutMark} from '@/lib/scripture/fileFormat';
import type {Passage} from '@/lib/scripture/passage';
import {getVerseIdRange} from '@/lib/scripture/verseId';

export interface VerseRow {
  chapter: number;
  verse: number;
  text: string;
  layout: LayoutMark[];
}

export async function selectVerseRows(
  database: SqlReader,
  passage: Passage,
): Promise<VerseRow[]> {
  const rows = await database.getAll<
    Omit<VerseRow, 'layout'> & {layout: string | null}
  >(
    'SELECT chapter, verse, text, layout FROM verses WHERE id BETWEEN ? AND ? ORDER BY id',
    getVerseIdRange(passage),
  );
  return rows.map(row => ({
    ...row,
    layout: JSON.parse(row.layout ?? '[]') as LayoutMark[],
  }));
}
