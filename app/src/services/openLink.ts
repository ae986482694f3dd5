import { Linking } from 'react-native';

/** Opens a web, tel:, sms: or maps link in the app that handles it. Rejects when none does. */
export async function openLink(url: string): Promise<void> {
  await Linking.openURL(url);
}
