import {useQuery} from '@tanstack/react-query';

import {parsePassage} from '@/lib/scripture/passage';
import type {MediaDatabases} from '@/services/downloads/MediaDatabases';
import {
  getMediaQueryKey,
  useDownloadManager,
} from '@/services/downloads/useDownloads';

import {loadPassageText} from '../text/passageText';
import {removeUnpairedQuotationMarks} from './quotationMarks';
import {BUNDLED_TRANSLATION, type Translation} from './translation';
import {useChosenTranslation} from './useTranslations';

export interface Excerpt {
  /** Empty if neither the chosen nor the bundled translation has the passage. */
  text: string;
  abbreviation: string;
  language: string;
}

async function loadExcerpt(
  databases: MediaDatabases,
  {id, abbreviation, language}: Translation,
  reference: string,
): Promise<Excerpt> {
  const passage = parsePassage(reference);
  if (!passage) {
    throw new Error(`reference must be an OSIS passage, received ${reference}`);
  }
  const result = await databases.read(id, database =>
    loadPassageText(database, passage),
  );
  const text = result.status === 'ready' ? result.value : '';
  if (text === '' && id !== BUNDLED_TRANSLATION.id) {
    return loadExcerpt(databases, BUNDLED_TRANSLATION, reference);
  }
  return {text: removeUnpairedQuotationMarks(text), abbreviation, language};
}

/** Queries an OSIS `reference` in the chosen translation, or in the bundled one if that lacks it. */
export function usePassageText(reference: string) {
  const {databases} = useDownloadManager();
  const {translationId, translation} = useChosenTranslation();
  return useQuery({
    queryKey: getMediaQueryKey('excerpt', translationId, reference),
    queryFn: () =>
      loadExcerpt(databases, translation ?? BUNDLED_TRANSLATION, reference),
    enabled: translation !== undefined,
  });
}
