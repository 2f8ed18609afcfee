import {TZDate} from '@date-fns/tz';

const MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const NativeDateTimeFormat = Intl.DateTimeFormat;

beforeAll(() => {
  for (const name of MISSING_IN_HERMES) delete Intl[name];
  require('./intlPolyfills');
});

it("replaces the engine's DateTimeFormat", () => {
  expect(Intl.DateTimeFormat).not.toBe(NativeDateTimeFormat);
});

it.each([
  ['UTC', '2027-01-10T12:00Z', 0],
  ['Europe/London', '2027-01-10T12:00Z', 0],
  ['Asia/Kolkata', '2027-01-10T12:00Z', 330],
  ['Asia/Calcutta', '2027-01-10T12:00Z', 330],
  ['Asia/Kathmandu', '2037-01-10T12:00Z', 345],
  ['America/St_Johns', '2027-01-10T12:00Z', -210],
  ['America/New_York', '2027-03-14T06:59Z', -300],
  ['America/New_York', '2027-03-14T07:00Z', -240],
  ['America/New_York', '2037-11-01T05:59Z', -240],
  ['America/New_York', '2037-11-01T06:00Z', -300],
])(
  'puts %s at %s %d minutes ahead of UTC',
  (timeZone, instant, expectedOffset) => {
    const date = new TZDate(Date.parse(instant), timeZone);

    expect(0 - date.getTimezoneOffset()).toBe(expectedOffset);
  },
);

it('selects English plural categories', () => {
  const rules = new Intl.PluralRules('en');

  expect([0, 1, 2].map(count => rules.select(count))).toEqual([
    'other',
    'one',
    'other',
  ]);
});
