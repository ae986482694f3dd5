import type { Audience, CardDesign, EventType, HostRole, Language, RsvpStatus, Side } from '@wedding/contract/choices';
import type { Generated, Selectable } from 'kysely';
import type { EpochMs, Flag } from '../columns';

export interface CoreTables {
  migrations: { name: string };
  secrets: { name: string; value: string };
  jobTurns: { name: string; dueAt: EpochMs };
  /** Recent tries at something limited. `key` is a digest and `times` a JSON list. */
  throttles: { key: string; times: string; lockedUntil: EpochMs; expiresAt: EpochMs };
  /** Holds the id of what a request created, never its content. */
  idempotencyKeys: { key: string; resultId: string; createdAt: EpochMs };
  /** A host's account. */
  users: { id: string; phone: string; createdAt: EpochMs };
  oneTimeCodes: { phoneKey: string; codeHash: string; triesLeft: number; sentAt: EpochMs };
  /** `id` is the token's digest. A guest's session outlives the guest, so that it can answer `invite_revoked`. */
  sessions: {
    id: string;
    userId: string | null;
    guestId: string | null;
    inviteCode: string | null;
    createdAt: EpochMs;
  };
  weddings: {
    id: string;
    slug: string;
    /** Replaced on every change to the wedding or its events: see features/weddings/snapshot.ts. */
    revision: string;
    /** Empty: made from the couple's names. */
    ownTitle: string;
    partnerA: string;
    partnerB: string;
    partnerAHindi: Generated<string>;
    partnerBHindi: Generated<string>;
    startDate: string;
    endDate: string;
    timeZone: string;
    moderationOn: Flag;
    city: Generated<string>;
    cityHindi: Generated<string>;
    replyBy: string | null;
    contactName: Generated<string>;
    contactPhone: string | null;
    cardDesign: Generated<CardDesign>;
    cardLanguage: Generated<Language>;
    cardLine: Generated<string>;
    inviteMessage: Generated<string>;
    /** JSON. */
    mealChoices: string;
    createdBy: string;
    createdAt: EpochMs;
  };
  hostMembers: { weddingId: string; userId: string; role: HostRole; createdAt: EpochMs };
  events: {
    id: string;
    weddingId: string;
    name: string;
    nameHindi: Generated<string>;
    type: EventType;
    startsAt: EpochMs;
    endsAt: EpochMs;
    venue: string;
    address: Generated<string>;
    latitude: number | null;
    longitude: number | null;
    dressCode: Generated<string>;
    notes: Generated<string>;
    audience: Audience;
    mealsOn: Flag;
    sortOrder: number;
    /** The calendar's SEQUENCE. */
    editCount: Generated<number>;
    updatedAt: EpochMs;
  };
  /** Every code ever issued, so that an old one is never reused and stays "no longer active". */
  issuedCodes: { code: string };
  guests: {
    id: string;
    weddingId: string;
    /** The order in which guests were added. */
    position: number;
    name: string;
    phone: string | null;
    side: Side;
    partySizeMax: number;
    language: Language | null;
    note: Generated<string>;
    inviteCode: string;
    codeStatus: Generated<'active' | 'revoked'>;
    /** Set from regenerating until the guest is heard from again. Earlier answers then don't mean "replied". */
    codeRenewed: Generated<Flag>;
    qrToken: string;
    invitedAt: EpochMs | null;
    remindedAt: EpochMs | null;
    lastSeenAt: EpochMs | null;
    /** Such a guest has no access and is in no list, count or export. */
    deletedAt: EpochMs | null;
  };
  /** Overrides the event's audience for one guest. */
  invitationExceptions: { guestId: string; eventId: string; invited: Flag };
  rsvps: {
    guestId: string;
    eventId: string;
    status: RsvpStatus;
    headcount: number;
    /** JSON. */
    meals: string;
    updatedAt: EpochMs;
    /** The user id of the host who recorded it. It stays when that account is deleted. */
    recordedBy: string | null;
    /** The session and `sequence` of the tap that wrote it. */
    tapSession: string | null;
    tapSequence: number | null;
  };
}

export type WeddingRow = Selectable<CoreTables['weddings']>;
export type EventRow = Selectable<CoreTables['events']>;
export type GuestRow = Selectable<CoreTables['guests']>;
export type RsvpRow = Selectable<CoreTables['rsvps']>;
