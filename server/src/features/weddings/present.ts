import type { Language } from '@wedding/contract/choices';
import { coupleNames } from '@wedding/contract/rules/names';
import type { MealChoice, Wedding } from '@wedding/contract/schemas/weddings';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import type { WeddingRow } from '../../db/tables/core';
import { timeZoneLabel, toVenueTime } from '../../lib/venue-time';
import { isLoopback } from '../../settings';

export const titleOf = (wedding: WeddingRow, language: Language): string =>
  wedding.ownTitle || coupleNames(wedding, language);

// A guest list asks once for each answer.
const mealChoices = new LRUCache<string, MealChoice[]>({
  max: 500,
  memoMethod: (text) => JSON.parse(text) as MealChoice[],
});

export type Menu = Pick<WeddingRow, 'mealChoices'>;

export const mealChoicesOf = (wedding: Menu): MealChoice[] => mealChoices.memo(wedding.mealChoices);

/** The same for hosts and guests: its only phone is the contact that the hosts chose to publish. */
export function toWedding({ publicUrl }: Context, row: WeddingRow): Wedding {
  const { slug, revision, ownTitle, ...shown } = row;
  return {
    ...shown,
    title: titleOf(row, 'en'),
    hasOwnTitle: ownTitle !== '',
    timeZoneLabel: timeZoneLabel(row.timeZone, row.startDate),
    moderationOn: row.moderationOn === 1,
    mealChoices: mealChoicesOf(row),
    linksReachable: !isLoopback(new URL(publicUrl).hostname),
    createdAt: toVenueTime(row.createdAt, row.timeZone),
  };
}
