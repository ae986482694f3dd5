import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** The view as a PNG in base64, at the screen's own density. */
export async function captureCard(card: View): Promise<string> {
  // Layout is reported a frame before the native views have it.
  await new Promise(requestAnimationFrame);
  return captureRef(card, { format: 'png', result: 'base64' });
}
