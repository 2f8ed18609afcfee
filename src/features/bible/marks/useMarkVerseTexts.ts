import {keepPreviousData, useQuery} from '@tanstack/react-query';

import type {SqlReader} from '@/lib/database/types';
import {parsePassage} from '@/lib/scripture/passage';
import {getVerseIdRange} from '@/lib/scripture/verseId';
import type {MediaDatabases} from '@/services/downloads/MediaDatabases';
import {
  getMediaQueryKey,
  useDownloadManager,
} from '@/services/downloads/useDownloads';

import {BUNDLED_TRANSLATION} from '../translations/translation';
import {useChosenTranslation} from '../translations/useTranslations';
import type {SearchableMark, VerseTexts} from './markSearch';

async function selectVerseTexts(
  database: SqlReader,
  references: string[],
): Promise<VerseTexts> {
  const idRanges = Object.fromEntries(
    references.flatMap(reference => {
      const passage = parsePassage(reference);
      return passage ? [[reference, getVerseIdRange(passage)]] : [];
    }),
  );
  const rows = await database.getAll<{reference: string; text: string}>(
    `SELECT idRange.key AS reference, group_concat(verses.text, ' ') AS text
     FROM json_each(?) AS idRange
     JOIN verses ON verses.id BETWEEN idRange.value ->> 0 AND idRange.value ->> 1
     GROUP BY idRange.key`,
    [JSON.stringify(idRanges)],
  );
  return new Map(rows.map(row => [row.reference, row.text]));
}

/** Reads the bundled translation while `translationId` is not installed, as the cards do. */
async function loadVerseTexts(
  databases: MediaDatabases,
  translationId: string,
  references: string[],
): Promise<VerseTexts> {
  for (const itemId of [translationId, BUNDLED_TRANSLATION.id]) {
    const result = await databases.read(itemId, database =>
      selectVerseTexts(database, references),
    );
    if (result.status === 'ready') return result.value;
  }
  throw new Error(
    `Neither translationId ${translationId} nor the bundled translation is readable`,
  );
}

/** Queries the verses of all `marks` at once, in the chosen translation. */
export function useMarkVerseTexts(
  marks: readonly SearchableMark[],
  {isEnabled}: {isEnabled: boolean},
) {
  const {databases} = useDownloadManager();
  const {translationId} = useChosenTranslation();
  const references = marks.map(mark => mark.reference);
  return useQuery({
    queryKey: getMediaQueryKey('markVerseTexts', translationId, references),
    queryFn: () => loadVerseTexts(databases, translationId, references),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    // Each removed mark makes a new query, which holds every verse again.
    gcTime: 0,
  });
}
