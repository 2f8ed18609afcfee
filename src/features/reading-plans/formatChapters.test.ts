import {formatChapters} from './formatChapters';

it.each([
  [['Ps.23'], 'Psalm 23'],
  [['Ps.1', 'Ps.2', 'Ps.3'], 'Psalms 1–3'],
  [['Gen.49', 'Gen.50', 'Exod.1'], 'Genesis 49–50; Exodus 1'],
  [['Matt.4', 'Matt.6'], 'Matthew 4; Matthew 6'],
])('formats %j as "%s"', (chapters, expectedText) => {
  expect(formatChapters(chapters)).toBe(expectedText);
});
