import englishLocale from 'i18n-iso-countries/langs/en.json';

export interface Country {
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

export const COUNTRIES: Country[] = Object.entries(englishLocale.countries).map(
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
