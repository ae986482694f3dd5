import { cityName, coupleNames } from '@wedding/contract/rules/names';
import escapeHtml from 'escape-html';
import type { WeddingRow } from '../../db/tables/core';

const wording = (locale: string, invited: string, opening: string) => ({
  invited,
  opening,
  dates: new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' }),
});

const wordings = {
  en: wording('en-IN', 'You are invited to the wedding of', 'Opening your invitation…'),
  hi: wording('hi-IN', 'शुभ विवाह में आप सादर आमंत्रित हैं', 'आपका निमंत्रण खुल रहा है…'),
};

/** Fills the app's page with what shows before any script has loaded, and with a messenger's link preview. */
export function invitePage(page: string, wedding: WeddingRow, publicUrl: string): string {
  const language = wedding.cardLanguage;
  const { invited, opening, dates } = wordings[language];
  const couple = coupleNames(wedding, language);
  const days = dates.formatRange(new Date(wedding.startDate), new Date(wedding.endDate));
  const when = [days, cityName(wedding, language)].filter(Boolean).join(' · ');

  const tags = Object.entries({
    type: 'website',
    title: couple,
    description: when,
    url: `${publicUrl}/i/${wedding.slug}`,
    image: `${publicUrl}/link-preview.jpg`,
    'image:width': '1200',
    'image:height': '630',
  }).map(([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}">`);

  const firstPaint = `<div id="first-paint" lang="${language}"><p>${invited}</p><h1>${escapeHtml(couple)}</h1><p>${escapeHtml(when)}</p><small>${opening}</small></div>`;

  // Functions, since a replacement string would give a "$&" in a name a meaning.
  return page.replace('<!--preview-tags-->', () => tags.join('')).replace('<!--first-paint-->', () => firstPaint);
}
