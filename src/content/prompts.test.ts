import {findPrompt, getPromptForDay} from './prompts';

const days = Array.from({length: 366}, (_, index) => index + 1);
const prompts = days.map(day => getPromptForDay(day));
const texts = prompts.map(prompt => prompt.text);

describe('getPromptForDay', () => {
  it('returns the prompt with the requested dayOfYear', () => {
    expect(prompts.map(prompt => prompt.dayOfYear)).toEqual(days);
  });

  it('returns a distinct text for each of 366 days', () => {
    expect(new Set(texts).size).toBe(366);
  });

  it('limits each text to 110 characters', () => {
    expect(texts.filter(text => text.length > 110)).toEqual([]);
  });

  it('uses typographic quotes and apostrophes', () => {
    expect(texts.filter(text => /['"]/.test(text))).toEqual([]);
  });

  it.each([
    [1, 'day-001'],
    [60, 'day-060'],
    [366, 'day-366'],
  ])('gives day %i the id %s', (dayOfYear, expectedId) => {
    expect(getPromptForDay(dayOfYear).id).toBe(expectedId);
  });

  it.each([0, 367])('throws for dayOfYear %i', dayOfYear => {
    expect(() => getPromptForDay(dayOfYear)).toThrow(RangeError);
  });
});

describe('findPrompt', () => {
  it('finds every prompt by its id', () => {
    expect(prompts.map(prompt => findPrompt(prompt.id))).toEqual(prompts);
  });

  it('returns undefined for an unknown id', () => {
    expect(findPrompt('day-367')).toBeUndefined();
  });
});
