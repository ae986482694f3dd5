import { t } from 'i18next';
import type { Language } from '@wedding/contract/choices';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { MealChoice } from '@wedding/contract/schemas/weddings';
import { eventName } from '../../i18n/names';
import { describeAnswer, describeMeals } from '../../i18n/scheduleText';
import type { GuestFilter } from '../../store/guestFilter';
import { rsvpFor } from '../../utils/filterGuests';

export const statusLabel = (status: NonNullable<GuestFilter['inviteStatus']>): string =>
  status === 'revoked' ? t('guestList.revoked') : t(`inviteStatuses.${status}`);

export const answerLabel = (answer: NonNullable<GuestFilter['answer']>): string =>
  answer === 'checkedIn' ? t('guestList.checkedIn') : t(`answers.${answer}`);

/** "Bride's side · up to 3". */
export const partyLine = ({ side, partySizeMax }: Guest): string =>
  `${t(`sides.${side}`)} · ${t('guestList.upTo', { count: partySizeMax })}`;

export const answerLine = (guest: Guest, eventId: string): string => describeAnswer(rsvpFor(guest, eventId));

/** Names the events only where their meals differ. */
export function mealsSummary(
  guest: Guest,
  events: readonly WeddingEvent[],
  choices: readonly MealChoice[],
  language: Language,
): string {
  const served = events
    .filter(({ mealsOn }) => mealsOn)
    .map((event) => ({ event, line: describeMeals(rsvpFor(guest, event.id)?.meals, choices, language) }))
    .filter(({ line }) => line);
  return served.every(({ line }) => line === served[0]?.line)
    ? (served[0]?.line ?? '')
    : served.map(({ event, line }) => `${eventName(event, language)}: ${line}`).join(' · ');
}

export interface FilterPart {
  key: Exclude<keyof GuestFilter, 'search'>;
  label: string;
}

/** The filter's choices in words, its search apart. */
export function filterParts(filter: GuestFilter, events: readonly WeddingEvent[], language: Language): FilterPart[] {
  const { side, inviteStatus, eventId, answer } = filter;
  const event = events.find(({ id }) => id === eventId);
  const parts: (FilterPart | '' | undefined)[] = [
    side && { key: 'side', label: t(`sides.${side}`) },
    inviteStatus && { key: 'inviteStatus', label: statusLabel(inviteStatus) },
    eventId && { key: 'eventId', label: event ? eventName(event, language) : t('guestFilter.deletedEvent') },
    answer && { key: 'answer', label: answerLabel(answer) },
  ];
  return parts.filter((part) => typeof part === 'object');
}
