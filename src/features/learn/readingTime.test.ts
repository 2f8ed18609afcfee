import {getReadingMinutes} from './readingTime';

test('rounds up to whole minutes at 200 words a minute', () => {
  expect(getReadingMinutes('word '.repeat(401))).toBe(3);
});

test('counts neither Markdown markers nor link targets', () => {
  expect(getReadingMinutes('- [word](/learn/safety)\n'.repeat(200))).toBe(1);
});
