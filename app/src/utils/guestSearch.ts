import { findInviteCode, tidyCode } from '@wedding/contract/rules/invite-code';
import type { Guest } from '@wedding/contract/schemas/guests';

// Accents, the nukta, and invisible joiners. Indic vowel signs are marks too, but they tell names apart.
const optionalMarks = /[\u0300-\u036f]|\u093c|\p{Cf}/gu;
// Each Indic script keeps its digits at the same place in its block.
const indicDigits = /(?=\p{Nd})[\u0966-\u0d6f]/gu;
const phoneLike = /^[\d\s+().\p{Pd}]+$/u;
/** Fewer characters would match codes by chance while a name is being typed. */
const shortestCodePart = 4;
const shortestPhone = 8;

const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(optionalMarks, '')
    .replace(/\u0901/g, '\u0902')
    .replace(indicDigits, (digit) => String((digit.charCodeAt(0) % 16) - 6))
    .toLowerCase();

const wordsOf = (folded: string): string =>
  folded
    .replace(/['’]/g, '')
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim();

const digitsOf = (folded: string): string => folded.replace(/\D/g, '').replace(/^0+(?=\d{3})/, '');

const nameKeys = new WeakMap<Guest, string>();

/** The name without case, accents or punctuation, for searching and sorting. */
export function nameKey(guest: Guest): string {
  let key = nameKeys.get(guest);
  if (key === undefined) nameKeys.set(guest, (key = wordsOf(fold(guest.name))));
  return key;
}

/** Finds words of a name in any order, a phone however it is spaced or prefixed, or an invite code. */
export function searchTest(search: string): (guest: Guest) => boolean {
  const folded = fold(search);
  const words = wordsOf(folded).split(' ');
  const digits = phoneLike.test(folded) && digitsOf(folded);
  const code = findInviteCode(search) ?? tidyCode(search);
  return (guest) =>
    words.every((word) => nameKey(guest).includes(word)) ||
    Boolean(digits && guest.phone?.includes(digits)) ||
    (code.length >= shortestCodePart && guest.inviteCode.includes(code));
}

/** A guest who already has this name or this phone. */
export function lookalikeOf(guests: readonly Guest[], name: string, phone: string): Guest | undefined {
  const [key, digits] = [wordsOf(fold(name)), digitsOf(fold(phone))];
  return guests.find(
    (guest) => (key && nameKey(guest) === key) || (digits.length >= shortestPhone && guest.phone?.endsWith(digits)),
  );
}
