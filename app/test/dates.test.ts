import { formatDateRange, formatDay, formatTimeSpan, venueDayAt } from '../src/i18n/dates';

const sangeet = { startsAt: '2027-02-13T19:00:00+05:30', endsAt: '2027-02-14T01:30:00+05:30' };

test('times read as venue time, and an end after midnight is marked', () => {
  expect(formatTimeSpan(sangeet, 'en')).toBe('7:00 pm – 1:30 am (next day)');
  expect(formatTimeSpan(sangeet, 'hi')).toBe('शाम 7 बजे – रात 1:30 बजे (अगले दिन)');
  expect(formatDay(sangeet.endsAt, 'long', 'en')).toBe('Sunday 14 February');
  expect(formatDay(sangeet.endsAt, 'long', 'hi')).toBe('रविवार 14 फ़रवरी');
});

test.each([
  ['2027-02-12', '2027-02-12', '12 February 2027'],
  ['2027-02-12', '2027-02-14', '12–14 February 2027'],
  ['2027-01-30', '2027-02-01', '30 January – 1 February 2027'],
  ['2026-12-31', '2027-01-02', '31 December 2026 – 2 January 2027'],
])('%s to %s', (start, end, written) => {
  expect(formatDateRange(start, end, 'long', 'en')).toBe(written);
});

test("today turns at the venue's midnight", () => {
  expect(venueDayAt(Date.parse('2027-02-13T18:29:59Z'), sangeet.startsAt)).toBe('2027-02-13');
  expect(venueDayAt(Date.parse('2027-02-13T18:30:00Z'), sangeet.startsAt)).toBe('2027-02-14');
});
