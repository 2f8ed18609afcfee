import {describeMediaFile, replaceCatalogItems} from '../media/catalog';
import {buildNaveTopics} from './nave';
import {
  KJV_SOURCE,
  NAVE_SOURCE,
  REINA_VALERA_SOURCE,
  WEB_SOURCE,
  type TranslationSource,
} from './sources';
import {requireSwordPackages} from './sword';
import {
  readTranslation,
  writeTranslation,
  type SourceVerse,
} from './translation';
import {verifyWording} from './verifyWording';

function buildTranslation(source: TranslationSource): SourceVerse[] {
  const verses = readTranslation(source);
  verifyWording(source, verses);
  writeTranslation(source, verses);
  console.log(`${source.moduleName}: ${verses.length} verses`);
  return verses;
}

requireSwordPackages([
  WEB_SOURCE,
  KJV_SOURCE,
  REINA_VALERA_SOURCE,
  NAVE_SOURCE,
]);
buildTranslation(WEB_SOURCE);
buildTranslation(REINA_VALERA_SOURCE);
buildNaveTopics(buildTranslation(KJV_SOURCE));

replaceCatalogItems([
  {
    kind: 'translation',
    id: 'kjv',
    title: 'King James Version',
    abbreviation: 'KJV',
    language: 'en',
    credit:
      'King James Version, 1769 text, from eBible.org. Public domain outside the United Kingdom.',
    ...describeMediaFile('bibles/kjv.sqlite'),
  },
  {
    kind: 'translation',
    id: 'rv1909',
    title: 'Reina-Valera 1909',
    abbreviation: 'RV1909',
    language: 'es',
    credit: 'Santa Biblia, Reina-Valera 1909, from eBible.org. Public domain.',
    ...describeMediaFile('bibles/rv1909.sqlite'),
  },
  {
    kind: 'topics',
    id: 'nave',
    title: 'Nave’s Topical Bible',
    credit: 'Orville J. Nave, from the CrossWire Bible Society. Public domain.',
    ...describeMediaFile('study/nave.sqlite'),
  },
]);
