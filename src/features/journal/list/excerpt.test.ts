import {getExcerpt} from './excerpt';

const TEXT = 'One two three\n\nfour five six José eight';

test('joins paragraphs', () => {
  expect(getExcerpt(TEXT)).toBe('One two three four five six José eight');
});

test('starts four words before the match', () => {
  expect(getExcerpt(TEXT, 'JOSE')).toBe('…three four five six José eight');
});

test('starts at the first word when the match is in another field', () => {
  expect(getExcerpt(TEXT, 'title')).toBe(getExcerpt(TEXT));
});
