import { findInviteCode } from '@wedding/contract/rules/invite-code';
import { resetAddress } from './address';

export function watchInviteLinks(onCode: (code: string) => void): Promise<void> {
  const follow = () => {
    if (!location.pathname.startsWith('/i/')) return;
    const code = findInviteCode(location.href);
    // Before anything else, so that the code stays out of the history and of screenshots.
    resetAddress();
    if (code) onCode(code);
  };
  addEventListener('hashchange', follow);
  follow();
  return Promise.resolve();
}
