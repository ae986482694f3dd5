import i18next from 'i18next';
import { languages } from '@wedding/contract/choices';
import text from './locales/en/host.json';

// The phone needs no zone database: zones are only named here, and the server does the reckoning.

type ListedZone = keyof typeof text.timeZones;
const listedZones = Object.keys(text.timeZones) as ListedZone[];
const isListed = (zone: string): zone is ListedZone => listedZones.some((listed) => listed === zone);

/** "India: Delhi, Mumbai" gives the name "India" and the places "Delhi, Mumbai". */
export function describeTimeZone(zone: string): { name: string; places?: string } {
  const [name = zone, places] = isListed(zone) ? i18next.t(`timeZones.${zone}`).split(': ') : [];
  return { name, places };
}

/** Matches a country, city or zone id in either language. An unlisted id, typed in full, is offered as it stands. */
export function findTimeZones(search: string): string[] {
  const typed = search.trim();
  const found = listedZones.filter((zone) =>
    [zone, ...languages.map((lng) => i18next.t(`timeZones.${zone}`, { lng }))].some((words) =>
      words.toLowerCase().includes(typed.toLowerCase()),
    ),
  );
  return found.length === 0 && /^[a-z]+\/[\w/+-]+$/i.test(typed) ? [typed] : found;
}
