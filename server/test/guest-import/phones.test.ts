import fc from 'fast-check';
import type { CountryCode } from 'libphonenumber-js';
import { expect, test } from 'vitest';
import { readPhones } from '../../src/features/guest-import/cells/phone';
import { readCell } from '../../src/features/guest-import/text';

function read(cell: string, country: CountryCode = 'IN') {
  const { value, problems } = readPhones([{ text: readCell(cell), callingCode: '' }], country);
  return [value ?? null, ...problems.map(({ code }) => code)];
}

const seeded = { seed: 2027, numRuns: 500 };
const mobile = fc
  .integer({ min: 9_800_000_000, max: 9_899_999_999 })
  .filter((number) => number % 1_000_000 !== 0)
  .map(String);
const inDevanagari = (text: string) => text.replace(/\d/g, (digit) => '०१२३४५६७८९'.charAt(Number(digit)));

test('an Indian mobile is read however it is written', () => {
  const written = fc.record({
    digits: mobile,
    prefix: fc.constantFrom('', '0', '91', '+91', '+91 ', '+91-', '0091 ', '(+91) ', '+91 (0) ', "'+91", 'Mob: '),
    gap: fc.constantFrom('', ' ', '-', '.', '\u00a0', '\u2011'),
    dress: fc.constantFrom<(text: string) => string>(
      String,
      inDevanagari,
      (text) => `\u202a${text}\u202c`,
      (text) => ` ${text} (M)`,
      (text) => `="${text}"`,
    ),
  });
  fc.assert(
    fc.property(written, ({ digits, prefix, gap, dress }) => {
      expect(read(dress(prefix + digits.slice(0, 5) + gap + digits.slice(5)))).toEqual([`+91${digits}`]);
    }),
    seeded,
  );
});

test("a spreadsheet's number formats are undone, unless they lost digits", () => {
  fc.assert(
    fc.property(mobile, fc.integer({ min: 1, max: 10 }), (digits, decimals) => {
      const number = Number(`91${digits}`);
      for (const cell of [`${number}.0`, `${digits}.00`, number.toLocaleString('en-IN'), number.toExponential(11)]) {
        expect(read(cell)).toEqual([`+91${digits}`]);
      }
      expect(read(number.toExponential(decimals).toUpperCase())).toEqual([null, 'phone_digits_lost']);
    }),
    seeded,
  );
});

test('of a landline and a mobile the mobile is kept, and of two mobiles the first', () => {
  fc.assert(
    fc.property(
      mobile,
      mobile,
      fc.constantFrom('/', ' / ', ', ', ';', '\n', ' or ', ' ::: ', ' +91'),
      (first, second, between) => {
        fc.pre(first !== second);
        expect(read(first + between + second)).toEqual([`+91${first}`, 'phone_several']);
        expect(read(`01123456789${between}${second}`)).toEqual([`+91${second}`, 'phone_several']);
      },
    ),
    seeded,
  );
});

test('any cell gives a number whose digits it holds, a problem, or nothing for a blank', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'01234567899988 +-/.,E()x'), maxLength: 24, size: 'max' });
  fc.assert(
    fc.property(cell, (text) => {
      const [phone, problem] = read(text);
      if (phone) expect(text.replace(/\D/g, '')).toContain(phone.slice(-6));
      else if (/[1-9]/.test(text)) expect(problem).toMatch(/^phone_/);
    }),
    { ...seeded, numRuns: 3000 },
  );
});

test.each([
  ['0044 7400 123456', 'US', ['+447400123456']],
  ['971501234567', 'IN', ['+971501234567', 'phone_plus_added']],
  ['918123000000', 'IN', [null, 'phone_digits_lost']],
  ['81234567890', 'IN', [null, 'phone_unreadable']],
  ['812345678', 'IN', [null, 'phone_unreadable']],
  ['-137932', 'IN', [null, 'phone_unreadable']],
  ['N/A', 'IN', [null]],
] as const)('%s in %s', (cell, country, reading) => {
  expect(read(cell, country)).toEqual(reading);
});
