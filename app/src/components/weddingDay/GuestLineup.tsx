import type { WeddingEvent } from '@wedding/contract/schemas/events';

export function GuestLineup(_props: { event: WeddingEvent }) {
  return null;
}
