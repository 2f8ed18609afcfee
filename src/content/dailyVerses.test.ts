import {DAILY_VERSES, getDailyVerse} from './dailyVerses';

const ONE_OR_TWO_VERSES_PATTERN = /^(\w+\.\d+)\.(\d+)(?:-\1\.(\d+))?$/;

function isOneOrTwoVerses(reference: string) {
  const match = ONE_OR_TWO_VERSES_PATTERN.exec(reference);
  if (!match) return false;
  const [, , startVerse, endVerse] = match;
  return endVerse === undefined || Number(endVerse) === Number(startVerse) + 1;
}

describe('DAILY_VERSES', () => {
  it('has 366 references', () => {
    expect(DAILY_VERSES).toHaveLength(366);
  });

  it('uses each verse once', () => {
    const verses = DAILY_VERSES.flatMap(reference => reference.split('-'));
    expect(new Set(verses).size).toBe(verses.length);
  });

  it('limits each reference to one verse or two consecutive verses', () => {
    expect(
      DAILY_VERSES.filter(reference => !isOneOrTwoVerses(reference)),
    ).toEqual([]);
  });
});

describe('getDailyVerse', () => {
  it('returns the first reference for day 1', () => {
    expect(getDailyVerse(1)).toBe('Lam.3.22-Lam.3.23');
  });

  it('returns the last reference for day 366', () => {
    expect(getDailyVerse(366)).toBe('Heb.13.8');
  });

  it.each([0, 367, 1.5, NaN])('throws for dayOfYear %p', dayOfYear => {
    expect(() => getDailyVerse(dayOfYear)).toThrow(
      `dayOfYear must be an integer from 1 to 366, received ${dayOfYear}`,
    );
  });
});
