import commonEn from './locales/en/common.json';
import commonHi from './locales/hi/common.json';
import entryEn from './locales/en/entry.json';
import entryHi from './locales/hi/entry.json';
import scheduleEn from './locales/en/schedule.json';
import scheduleHi from './locales/hi/schedule.json';
import updatesEn from './locales/en/updates.json';
import updatesHi from './locales/hi/updates.json';

/** The text of the screens in the first download. */
export const firstText = {
  en: [commonEn, entryEn, scheduleEn, updatesEn],
  hi: [commonHi, entryHi, scheduleHi, updatesHi],
};

export type FirstText = typeof commonEn & typeof entryEn & typeof scheduleEn & typeof updatesEn;
