import type { WeddingChange } from '@wedding/contract/schemas/weddings';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { addEvent, hostWithWedding, type TestHost } from '../../server/test/support';
import { button } from './phone';
import { recordSharing } from './sharing';
import type { siteForFile } from './site';

type Site = Awaited<ReturnType<typeof siteForFile>>;

/** Makes invite links count as reachable. Nothing is ever requested from it. */
export const publicSite = { env: { PUBLIC_URL: 'http://meera-weds-kabir.example' } };

/** Far enough ahead that replies stay open by the browser's real clock. 12 February is a Friday. */
const year = 2044;

export const functionAt = (day: number, hour: number) => ({
  startsAt: `${year}-02-${day}T${String(hour).padStart(2, '0')}:00:00`,
  endsAt: `${year}-02-${day}T23:59:00`,
});

export async function jaipurWedding({ server }: Site, change: WeddingChange = {}) {
  const host = await hostWithWedding(server, { startDate: `${year}-02-12`, endDate: `${year}-02-14` });
  const spellings = { partnerAHindi: 'मीरा', partnerBHindi: 'कबीर', city: 'Jaipur', cityHindi: 'जयपुर' };
  await host.patch(`/weddings/${host.wedding.id}`, { ...spellings, ...change });
  const mehendi = await addEvent(host, { name: 'Mehendi', nameHindi: 'मेहंदी', ...functionAt(12, 16) });
  const sangeet = await addEvent(host, { name: 'Sangeet', nameHindi: 'संगीत', ...functionAt(13, 19) });
  const pheras = await addEvent(host, { name: 'Pheras', nameHindi: 'फेरे', ...functionAt(14, 23) });
  return { host, mehendi, sangeet, pheras };
}

/** The host's phone on one screen, with sharing recorded. */
export async function openSending(
  site: Site,
  host: TestHost,
  path: string,
  { canShareFiles, ...context }: BrowserContextOptions & { canShareFiles?: boolean } = {},
) {
  const page = await site.hostPhone(host, context);
  const sharing = await recordSharing(page, { canShareFiles });
  await page.goto(`/app/${path}`);
  return { page, sharing };
}

export const sendCard = (page: Page): Promise<void> => button(page, 'Send card on WhatsApp').click();
