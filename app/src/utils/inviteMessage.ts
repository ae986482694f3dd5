import i18next from 'i18next';
import type { Language } from '@wedding/contract/choices';
import { findInviteCode } from '@wedding/contract/rules/invite-code';
import { joinCouple, type Invitation } from './invitation';

export const placeholders = ['name', 'couple', 'dates', 'city', 'functions'] as const;
type Placeholder = (typeof placeholders)[number];

const anyPlaceholder = /\{\s*([^{}\n]*?)\s*\}/g;
const placeholderNamed = (word: string) => placeholders.find((name) => name === word.toLowerCase());

export const standardWording = (lng: Language): string => i18next.t('inviteText.standard', { lng });

export const unknownPlaceholders = (wording: string): string[] =>
  [...wording.matchAll(anyPlaceholder)].flatMap(([whole, word = '']) => (placeholderNamed(word) ? [] : [whole]));

/** The code in the host's wording, if it is the one of a guest, as after pasting an earlier message. */
export function guestCodeIn(wording: string, guests: readonly { inviteCode: string }[]): string | undefined {
  const words = new Set(wording.toUpperCase().match(/[A-Z\d]+/g));
  return guests.find(({ inviteCode }) => words.has(inviteCode))?.inviteCode;
}

function fillIn(wording: string, invitation: Invitation): string {
  const { addressee, couple, dates, city, functions, moreFunctions, language: lng } = invitation;
  const functionLines = functions.map(({ name, when }) => `• ${name}: ${when}`);
  if (moreFunctions > 0) functionLines.push(i18next.t('card.moreFunctions', { more: moreFunctions, lng }));
  const values: Record<Placeholder, string> = {
    name: addressee,
    couple: joinCouple(couple),
    dates,
    city,
    functions: functionLines.join('\n'),
  };
  return wording
    .replace(anyPlaceholder, (whole, word: string) => {
      const name = placeholderNamed(word);
      return name ? values[name] : whole;
    })
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function accessLines({ link, code, replyBy, language: lng }: Invitation): string {
  return [
    link ? i18next.t('inviteText.openLink', { link, lng }) : i18next.t('inviteText.openApp', { lng }),
    i18next.t('inviteText.code', { code, lng }),
    ...(replyBy ? [i18next.t('card.replyBy', { date: replyBy, lng })] : []),
  ].join('\n');
}

/** The link and code are no part of the wording, so no edit can lose them. */
function withAccess(body: string, invitation: Invitation): string {
  const access = accessLines(invitation);
  const message = `${body}\n\n${access}`;
  // Pasted into the code screen, a message gives its first code, which could be the host's "Gate code: PARKWEST".
  return (findInviteCode(message) === invitation.code ? message : `${access}\n\n${body}`).trim();
}

/** A link pasted from an earlier message would sign everyone in as that one guest. */
const withoutInviteLinks = (wording: string) =>
  wording.replace(/\S+/g, (word) => (word.includes('/i/') && findInviteCode(word) ? '' : word));

/** `wording` is the host's own, or empty for the standard one. */
export const inviteMessage = (invitation: Invitation, wording: string): string =>
  withAccess(fillIn(withoutInviteLinks(wording) || standardWording(invitation.language), invitation), invitation);

/** `unanswered` is the invitation narrowed to the functions that still wait for a reply. */
export const reminderMessage = (unanswered: Invitation): string =>
  withAccess(fillIn(i18next.t('inviteText.reminder', { lng: unanswered.language }), unanswered), unanswered);
