import { Platform } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { pinOrAddress } from '../utils/venueQuery';

/** Opens the venue in the phone's maps app: at its pin where the hosts set one, else as a search. */
export function mapsLink(event: WeddingEvent): string {
  const { query, isPin } = pinOrAddress(event);
  // A geo: link holds its label in brackets, which encodeURIComponent leaves as they are.
  const label = encodeURIComponent(event.venue).replace(/\(/g, '%28').replace(/\)/g, '%29');
  if (Platform.OS === 'ios') return `https://maps.apple.com/?${isPin ? `ll=${query}&q=${label}` : `q=${query}`}`;
  return `geo:0,0?q=${isPin ? `${query}(${label})` : query}`;
}
