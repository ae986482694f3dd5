import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { describePlace } from '../i18n/scheduleText';

/** What a maps link should look for, ready to stand in one. */
export function pinOrAddress(event: WeddingEvent): { query: string; isPin: boolean } {
  const isPin = event.latitude !== null && event.longitude !== null;
  return { isPin, query: isPin ? `${event.latitude},${event.longitude}` : encodeURIComponent(describePlace(event)) };
}
