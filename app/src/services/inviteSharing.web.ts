import { setStringAsync } from 'expo-clipboard';
import { smsLink, whatsAppWebLink } from '../utils/chatLinks';
import { saveFile } from './files';
import type { CardFile, Handover, Letter } from './inviteSharing';
import { openLink } from './openLink';

// A browser shares or opens a window only during the tap, so nothing here waits before it does.

const mimeType = 'image/png';
const bytesOf = ({ pngBase64 }: CardFile) => Uint8Array.from(atob(pngBase64), (byte) => byte.charCodeAt(0)).buffer;
const download = (card: CardFile) => saveFile({ name: card.name, mimeType, bytes: bytesOf(card) });

/** Undefined in a browser that can't share files. */
function offerToShare(card: CardFile, text?: string): Promise<Handover> | undefined {
  const content = { files: [new File([bytesOf(card)], card.name, { type: mimeType })], text };
  if (!('canShare' in navigator && navigator.canShare(content))) return undefined;
  return navigator.share(content).then(
    () => 'handedOver',
    (error: Error) => (error.name === 'AbortError' ? 'cancelled' : Promise.reject(error)),
  );
}

export async function sendWhatsAppText({ phone, text }: Letter): Promise<Handover> {
  await openLink(whatsAppWebLink(phone, text));
  return 'handedOver';
}

export function sendCardWithText(letter: Letter, card: CardFile): Promise<Handover> {
  // Some apps take the image and drop its text.
  void setStringAsync(letter.text);
  const sharing = offerToShare(card, letter.text);
  if (sharing) return sharing;
  void download(card);
  return sendWhatsAppText(letter).then(() => 'savedCard');
}

export const sendCardAlone = (card: CardFile): Promise<Handover> =>
  offerToShare(card) ?? download(card).then(() => 'unknown');

/** A computer may have nothing that sends an SMS, and a page can't tell. */
export async function sendSms({ phone, text }: Letter): Promise<Handover> {
  await openLink(smsLink(phone, text, /iPhone|iPad|Macintosh/.test(navigator.userAgent)));
  return 'unknown';
}
