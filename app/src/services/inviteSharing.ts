import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share, { Social } from 'react-native-share';
import { smsLink, whatsAppAppLink, whatsAppNumber } from '../utils/chatLinks';
import { onIdentityForgotten } from './identityStorage';
import { openLink } from './openLink';

export interface Letter {
  /** In E.164. */
  phone: string | null;
  text: string;
}

export interface CardFile {
  name: string;
  pngBase64: string;
}

export type Handover =
  /** A messaging app has it, which is no proof of delivery. */
  | 'handedOver'
  /** A browser opened the chat with the text, and saved the card for the host to attach. */
  | 'savedCard'
  /** Only the host can say whether it went anywhere. */
  | 'unknown'
  | 'cancelled'
  | 'noApp';

const mimeType = 'image/png';
const keepCardsMs = 60 * 60_000;
const whatsApps = [
  { packageName: 'com.whatsapp', social: Social.Whatsapp },
  { packageName: 'com.whatsapp.w4b', social: Social.Whatsappbusiness },
] as const;

// react-native-share can lend out files in this cache only, and view-shot may write to Android's external one.
const cardFolder = () => new Directory(Paths.cache, 'invite-cards');

onIdentityForgotten(() => Promise.resolve(cardFolder().exists ? cardFolder().delete() : undefined));

/** A messaging app reads the file some time after the share, so earlier cards stay for a while. */
function writeCard({ name, pngBase64 }: CardFile): string {
  const folder = cardFolder();
  folder.create({ idempotent: true });
  for (const old of folder.list()) {
    if (old instanceof File && (old.lastModified ?? 0) < Date.now() - keepCardsMs) old.delete();
  }
  const file = new File(folder, name);
  file.create({ overwrite: true });
  file.write(pngBase64, { encoding: 'base64' });
  return file.uri;
}

/** On iOS, an image sent straight to WhatsApp loses the number and the text. */
async function whatsAppForCards() {
  if (Platform.OS !== 'android') return undefined;
  for (const { packageName, social } of whatsApps) {
    if ((await Share.isPackageInstalled(packageName)).isInstalled) return social;
  }
}

export async function sendCardWithText({ phone, text }: Letter, card: CardFile): Promise<Handover> {
  // Some apps take the image and drop its text.
  await setStringAsync(text);
  const content = { url: writeCard(card), type: mimeType, message: text };
  const social = await whatsAppForCards();
  const { success } = social
    ? // The native side looks for the key alone, so a missing number must leave it out.
      await Share.shareSingle({ ...content, social, ...(phone && { whatsAppNumber: whatsAppNumber(phone) }) })
    : await Share.open({ ...content, failOnCancel: false });
  if (success) return 'handedOver';
  // Android's chooser passes on the picked app's own result, and most answer "cancelled" even after sending.
  return Platform.OS === 'android' ? 'unknown' : 'cancelled';
}

/** expo-sharing answers alike whether the host picked an app or closed the sheet. */
export async function sendCardAlone(card: CardFile): Promise<Handover> {
  await shareAsync(writeCard(card), { mimeType, UTI: 'public.png' });
  return 'unknown';
}

const openApp = (url: string): Promise<Handover> =>
  openLink(url).then(
    () => 'handedOver',
    () => 'noApp',
  );

export const sendWhatsAppText = ({ phone, text }: Letter): Promise<Handover> => openApp(whatsAppAppLink(phone, text));

export const sendSms = ({ phone, text }: Letter): Promise<Handover> =>
  openApp(smsLink(phone, text, Platform.OS === 'ios'));
