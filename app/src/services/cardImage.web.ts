import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const ignored = 'data-html2canvas-ignore';

function everythingBeside(element: Element): Element[] {
  const parent = element.parentElement;
  if (!parent || element === document.body) return [];
  return [...[...parent.children].filter((sibling) => sibling !== element), ...everythingBeside(parent)];
}

export async function captureCard(card: View): Promise<string> {
  // The card is laid out, so each typeface that it needs is on its way.
  await document.fonts.ready;
  // html2canvas starts by copying the whole page, at once, which is slow with a guest list in it.
  const rest = everythingBeside(card as unknown as Element);
  rest.forEach((element) => element.setAttribute(ignored, ''));
  const capture = captureRef(card, { format: 'png', result: 'base64' });
  rest.forEach((element) => element.removeAttribute(ignored));
  return capture;
}
