import {extractLinkCode} from './codeInput';

test.each([
  ['horeb://join/ABC234', 'ABC234'],
  ['horeb:///join/abc234?source=chat', 'abc234'],
  ['Join us!\n\nOpen horeb://join/ABC234.', 'ABC234'],
  ['abc-234', 'abc-234'],
])('extractLinkCode(%j) returns %j', (text, expected) => {
  expect(extractLinkCode(text)).toBe(expected);
});
