import {useMediaCatalog} from '@/services/downloads/useDownloads';
import {useSetting} from '@/services/storage';

import {
  BUNDLED_TRANSLATION,
  listTranslations,
  TRANSLATION_SETTING,
  type Translation,
} from './translation';

/** The catalog id of Nave's Topical Bible. */
export const TOPICS_ID = 'nave';

/** Returns every translation, installed or not. Until the catalog loads, only the bundled one. */
export function useBibleTranslations(): Translation[] {
  return listTranslations(useMediaCatalog().data ?? []);
}

/**
 * Returns the user's choice, which may not be installed, or the bundled translation if the catalog
 * lacks it. `translation` is undefined while the catalog loads; `translationId` is always set.
 */
export function useChosenTranslation() {
  const [storedId, chooseTranslation] = useSetting(TRANSLATION_SETTING);
  const {data: catalog, isPending} = useMediaCatalog();
  const translation =
    listTranslations(catalog ?? []).find(({id}) => id === storedId) ??
    (isPending ? undefined : BUNDLED_TRANSLATION);
  return {
    translationId: translation?.id ?? storedId,
    translation,
    chooseTranslation,
  };
}
