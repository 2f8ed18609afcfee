import {BLOCKED_TEXT_MESSAGE, createPublicNameSchema} from './publicText';

const schema = createPublicNameSchema({min: 2, max: 12});

test('joins the lines and spaces of a name', () => {
  expect(schema.parse(' Mary \n  Ann ')).toBe('Mary Ann');
});

test('drops a bidirectional override', () => {
  expect(schema.parse('\u202EMary')).toBe('Mary');
});

test('keeps the non-joiner of a Persian name', () => {
  expect(schema.parse('علی\u200Cرضا')).toBe('علی\u200Cرضا');
});

test.each(['\u200B\u200B', '\u3164\u3164', '\u200D\u200C\u200E'])(
  'treats the invisible name %j as empty',
  name => {
    expect(schema.safeParse(name).error.issues).toMatchObject([
      {code: 'too_small'},
    ]);
  },
);

test('raises the blocked text issue for profanity', () => {
  expect(schema.safeParse('sh1t').error.issues).toMatchObject([
    {code: 'custom', message: BLOCKED_TEXT_MESSAGE},
  ]);
});

test('raises only too_big for over-limit profanity', () => {
  expect(schema.safeParse('shit '.repeat(5)).error.issues).toMatchObject([
    {code: 'too_big'},
  ]);
});
