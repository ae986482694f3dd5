import '../src/i18n/deferredText';
import { findTimeZones } from '../src/i18n/timeZones';

test('every listed zone is one that Node, and so the server, knows', () => {
  const zones = findTimeZones('');
  expect(zones[0]).toBe('Asia/Kolkata');
  for (const timeZone of zones) expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
});

test.each([
  [' UDAIPUR ', ['Asia/Kolkata']],
  ['दुबई', ['Asia/Dubai']],
  ['america/los_angeles', ['America/Los_Angeles']],
  ['Europe/Tallinn', ['Europe/Tallinn']],
  ['Atlantis', []],
])('a search for %j finds %j', (search, zones) => {
  expect(findTimeZones(search)).toEqual(zones);
});
