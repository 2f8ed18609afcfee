import {serializePassage} from '@/lib/scripture/passage';

import {parseNaveLine} from './naveCitations';

test.each([
  ['Ex 6:23,25; 7:1', ['Exod.6.23', 'Exod.6.25', 'Exod.7.1']],
  ['Da 10:2,3', ['Dan.10.2-Dan.10.3']],
  ['1Ch 6:3-15; 24', ['1Chr.6.3-1Chr.6.15', '1Chr.24']],
  ['Jude 1:9; Jud 1:9', ['Jude.1.9', 'Judg.1.9']],
  ['2Sa 19:13; with 17:25', ['2Sam.19.13', '2Sam.17.25']],
])('parses the citations in "%s"', (line, expected) => {
  expect(parseNaveLine(line).passages.map(serializePassage)).toEqual(expected);
});

test('keeps a name that is also a book abbreviation in the label', () => {
  expect(parseNaveLine('Hoshea to So 2Ki 17:4').label).toBe('Hoshea to So');
});
