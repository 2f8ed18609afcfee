import englishLocale from 'i18n-iso-countries/langs/en.json';

import {normalizeSearchText} from '@/lib/text/normalize';

interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  /** Every name that a search matches, such as `UK`. */
  aliases: string[];
}

/** Everyday names for countries whose first listed name is the formal one. */
const COMMON_NAMES: Partial<Record<string, string>> = {
  CD: 'DR Congo',
  CI: 'Côte d’Ivoire',
  CN: 'China',
  FM: 'Micronesia',
  GM: 'The Gambia',
  IR: 'Iran',
  LA: 'Laos',
  MD: 'Moldova',
  MK: 'North Macedonia',
  PS: 'Palestine',
  RU: 'Russia',
  SY: 'Syria',
  TW: 'Taiwan',
  TZ: 'Tanzania',
  US: 'United States',
  VA: 'Vatican City',
};

const COUNTRIES: Country[] = Object.entries(englishLocale.countries).map(
  ([code, listedNames]) => {
    const names = [listedNames].flat();
    const name = COMMON_NAMES[code] ?? names[0] ?? code;
    return {code, name, aliases: [name, ...names]};
  },
);

const COUNTRIES_BY_CODE = new Map(
  COUNTRIES.map(country => [country.code, country]),
);

export function findCountry(code: string | null): Country | undefined {
  return code === null ? undefined : COUNTRIES_BY_CODE.get(code);
}

/** An exact alias ranks 0, a prefix 1, a later word 2, and no match Infinity. */
function rankAlias(alias: string, query: string): number {
  const text = normalizeSearchText(alias);
  if (text.startsWith(query)) {
    return text === query ? 0 : 1;
  }
  return text.includes(` ${query}`) ? 2 : Infinity;
}

/** Returns the best matches first. */
export function searchCountries(text: string): Country[] {
  const query = normalizeSearchText(text);
  return COUNTRIES.map(country => ({
    country,
    rank: Math.min(...country.aliases.map(alias => rankAlias(alias, query))),
  }))
    .filter(({rank}) => rank !== Infinity)
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        first.country.name.localeCompare(second.country.name),
    )
    .map(({country}) => country);
}
