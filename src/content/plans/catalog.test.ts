import {FAST_PLANS, findPlan, getPlan} from './catalog';
import type {FastPlan, PlanId} from './types';

const ALL_DAYS = FAST_PLANS.flatMap(plan => plan.days);

// Translations differ on whether these verses mention fasting.
const DISPUTED_VERSES = ['Matt.17.21', 'Mark.9.29', 'Acts.10.30', '1Cor.7.5'];

// Matches one chapter, one verse, or a verse range within one chapter.
const SINGLE_CHAPTER_PATTERN = /^(\w+\.\d+)(?:\.(\d+)(?:-\1\.(\d+))?)?$/;

function countWords(text: string) {
  return text.split(/\s+/).length;
}

function splitSentences(text: string) {
  return text.split(/(?<=[.?!]”?)\s+/);
}

function findDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function getReferences(plan: FastPlan) {
  return [
    plan.scriptureBasis,
    plan.cardReference,
    ...plan.benefits.map(benefit => benefit.reference),
    ...plan.days.map(day => day.reading),
  ];
}

function parseReference(reference: string) {
  const [, chapter, firstVerse, lastVerse] =
    SINGLE_CHAPTER_PATTERN.exec(reference) ?? [];
  return {
    chapter,
    firstVerse: Number(firstVerse ?? 1),
    lastVerse: Number(lastVerse ?? firstVerse ?? Infinity),
  };
}

function containsVerse(reference: string, verseReference: string) {
  const range = parseReference(reference);
  const verse = parseReference(verseReference);
  return (
    range.chapter === verse.chapter &&
    range.firstVerse <= verse.firstVerse &&
    verse.firstVerse <= range.lastVerse
  );
}

describe('FAST_PLANS', () => {
  it('lists the plans in display order', () => {
    expect(FAST_PLANS.map(plan => plan.id)).toEqual([
      'first-fast',
      'daniel-7',
      'water-3',
      'esther-3',
      'daylight-7',
      'daniel-21',
      'psalms-21',
      'wilderness-40',
      'lent',
    ]);
  });

  it('covers every fast type', () => {
    expect(new Set(FAST_PLANS.map(plan => plan.type))).toEqual(
      new Set(['water', 'daniel', 'partial', 'esther']),
    );
  });

  it('covers every level', () => {
    expect(new Set(FAST_PLANS.map(plan => plan.level))).toEqual(
      new Set(['beginner', 'intermediate', 'advanced']),
    );
  });

  it('covers every duration', () => {
    expect(new Set(FAST_PLANS.map(plan => plan.durationDays))).toEqual(
      new Set([3, 7, 21, 40]),
    );
  });

  it('repeats no plan title', () => {
    expect(findDuplicates(FAST_PLANS.map(plan => plan.title))).toEqual([]);
  });

  it('repeats no reading', () => {
    expect(findDuplicates(ALL_DAYS.map(day => day.reading))).toEqual([]);
  });

  it('repeats no devotional', () => {
    expect(findDuplicates(ALL_DAYS.map(day => day.devotional))).toEqual([]);
  });

  it('repeats no prayer', () => {
    expect(findDuplicates(ALL_DAYS.map(day => day.prayer))).toEqual([]);
  });

  it('repeats no sentence of a devotional', () => {
    const sentences = ALL_DAYS.flatMap(day => splitSentences(day.devotional));

    expect(findDuplicates(sentences)).toEqual([]);
  });
});

describe.each(FAST_PLANS)('plan $id', plan => {
  it('has durationDays days', () => {
    expect(plan.days).toHaveLength(plan.durationDays);
  });

  it('has 3 to 5 benefits', () => {
    expect([3, 4, 5]).toContain(plan.benefits.length);
  });

  it('has at least 60 words in each devotional', () => {
    expect(plan.days.filter(day => countWords(day.devotional) < 60)).toEqual(
      [],
    );
  });

  it('has at most 120 words in each devotional with its prayer', () => {
    expect(
      plan.days.filter(
        day => countWords(`${day.devotional} ${day.prayer}`) > 120,
      ),
    ).toEqual([]);
  });

  it('keeps each reference within one chapter', () => {
    expect(
      getReferences(plan).filter(
        reference => !SINGLE_CHAPTER_PATTERN.test(reference),
      ),
    ).toEqual([]);
  });

  it('references no disputed verse', () => {
    const disputedReferences = getReferences(plan).filter(reference =>
      DISPUTED_VERSES.some(verse => containsVerse(reference, verse)),
    );

    expect(disputedReferences).toEqual([]);
  });

  it('has a rule to drink water', () => {
    expect(plan.rules).toContainEqual(
      expect.stringMatching(/drink(ing)? water|water your drink/i),
    );
  });

  it('has a rule to stop when unwell', () => {
    expect(plan.rules).toContainEqual(
      expect.stringContaining('If you feel unwell, stop'),
    );
  });
});

describe('safety', () => {
  it.each(FAST_PLANS.filter(plan => ['water', 'esther'].includes(plan.type)))(
    'limits the water-only plan $id to 3 days',
    plan => {
      expect(plan.durationDays).toBe(3);
    },
  );

  it('states that esther-3 differs from Esther 4:16 on water', () => {
    expect(getPlan('esther-3').description).toMatch(
      /Unlike .*Esther 4:16, you keep drinking water/,
    );
  });

  it('states that wilderness-40 does not reproduce the fast of Jesus', () => {
    expect(getPlan('wilderness-40').description).toContain(
      'does not reproduce Jesus’ fast',
    );
  });
});

describe('lent calendar', () => {
  it.each([
    [1, 'Ash Wednesday'],
    [35, 'Monday of Holy Week'],
    [38, 'Maundy Thursday'],
    [39, 'Good Friday'],
    [40, 'Holy Saturday'],
  ])('titles day %i %s', (dayNumber, expectedTitle) => {
    expect(getPlan('lent').days[dayNumber - 1]?.title).toBe(expectedTitle);
  });
});

describe('findPlan', () => {
  it('returns the plan with the given id', () => {
    expect(findPlan('daniel-7')?.title).toBe('Daniel Fast');
  });

  it('returns undefined for an unknown id', () => {
    expect(findPlan('unknown')).toBeUndefined();
  });
});

describe('getPlan', () => {
  it('returns the plan with the given id', () => {
    expect(getPlan('first-fast').title).toBe('A First Fast');
  });

  it('throws an error that names an unknown id', () => {
    expect(() => getPlan('unknown' as PlanId)).toThrow('received "unknown"');
  });
});
