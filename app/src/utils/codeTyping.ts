import { findInviteCode, inviteCodeLength, tidyCode } from '@wedding/contract/rules/invite-code';

/** What the code field holds after an edit. Null: a message was pasted, and it has no code. */
export function codeAfterEdit(before: string, text: string): string | null {
  const added = text.startsWith(before) ? text.slice(before.length) : text;
  const pasted = findInviteCode(added) ?? findInviteCode(text);
  if (pasted) return pasted;
  if (tidyCode(added).length > inviteCodeLength + 1) return null;
  return tidyCode(text)
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, inviteCodeLength);
}
