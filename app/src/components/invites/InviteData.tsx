import type { ReactNode } from 'react';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { Wedding } from '@wedding/contract/schemas/weddings';
import { useGuests } from '../../api/guests';
import { useEvents, useHostedWedding } from '../../api/wedding';
import { Screen } from '../layout/Screen';
import { FailedState, LoadingState } from '../ui/States';

export interface InviteSources {
  wedding: Wedding;
  events: WeddingEvent[];
  guests: Guest[];
}

/** A card needs all three: one made before the events arrive would leave out the guest's functions. */
export function InviteData({ children }: { children: (sources: InviteSources) => ReactNode }) {
  const [wedding, events, guests] = [useHostedWedding(), useEvents(), useGuests()];
  if (wedding.data && events.data && guests.data) {
    return children({ wedding: wedding.data, events: events.data, guests: guests.data });
  }
  const failed = [wedding, events, guests].filter(({ data, error }) => !data && error);
  return (
    <Screen>
      {failed[0] ? (
        <FailedState error={failed[0].error} onRetry={() => failed.map((query) => query.refetch())} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
