import { create } from 'zustand';
import type { InviteStatus, RsvpStatus, Side } from '@wedding/contract/choices';

export interface GuestFilter {
  search?: string;
  side?: Side;
  inviteStatus?: InviteStatus | 'revoked';
  /** Only guests invited to this event; `answer` then speaks of this event alone. */
  eventId?: string;
  answer?: RsvpStatus | 'noReply' | 'checkedIn';
}

const useStore = create<{ filter: GuestFilter }>(() => ({ filter: {} }));

export const useGuestFilter = (): GuestFilter => useStore((state) => state.filter);
export const setGuestFilter = (filter: GuestFilter): void => useStore.setState({ filter });
