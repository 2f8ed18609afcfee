import {GROUP_CODE_ALPHABET, groupCodeSchema} from './groupCode';

test('has 32 distinct symbols', () => {
  expect(new Set(GROUP_CODE_ALPHABET).size).toBe(32);
});

test('has no 0, O, 1 or I', () => {
  expect(GROUP_CODE_ALPHABET).not.toMatch(/[0O1I]/);
});

test.each([
  ' abc-def ',
  'ABC DEF',
  'abc–def',
  'ＡＢＣＤＥＦ',
  '\u200EABCDEF\n',
])('reads %j as ABCDEF', input => {
  expect(groupCodeSchema.parse(input)).toBe('ABCDEF');
});

test.each(['ABCDE', 'ABCDEFG', 'ABC/EF'])('refuses %j', input => {
  expect(groupCodeSchema.safeParse(input).success).toBe(false);
});
