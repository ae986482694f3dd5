import { Linking } from 'react-native';
import { findInviteCode } from '@wedding/contract/rules/invite-code';

/** Reports the code of the link that started the app, and of each one tapped later. */
export async function watchInviteLinks(onCode: (code: string) => void): Promise<void> {
  const follow = (url: string | null) => {
    const code = url && findInviteCode(url);
    if (code) onCode(code);
  };
  Linking.addEventListener('url', ({ url }) => follow(url));
  follow(await Linking.getInitialURL());
}
