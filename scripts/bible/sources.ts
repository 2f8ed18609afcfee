import path from 'node:path';

import {MEDIA_DIRECTORY} from '../media/catalog';
import type {SwordEntry, SwordModule} from './sword';

export interface TranslationSource extends SwordModule {
  filePath: string;
  tokenizer: string;
  /** Corrects defects in the module's markup and verse division. It changes no word. */
  repairEntry: (entry: SwordEntry) => SwordEntry[];
}

const UNSTEMMED_TOKENIZER = 'unicode61 remove_diacritics 2';
const ENGLISH_TOKENIZER = `porter ${UNSTEMMED_TOKENIZER}`;

/** Empty entries that exist only because the module uses the NRSV's versification. */
const WEB_UNUSED_KEYS = ['III John 1:15', 'Revelation of John 12:18'];
/** The positions at which verses 24, 25 and 26 start inside the entry for Romans 14:23. */
const WEB_DOXOLOGY_BOUNDARY =
  /(?=Now to him who|but now is revealed|to the only wise God)/;

function repairWebEntry({key, markup}: SwordEntry): SwordEntry[] {
  if (WEB_UNUSED_KEYS.includes(key)) return [];
  if (key !== 'Romans 14:23') return [{key, markup}];
  return markup.split(WEB_DOXOLOGY_BOUNDARY).map((verseMarkup, index) => ({
    key: `Romans 14:${23 + index}`,
    markup: verseMarkup,
  }));
}

/** Pilcrows, which duplicate the paragraph markup, and USFM markers left by the module's importer. */
const KJV_STRAY_MARKERS = /¶|\\\+?nd[ *]/g;

function repairKjvEntry({key, markup}: SwordEntry): SwordEntry[] {
  const repairedMarkup = markup
    .replace(KJV_STRAY_MARKERS, '')
    // Plain text has no small capitals, so the divine name is in capitals throughout.
    .replaceAll('<divineName>Lord', '<divineName>LORD');
  return [{key, markup: repairedMarkup}];
}

const SUPPLIED_WORD_WITHOUT_SPACE = /(\p{L}+)(<transChange[^>]*>)([^<]*)/gu;
const SPANISH_OBJECT_PRONOUN = /^(l[aeo]s?|[mt]e|n?os|lo aún)$/;
/** The non-verbs that precede a supplied pronoun in the module. */
const SPANISH_NON_VERB =
  /^(Josué|Jehová|Dios|no|[Cc]omo|gentes|que|os|ellos|cuánto|y)$/;

/** Restores the spaces lost around supplied words. A pronoun stays attached to its verb ("sácalo"). */
function repairReinaValeraEntry({key, markup}: SwordEntry): SwordEntry[] {
  const spacedMarkup = markup
    .replace(/<\/transChange>(?=\p{L})/gu, '$& ')
    .replace(
      SUPPLIED_WORD_WITHOUT_SPACE,
      (match, previousWord: string, tag: string, suppliedText: string) =>
        SPANISH_OBJECT_PRONOUN.test(suppliedText) &&
        !SPANISH_NON_VERB.test(previousWord)
          ? match
          : `${previousWord} ${tag}${suppliedText}`,
    )
    .replace(/([,.;:?!)])(?=<transChange)/g, '$1 ');
  return [{key, markup: spacedMarkup}];
}

export const WEB_SOURCE: TranslationSource = {
  moduleName: 'engWEB2015eb',
  debianPackage: 'sword-text-web',
  filePath: path.resolve(__dirname, '../../assets/bibles/web.sqlite'),
  tokenizer: ENGLISH_TOKENIZER,
  repairEntry: repairWebEntry,
};

export const KJV_SOURCE: TranslationSource = {
  moduleName: 'engKJV2006eb',
  debianPackage: 'sword-text-kjv',
  filePath: path.join(MEDIA_DIRECTORY, 'bibles/kjv.sqlite'),
  tokenizer: ENGLISH_TOKENIZER,
  repairEntry: repairKjvEntry,
};

export const REINA_VALERA_SOURCE: TranslationSource = {
  moduleName: 'spaRV1909eb',
  debianPackage: 'sword-text-sparv',
  filePath: path.join(MEDIA_DIRECTORY, 'bibles/rv1909.sqlite'),
  tokenizer: UNSTEMMED_TOKENIZER,
  repairEntry: repairReinaValeraEntry,
};

export const NAVE_SOURCE = {
  moduleName: 'Nave',
  debianPackage: 'sword-dict-naves',
  filePath: path.join(MEDIA_DIRECTORY, 'study/nave.sqlite'),
};
