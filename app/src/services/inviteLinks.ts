import { AppState, Linking } from 'react-native';
import { findInviteCode } from '@wedding/contract/rules/invite-code';

/** Reports the code of the link that started the app, and of each one tapped later. */
export async function watchInviteLinks(onCode: (code: string) => void): Promise<void> {
  const followed = new Set<string>();
  function follow(url: string) {
    followed.add(url);
    const code = findInviteCode(url);
    if (code) onCode(code);
  }
  async function followLaunchLink() {
    const url = await Linking.getInitialURL();
    if (url && !followed.has(url)) follow(url);
  }
  Linking.addEventListener('url', ({ url }) => follow(url));
  // Android can close the app's window and keep its code running. A link then opens a new window, with no 'url' event.
  AppState.addEventListener('change', (state) => state === 'active' && void followLaunchLink());
  await followLaunchLink();
}
