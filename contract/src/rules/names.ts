import type { Language } from '../choices';
import type { WeddingEvent } from '../schemas/events';
import type { Wedding } from '../schemas/weddings';

/** The host's Hindi spelling, where there is one and Hindi is wanted. */
const spelled = (name: string, hindi: string, language: Language) => (language === 'hi' && hindi) || name;

type Couple = Pick<Wedding, 'partnerA' | 'partnerB' | 'partnerAHindi' | 'partnerBHindi'>;

/** "Meera & Kabir", or "मीरा संग कबीर" when both names have a Hindi spelling. */
export const coupleNames = ({ partnerA, partnerB, partnerAHindi, partnerBHindi }: Couple, language: Language): string =>
  spelled(
    `${partnerA} & ${partnerB}`,
    partnerAHindi && partnerBHindi && `${partnerAHindi} संग ${partnerBHindi}`,
    language,
  );

export const cityName = ({ city, cityHindi }: Pick<Wedding, 'city' | 'cityHindi'>, language: Language): string =>
  spelled(city, cityHindi, language);

export const eventName = ({ name, nameHindi }: Pick<WeddingEvent, 'name' | 'nameHindi'>, language: Language): string =>
  spelled(name, nameHindi, language);
