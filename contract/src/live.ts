/** What each socket message carries. A message only tells the app what to read again. */
export interface LivePayloads {
  'wedding.changed': object;
  'events.changed': object;
  /** To a guest: their own name, party size, note or answers changed. */
  'invite.changed': object;
  /** To hosts. Without ids, any guest may have changed. */
  'guests.changed': { guestIds?: string[] };
  /** To hosts, in place of `guests.changed`: these guests were sent their invite, answered or checked in. */
  'guests.progressed': { guestIds: string[] };
  'announcement.new': { id: string; title: string; body: string; urgent: boolean };
  'announcement.deleted': { id: string };
  'song.status': { id: string; status: string };
  'wish.new': { id: string };
  'lineup.changed': { eventId: string };
  'media.status': { id: string; status: string };
  'circle.status': { circleId: string; status: string };
}

export type LiveType = keyof LivePayloads;
export type LiveMessage = { [Type in LiveType]: { type: Type; data: LivePayloads[Type] } }[LiveType];

/** The server closes a socket with this code when its session may no longer listen. */
export const accessEndedCloseCode = 4403;
