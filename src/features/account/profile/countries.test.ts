import {findCountry, searchCountries} from './countries';

test.each([
  ['UK', 'GB'],
  [' usa ', 'US'],
  ["cote d'ivoire", 'CI'],
  ['turkey', 'TR'],
  ['niger', 'NE'],
  ['zealand', 'NZ'],
])('ranks first for %j the country %s', (query, expectedCode) => {
  expect(searchCountries(query)[0].code).toBe(expectedCode);
});

test('finds no country for a region code', () => {
  expect(findCountry('419')).toBeUndefined();
});
