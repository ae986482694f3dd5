import i18next from 'i18next';
import type { CardDesign, Language } from '@wedding/contract/choices';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { Wedding } from '@wedding/contract/schemas/weddings';
import { formatClock, formatDateRange, formatDay, venueDay } from '../i18n/dates';
import { cityName, coupleNames, eventName } from '../i18n/names';

export type Invitee = Pick<Guest, 'name' | 'partySizeMax' | 'language' | 'eventIds' | 'inviteCode' | 'inviteUrl'>;

/** All that one guest's card and message say, in their language. */
export interface Invitation {
  design: CardDesign;
  language: Language;
  addressee: string;
  couple: { first: string; joiner: string; second: string };
  dates: string;
  city: string;
  hostLine: string;
  functions: { name: string; when: string }[];
  /** The functions past those that a card has room for. */
  moreFunctions: number;
  replyBy: string | null;
  code: string;
  /** Null while the server's address would be dead on a guest's phone. */
  link: string | null;
}

const mostFunctions = 12;
const namesSeveral = /[&+,]|\b(?:and|family|parivaa?r)\b|परिवार|एवं|\s(?:और|व|तथा)\s/i;

/** A party of two may be a couple or a friend, and "Mr & Mrs Rao" says who is meant already. */
function addresseeOf({ name, partySizeMax }: Invitee, lng: Language): string {
  return partySizeMax > 2 && !namesSeveral.test(name) ? i18next.t('card.withFamily', { name, lng }) : name;
}

/** The parts of `coupleNames`, so that long names can stand on lines of their own. */
function coupleOf(wedding: Wedding, language: Language): Invitation['couple'] {
  const names = coupleNames(wedding, language);
  const [first, second] =
    names === coupleNames(wedding, 'en')
      ? [wedding.partnerA, wedding.partnerB]
      : [wedding.partnerAHindi, wedding.partnerBHindi];
  return { first, joiner: names.slice(first.length, -second.length).trim(), second };
}

export const joinCouple = ({ first, joiner, second }: Invitation['couple']): string => `${first} ${joiner} ${second}`;

export function invitationFor(guest: Invitee, wedding: Wedding, events: readonly WeddingEvent[]): Invitation {
  const language = guest.language ?? wedding.cardLanguage;
  const theirs = events.filter(({ id }) => guest.eventIds.includes(id));
  const listed = theirs.length > mostFunctions ? theirs.slice(0, mostFunctions - 1) : theirs;
  // "Fri 12" is clear only among the dates that the card names.
  const needsMonths = listed
    .map(({ startsAt }) => venueDay(startsAt))
    .some((day) => day < wedding.startDate || day > wedding.endDate);
  return {
    design: wedding.cardDesign,
    language,
    addressee: addresseeOf(guest, language),
    couple: coupleOf(wedding, language),
    dates: formatDateRange(wedding.startDate, wedding.endDate, 'long', language),
    city: cityName(wedding, language),
    hostLine: wedding.cardLine,
    functions: listed.map((event) => ({
      name: eventName(event, language),
      when: `${formatDay(event.startsAt, needsMonths ? 'short' : 'weekday', language)} · ${formatClock(event.startsAt, language)}`,
    })),
    moreFunctions: theirs.length - listed.length,
    replyBy: wedding.replyBy && formatDay(wedding.replyBy, 'date', language),
    code: guest.inviteCode,
    link: wedding.linksReachable ? guest.inviteUrl : null,
  };
}

/** Readable among a host's downloads, and different for each guest. Plain letters, since it becomes a file's address. */
export const cardFileName = ({ id, name }: Pick<Guest, 'id' | 'name'>): string =>
  `${['Invitation', ...(name.match(/[a-z]+/gi) ?? []).slice(0, 3), id.slice(0, 8)].join('-')}.png`;
