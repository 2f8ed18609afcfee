import {formatLocalTime, formatTimestamp} from './format';

it.each([
  ['time', '9:00\u00a0PM'],
  ['weekdayTime', 'Sun, 9:00\u00a0PM'],
  ['monthDayTime', 'Jan\u00a010, 9:00\u00a0PM'],
  ['monthDayYearTime', 'Jan\u00a010, 2027, 9:00\u00a0PM'],
  ['longDateTime', 'Sunday, January\u00a010, 9:00\u00a0PM'],
])(
  'joins the parts of the %s style with no-break spaces',
  (style, expectedText) => {
    const timestamp = Date.parse('2027-01-11T02:00Z');

    expect(formatTimestamp(timestamp, style, 'America/New_York')).toBe(
      expectedText,
    );
  },
);

it('formats a local time after midnight as 12 AM', () => {
  expect(formatLocalTime('00:05')).toBe('12:05\u00a0AM');
});
