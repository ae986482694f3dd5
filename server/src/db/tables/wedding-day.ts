import type { EpochMs, Flag } from '../columns';

export interface WeddingDayTables {
  checkIns: { guestId: string; eventId: string; checkedInAt: EpochMs; byUserId: string | null };
  announcements: {
    id: string;
    weddingId: string;
    title: string;
    body: string;
    urgent: Flag;
    sentAt: EpochMs;
    byUserId: string | null;
  };
  songRequests: {
    id: string;
    weddingId: string;
    guestId: string;
    title: string;
    artist: string;
    dedication: string;
    status: 'open' | 'played' | 'rejected';
    createdAt: EpochMs;
  };
  wishes: { id: string; weddingId: string; guestId: string; text: string; photoKey: string | null; createdAt: EpochMs };
  lineupItems: {
    id: string;
    eventId: string;
    title: string;
    performers: string;
    song: string;
    durationMin: number;
    position: number;
  };
  /** `ownerId` is a guest's or a user's id. The row goes with the session that registered it. */
  deviceTokens: {
    weddingId: string;
    pushChannelId: string;
    ownerId: string;
    sessionId: string;
    platform: 'ios' | 'android';
  };
}
