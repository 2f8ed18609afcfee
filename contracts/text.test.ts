import {createTextSchema} from './text';

const schema = createTextSchema({min: 2, max: 3});

test('counts an emoji as one code point', () => {
  expect(schema.parse('🙏🙏🙏')).toBe('🙏🙏🙏');
});

test('trims and composes before it counts', () => {
  expect(schema.parse(' Zoe\u0308 ')).toBe('Zoë');
});

test('raises too_big with the maximum', () => {
  expect(schema.safeParse('abcd').error.issues).toMatchObject([
    {code: 'too_big', maximum: 3},
  ]);
});

test('raises too_small with the minimum', () => {
  expect(schema.safeParse(' a ').error.issues).toMatchObject([
    {code: 'too_small', minimum: 2},
  ]);
});
