import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { pinOrAddress } from '../utils/venueQuery';

export const mapsLink = (event: WeddingEvent): string =>
  `https://www.google.com/maps/search/?api=1&query=${pinOrAddress(event).query}`;
