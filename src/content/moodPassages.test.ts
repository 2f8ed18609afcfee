import {MOOD_PASSAGES} from './moodPassages';

describe('MOOD_PASSAGES', () => {
  it.each([1, 2, 3, 4, 5] as const)('has 8 passages for mood %i', mood => {
    expect(MOOD_PASSAGES[mood]).toHaveLength(8);
  });

  it('repeats no passage', () => {
    const passages = Object.values(MOOD_PASSAGES).flat();

    expect(new Set(passages).size).toBe(passages.length);
  });
});
