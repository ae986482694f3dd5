import { t } from 'i18next';
import type { Language } from '@wedding/contract/choices';
import type { Meals } from '@wedding/contract/schemas/rsvps';
import type { MealChoice, Wedding } from '@wedding/contract/schemas/weddings';
import type { Move, TimeAndPlace } from '../utils/eventNews';
import type { Answer } from '../utils/guestAnswers';
import { formatDay, formatTimeSpan } from './dates';
import { coupleNames, mealName } from './names';

export const dotted = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

export const weddingName = (wedding: Wedding, language: Language): string =>
  wedding.hasOwnTitle ? wedding.title : coupleNames(wedding, language);

/** "Attending · 3 people". */
export const describeAnswer = (answer: Pick<Answer, 'status' | 'headcount'> | null | undefined): string =>
  dotted(
    t(`answers.${answer?.status ?? 'noReply'}`),
    answer?.headcount ? t('common.people', { count: answer.headcount }) : undefined,
  );

/** "2 Vegetarian, 1 Jain", or nothing. */
export const describeMeals = (meals: Meals | undefined, choices: readonly MealChoice[], language: Language): string =>
  choices
    .flatMap((choice) => (meals?.[choice.id] ? `${meals[choice.id]} ${mealName(choice, language)}` : []))
    .join(', ');

export const describePlace = ({ venue, address }: TimeAndPlace): string => [venue, address].filter(Boolean).join(', ');

/** The part of an event that moved, before or after. */
export const describeMoved = (what: Move['what'], event: TimeAndPlace, language: Language): string =>
  dotted(
    what !== 'venue' && `${formatDay(event.startsAt, 'short', language)}, ${formatTimeSpan(event, language)}`,
    what !== 'time' && describePlace(event),
  );
