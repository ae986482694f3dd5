import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { EventRow } from '../../db/tables/core';
import { toVenueTime } from '../../lib/venue-time';

export function toEvent({ editCount, updatedAt, ...row }: EventRow, timeZone: string): WeddingEvent {
  return {
    ...row,
    startsAt: toVenueTime(row.startsAt, timeZone),
    endsAt: toVenueTime(row.endsAt, timeZone),
    mealsOn: row.mealsOn === 1,
  };
}
