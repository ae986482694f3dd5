import { useDeferredValue, useMemo } from 'react';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { GuestFilter } from '../store/guestFilter';
import { filterGuests } from '../utils/filterGuests';

/** The rows follow a moment behind the filter, so that typing never waits for them. */
export function useShownGuests(guests: readonly Guest[] | undefined, filter: GuestFilter): Guest[] {
  const settled = useDeferredValue(filter);
  return useMemo(() => filterGuests(guests ?? [], settled), [guests, settled]);
}
