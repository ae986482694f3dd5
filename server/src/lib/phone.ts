import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { LRUCache } from 'lru-cache';
import { Refusal } from './refusal';

/** Each script from Devanagari to Malayalam keeps its digits at code points that end in 6 to F. */
export const withLatinDigits = (text: string): string =>
  text.replace(/(?=\p{Nd})[\u0966-\u0d6f]/gu, (digit) => String((digit.charCodeAt(0) % 16) - 6));

/** The number in E.164, or null if the text is not exactly one valid number. */
export function readPhone(typed: string, defaultCountry: CountryCode = 'IN'): string | null {
  const plain = withLatinDigits(typed)
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^\(\+/, '+(');
  const number = parsePhoneNumberFromString(plain, { defaultCountry, extract: false });
  return number?.isValid() ? number.number : null;
}

export function requirePhone(typed: string, field = 'phone'): string {
  const phone = readPhone(typed);
  if (!phone) throw new Refusal('phone_invalid', { field });
  return phone;
}

/** For a form field that may be left empty. */
export const phoneOrNone = (typed: string | null | undefined, field = 'phone'): string | null =>
  typed ? requirePhone(typed, field) : null;

// Parsing a thousand numbers would take longer than the rest of a guest list.
const spaced = new LRUCache<string, string>({
  max: 50_000,
  memoMethod: (phone) => parsePhoneNumberFromString(phone)?.formatInternational() ?? phone,
});

export const spacePhone = (phone: string): string => spaced.memo(phone);
