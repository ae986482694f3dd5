/** No 0, O, 1 or I, which are easy to confuse on a card. */
export const codeAlphabet = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const inviteCodeLength = 8;

const half = `[${codeAlphabet}]{4}`;
const wholeCode = new RegExp(`^${half}${half}$`);
const codeInLink = new RegExp(`/i/[\\w-]+/?(?:\\?[^\\s#]*)?(?:#|%23)(${half}${half})(?![A-Z0-9])`, 'i');
const afterLabel = (gap: string) =>
  new RegExp(`(?:\\bcode|कोड)${gap}[\\s*_"'“]*(${half}[\\s\\p{Pd}]?${half})(?![A-Z0-9])`, 'iu');
// "Dress code: SPARKLES" has a label and a code's shape too.
const dressCodeLabel = /dress[\s-]*code|ड्रेस\s*कोड/giu;
const labelledCodes = [afterLabel('(?:\\s+(?:is|है))?[\\s*_]*[:：=\\p{Pd}]'), afterLabel('(?:\\s+(?:is|है))?')];

/** Upper case, without spaces, dashes or the invisible marks that messengers add. */
export const tidyCode = (typed: string): string => typed.replace(/[\s\p{Pd}\p{Cf}]/gu, '').toUpperCase();

export const isInviteCode = (code: string): boolean => wholeCode.test(code);

/**
 * The code in typed or pasted text: all of it, else the link's, else the labelled one.
 * A bare word in a message never counts, since SATURDAY has a code's shape.
 */
export function findInviteCode(text: string): string | null {
  // Copied from a message, a code brings its bold marks, quotes or full stop along.
  const whole = tidyCode(text).replace(/[\p{P}`~]/gu, '');
  if (isInviteCode(whole)) return whole;
  const message = text
    .replace(/\p{Cf}/gu, '')
    .replace(dressCodeLabel, '')
    .replace(/\s+/g, ' ');
  const found = [codeInLink, ...labelledCodes].map((pattern) => pattern.exec(message)?.[1]).find(Boolean);
  return found ? tidyCode(found) : null;
}

export const spaceCode = (code: string): string => `${code.slice(0, 4)} ${code.slice(4)}`.trim();
