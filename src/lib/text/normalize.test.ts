import {normalizeSearchText} from './normalize';

test.each([
  ['JOSÉ', 'jose'],
  ['Jose\u0301', 'jose'],
  ['God’s', "god's"],
  ['God´s', "god's"],
  ['“Amen”', '"amen"'],
  ['Søren Łukasz', 'soren lukasz'],
  ['Straße', 'strasse'],
  ['İman', 'iman'],
  ['ΛΌΓΟΣ', 'λογοσ'],
  [' daily\u00a0\n bread ', 'daily bread'],
  ['100% _sure_ 🙏', '100% _sure_ 🙏'],
])('normalizes %j to %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
