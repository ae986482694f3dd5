import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/max';
import { readPhone } from '../../../lib/phone';
import { rowProblem, type Reading } from '../problems';
import { isBlank } from '../text';

const longestCell = 200;
const scientific = /^\+?(\d)[.,]?(\d*)e\+?(\d+)$/i;
// What 9.18123E+11 becomes once the cell is formatted as a number again.
const rounded = /^\d{6}0{6}$/;
const groupedByCommas = /^\d{1,3}(?:,\d{2,3})*,\d{3}$/;
const betweenNumbers = /[/,;|&:\\]|\p{L}[\p{L}\p{M}]*\.?|(?<=\d[\s)]*)(?=\(?\+)/u;

export const looksLikePhone = (cell: string): boolean =>
  cell.length < longestCell &&
  /\p{Nd}{8}|\dE\+\d/iu.test(cell.replace(/[\s().-]/g, '')) &&
  !/^\d{4}-\d\d-\d\d/.test(cell);

const lineType = (phone: string) => parsePhoneNumberFromString(phone)?.getType();
const isMobile = (phone: string) => lineType(phone) === 'MOBILE';
const dialled = (text: string) => text.replace(/[^\p{Nd}+]/gu, '');

/** Undoes a spreadsheet's number formats. Null when digits are gone for good. */
function unformat(cell: string): string | null {
  const text = cell.normalize('NFKC').replace(/^'/, '');
  const [, first, rest, exponent] = scientific.exec(text) ?? [];
  if (first) return rest?.length === Number(exponent) ? first + rest : null;
  const whole = text.replace(/^(\+?[\d,]{7,})[.,]0{1,2}$/, '$1');
  const digits = groupedByCommas.test(whole) ? whole.replaceAll(',', '') : whole;
  return rounded.test(digits) ? null : digits;
}

function numbersIn(text: string, read: (digits: string) => string | null): string[] {
  return text.split(betweenNumbers).flatMap((part) => {
    const whole = dialled(part) ? read(dialled(part)) : undefined;
    if (whole) return whole;
    const spaced = part.trim().split(' ').map(dialled);
    const arePhones = spaced.length > 1 && spaced.every((digits) => digits.length >= 10);
    return arePhones ? spaced.flatMap((digits) => read(digits) ?? []) : [];
  });
}

/** A spreadsheet drops the + of a number. Only a whole foreign mobile number is taken for one that lost it. */
function withPlusRestored(text: string, country: CountryCode): string | undefined {
  const phone = /^(?:\d{12,13}|1\d{10})$/.test(text) ? readPhone(`+${text}`, country) : undefined;
  return phone && lineType(phone)?.endsWith('MOBILE') ? phone : undefined;
}

/** 00 leads out of most countries, and is written in lists from the others too. */
function international(digits: string, callingCode: string): string {
  const withPlus = digits.replace(/^00/, '+');
  return callingCode && !withPlus.startsWith('+') ? `+${callingCode}${digits}` : withPlus;
}

function readPhoneCell(cell: string, country: CountryCode, callingCode: string): Reading<string> {
  const text = unformat(cell.slice(0, longestCell));
  if (text === null) return { problems: [rowProblem('phone_digits_lost', cell)] };
  const found = numbersIn(text, (digits) => readPhone(international(digits, callingCode), country));
  if (new Set(found).size > 1)
    return { value: found.find(isMobile) ?? found[0], problems: [rowProblem('phone_several', cell)] };
  if (found[0]) return { value: found[0], problems: [] };
  const foreign = withPlusRestored(text, country);
  return { value: foreign, problems: [rowProblem(foreign ? 'phone_plus_added' : 'phone_unreadable', cell)] };
}

/** One phone in E.164 from any number of cells: a mobile, or else the first. */
export function readPhones(cells: { text: string; callingCode: string }[], country: CountryCode): Reading<string> {
  const readings = cells
    .filter(({ text }) => !isBlank(text) && text !== '0')
    .map(({ text, callingCode }) => readPhoneCell(text, country, callingCode));
  const readable = readings.filter(({ value }) => value);
  const kept =
    readable.length > 1 ? (readable.find(({ value }) => value && isMobile(value)) ?? readable[0]) : readable[0];
  const unreadable = readings.filter(({ value }) => !value).flatMap(({ problems }) => problems);
  return { value: kept?.value, problems: [...(kept?.problems ?? []), ...unreadable] };
}
