import {z} from 'zod';

import {defineSetting} from '@/lib/settings/setting';
import {BUNDLED_BIBLE_ID} from '@/services/downloads/MediaDatabases';
import type {CatalogItem} from '@/services/downloads/useDownloads';

export interface Translation {
  id: string;
  title: string;
  abbreviation: string;
  /** BCP 47 language tag. */
  language: string;
  credit: string;
  isInstalled: boolean;
  /** Null for the translation that ships in the app. */
  catalogItem: CatalogItem | null;
}

export const BUNDLED_TRANSLATION: Translation = {
  id: BUNDLED_BIBLE_ID,
  title: 'World English Bible',
  abbreviation: 'WEB',
  language: 'en',
  credit: 'From eBible.org. Public domain.',
  isInstalled: true,
  catalogItem: null,
};

export const translationIdSchema = z.string().min(1).max(64);

export const TRANSLATION_SETTING = defineSetting(
  'preference',
  'translation',
  translationIdSchema,
  BUNDLED_BIBLE_ID,
);

/** Returns the bundled translation, then those of `catalog`. */
export function listTranslations(catalog: CatalogItem[]): Translation[] {
  const downloadableTranslations = catalog
    .filter(item => item.kind === 'translation')
    .map(item => ({
      id: item.id,
      title: item.title,
      abbreviation: item.abbreviation,
      language: item.language,
      credit: item.credit,
      isInstalled: item.uri !== null,
      catalogItem: item,
    }));
  return [BUNDLED_TRANSLATION, ...downloadableTranslations];
}
