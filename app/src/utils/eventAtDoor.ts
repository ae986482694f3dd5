import { hasEnded, isInProgress } from '@wedding/contract/rules/event-windows';
import type { WeddingEvent } from '@wedding/contract/schemas/events';

/** Of events in date order: the latest to have started of those in progress, else the next, else the last. */
export const eventAtDoor = (events: WeddingEvent[], nowMs: number): WeddingEvent | undefined =>
  events.filter((event) => isInProgress(event, nowMs)).at(-1) ??
  events.find((event) => !hasEnded(event, nowMs)) ??
  events.at(-1);
