import { addText } from '.';
import settingsEn from './locales/en/settings.json';
import settingsHi from './locales/hi/settings.json';
import hostEn from './locales/en/host.json';
import hostHi from './locales/hi/host.json';
import guestsEn from './locales/en/guests.json';
import guestsHi from './locales/hi/guests.json';
import invitesEn from './locales/en/invites.json';
import invitesHi from './locales/hi/invites.json';
import importEn from './locales/en/import.json';
import importHi from './locales/hi/import.json';
import weddingDayEn from './locales/en/weddingDay.json';
import weddingDayHi from './locales/hi/weddingDay.json';
import momentsEn from './locales/en/moments.json';
import momentsHi from './locales/hi/moments.json';

/** The text of the deferred screens. Importing this file adds it. */
export const deferredText = {
  en: [settingsEn, hostEn, guestsEn, invitesEn, importEn, weddingDayEn, momentsEn],
  hi: [settingsHi, hostHi, guestsHi, invitesHi, importHi, weddingDayHi, momentsHi],
};
addText(deferredText);

export type DeferredText = typeof settingsEn &
  typeof hostEn &
  typeof guestsEn &
  typeof invitesEn &
  typeof importEn &
  typeof weddingDayEn &
  typeof momentsEn;
