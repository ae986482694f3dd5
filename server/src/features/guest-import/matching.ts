import type { Side } from '@wedding/contract/choices';
import type { GuestRow } from '../../db/tables/core';
import { groupBy } from '../../lib/lists';
import type { Invite } from './invites';
import { nameKey, remembering } from './text';

export type StoredGuest = Pick<GuestRow, 'id' | 'name' | 'phone' | 'side' | 'partySizeMax' | 'codeStatus'>;

/** Read only for the guests whom a file describes. */
export interface StoredPlans {
  /** In the order of the wedding's events. */
  eventIds: string[];
  /** The headcount of each answer, by event. */
  answers: Map<string, number>;
}

interface Likeness {
  id: string;
  name: string;
  phone: string;
  details: string;
}

/** From the surest to the least sure, so that a row cannot take the guest whom a later row fits better. */
const likenesses: ((guest: Likeness) => string)[] = [
  ({ id, name }) => `${id}\n${name}`,
  // An exported row whose name was corrected. With another name and phone it is someone else's row, copied.
  ({ id, phone }) => `${id}\n${phone}`,
  ({ name, phone, details }) => `${name}\n${phone}\n${details}`,
  ({ name, phone }) => `${name}\n${phone}`,
];

/** Pairs rows with the stored guests that they describe, each guest with one row at most. */
export function matchGuests(invites: Invite[], stored: StoredGuest[], defaultSide: Side): Map<Invite, StoredGuest> {
  const keyOf = remembering(nameKey);
  const likeness = (id: string, { name, phone, side, partySizeMax }: Invite | StoredGuest): Likeness => ({
    id,
    name: keyOf(name),
    phone: phone ?? '',
    details: `${side ?? defaultSide} ${partySizeMax ?? 1}`,
  });
  const matches = new Map<Invite, StoredGuest>();
  const openRows = new Set(invites.filter(({ skipped }) => !skipped));
  // Every likeness needs the same id or the same name.
  const mentioned = new Set(invites.flatMap(({ guestId, name }) => [guestId, keyOf(name)]));
  const openGuests = new Set(
    stored.filter(({ id, name }) => mentioned.has(id) || mentioned.has(keyOf(name))).reverse(),
  );
  const pair = (invite: Invite, guest: StoredGuest | undefined) => {
    if (!guest) return;
    matches.set(invite, guest);
    openRows.delete(invite);
    openGuests.delete(guest);
  };

  for (const key of likenesses) {
    if (openRows.size === 0 || openGuests.size === 0) return matches;
    const candidates = groupBy([...openGuests], (guest) => key(likeness(guest.id, guest)));
    for (const invite of openRows) pair(invite, candidates.get(key(likeness(invite.guestId, invite)))?.pop());
  }

  const namesakes = groupBy([...openGuests], ({ name }) => keyOf(name));
  for (const invite of openRows) {
    const guests = namesakes.get(keyOf(invite.name));
    if (guests?.length === 1 && !(invite.phone && guests[0]?.phone)) pair(invite, guests.pop());
  }
  return matches;
}
