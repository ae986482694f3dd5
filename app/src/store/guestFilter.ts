import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { InviteStatus, RsvpStatus, Side } from '@wedding/contract/choices';
import { identityOf, useSession } from './session';

export interface GuestFilter {
  search?: string;
  side?: Side;
  inviteStatus?: InviteStatus | 'revoked';
  /** Only guests invited to this event; `answer` then speaks of this event alone. */
  eventId?: string;
  answer?: RsvpStatus | 'noReply' | 'checkedIn';
}

const useStore = create<{ filter: GuestFilter }>(() => ({ filter: {} }));

const storageKey = () => `${identityOf(useSession.getState())}guest-filter`;

async function restore(): Promise<void> {
  const meanwhile = {};
  useStore.setState({ filter: meanwhile });
  const filter = await AsyncStorage.getItem(storageKey())
    .then((saved) => JSON.parse(saved ?? '{}') as GuestFilter)
    .catch(() => ({}));
  // A filter that was set, or a wedding that was opened, during the read comes first.
  if (useStore.getState().filter === meanwhile) useStore.setState({ filter });
}

void restore();
useSession.subscribe((now, before) => {
  if (identityOf(now) !== identityOf(before)) void restore();
});

/** One filter for each host and wedding. It outlives the app, since "Send next" walks it between trips to WhatsApp. */
export const useGuestFilter = (): GuestFilter => useStore((state) => state.filter);

export function setGuestFilter(filter: GuestFilter): void {
  useStore.setState({ filter });
  // On a full disk the filter still holds until the app closes.
  AsyncStorage.setItem(storageKey(), JSON.stringify(filter)).catch(() => undefined);
}
