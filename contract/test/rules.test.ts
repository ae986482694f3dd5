import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { codeAlphabet, findInviteCode, isInviteCode, spaceCode } from '../src/rules/invite-code';
import { headcountProblem, isRsvpOpen, mealsThatFit } from '../src/rules/rsvp';

describe('an invite code', () => {
  test.each([
    'k7pm2xqd',
    ' K7PM – 2XQD\n',
    '\u200eK7PM2XQD\u200f',
    'See you SATURDAY: https://wedding.example/i/abc123#K7PM2XQD.',
    'Your code: ZZZZZZZZ, or open https://wedding.example/i/abc123?from=chat#k7pm2xqd',
    'Dress code: SPARKLES\nYour invite code: *K7PM 2XQD*',
    'Your code is K7PM2XQD',
    '*K7PM 2XQD*',
    '“K7PM2XQD”.',
    'https://wedding.example/i/abc123%23K7PM2XQD',
    'आपका कोड: K7PM2XQD',
  ])('is found in %j', (text) => {
    expect(findInviteCode(text)).toBe('K7PM2XQD');
  });

  test.each(['', 'K7PM2XQ', 'K7PM2XQDD', 'K0PM1XQD', 'See you on SATURDAY', 'Dress code: SPARKLES', 'code: K7PM2XQDX'])(
    'is not found in %j',
    (text) => expect(findInviteCode(text)).toBeNull(),
  );

  test('reads back from the way that it is printed', () => {
    const anyCode = fc.string({ unit: fc.constantFrom(...codeAlphabet), minLength: 8, maxLength: 8 });
    fc.assert(
      fc.property(anyCode, (code) => {
        expect(isInviteCode(code)).toBe(true);
        expect(findInviteCode(`Join us! Invite code: ${spaceCode(code).toLowerCase()}`)).toBe(code);
      }),
      { seed: 1 },
    );
  });
});

describe('an answer', () => {
  test.each([
    ['attending', 0, 'headcount_required'],
    ['attending', 1, null],
    ['maybe', 3, null],
    ['maybe', 4, 'headcount_exceeded'],
    ['declined', 4, null],
  ] as const)('of %s for %i in a party of 3 has the problem %s', (status, headcount, problem) => {
    expect(headcountProblem(status, headcount, 3)).toBe(problem);
  });

  test('is open until the very start', () => {
    expect([isRsvpOpen(1000, 999), isRsvpOpen(1000, 1000)]).toEqual([true, false]);
  });

  test('keeps its meals only while they fit', () => {
    const meals = { jain: 1, vegetarian: 1 };
    expect([mealsThatFit(meals, 2), mealsThatFit(meals, 1)]).toEqual([meals, {}]);
  });
});
