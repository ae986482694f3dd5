import type { Guest } from '@wedding/contract/schemas/guests';
import type { TrackedRsvp } from '@wedding/contract/schemas/rsvps';
import type { GuestFilter } from '../src/store/guestFilter';
import { filterGuests } from '../src/utils/filterGuests';
import { lookalikeOf } from '../src/utils/guestSearch';

const answer = (eventId: string, status: TrackedRsvp['status']) => ({ eventId, status }) as TrackedRsvp;

const guest = (name: string, details: Partial<Guest> = {}) =>
  ({
    name,
    side: 'bride',
    phone: null,
    inviteCode: '22222222',
    codeStatus: 'active',
    inviteStatus: 'not_sent',
    eventIds: ['haldi', 'sangeet'],
    rsvps: [],
    checkIns: [],
    ...details,
  }) as Guest;

const guests = [
  guest('Asha Sharma', {
    phone: '+918123456789',
    inviteCode: 'K7PM2XQD',
    inviteStatus: 'replied',
    rsvps: [answer('haldi', 'attending'), answer('sangeet', 'maybe')],
    checkIns: [{ eventId: 'haldi', checkedInAt: '2027-02-12T10:00:00+05:30' }],
  }),
  guest('José D’Souza', {
    side: 'groom',
    phone: '+17325550142',
    inviteStatus: 'replied',
    rsvps: [answer('haldi', 'declined')],
  }),
  guest('फ़रहा चाँद', { side: 'both', eventIds: ['sangeet'] }),
  guest('கமலா', { inviteStatus: 'sent', inviteCode: 'ASHB2345' }),
  guest('Revoked Rao', { codeStatus: 'revoked', inviteStatus: 'replied', rsvps: [answer('haldi', 'attending')] }),
];
const [asha, jose, farha, kamala, revoked] = guests;

test.each([
  ['  sharma   ASHA ', [asha]],
  ['jose dsouza', [jose]],
  ["d'souza", [jose]],
  ['फरहा', [farha]],
  ['चांद', [farha]],
  ['चीद', []],
  ['கம', [kamala]],
  ['81234 56789', [asha]],
  ['081234-56789', [asha]],
  ['+91 81234', [asha]],
  ['0091 8123456789', [asha]],
  ['(732) 555', [jose]],
  ['८१२३४', [asha]],
  ['k7pm 2xqd', [asha]],
  ['2XQD', [asha]],
  ['https://example.com/i/abc#K7PM2XQD', [asha]],
  ['ash', [asha]],
  ['room 5', []],
  [' ', guests],
])('searching for "%s"', (search, expected) => {
  expect(filterGuests(guests, { search })).toEqual(expected);
});

test.each<[GuestFilter, unknown[]]>([
  [{}, guests],
  [{ side: 'both' }, [farha]],
  [{ side: 'groom' }, [jose]],
  [{ inviteStatus: 'replied' }, [asha, jose]],
  [{ inviteStatus: 'revoked' }, [revoked]],
  [{ eventId: 'haldi' }, [asha, jose, kamala, revoked]],
  [{ eventId: 'haldi', answer: 'attending' }, [asha]],
  [{ eventId: 'haldi', answer: 'noReply' }, [kamala]],
  [{ eventId: 'haldi', answer: 'checkedIn' }, [asha]],
  [{ eventId: 'sangeet', answer: 'checkedIn' }, []],
  [{ answer: 'maybe' }, [asha]],
  [{ answer: 'noReply' }, [jose, farha, kamala]],
  [{ answer: 'noReply', side: 'groom', search: 'jos' }, [jose]],
])('filtering by %j', (filter, expected) => {
  expect(filterGuests(guests, filter)).toEqual(expected);
});

test('a lookalike has the whole name or the whole phone', () => {
  expect(lookalikeOf(guests, 'asha  sharma', '')).toBe(asha);
  expect(lookalikeOf(guests, 'Rohit', '081234 56789')).toBe(asha);
  expect(lookalikeOf(guests, 'Asha', '6789')).toBeUndefined();
  expect(lookalikeOf(guests, '', '')).toBeUndefined();
});
