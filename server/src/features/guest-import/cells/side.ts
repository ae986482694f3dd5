import type { Side } from '@wedding/contract/choices';
import { anyOf, plainWords, remembering } from '../text';

export interface Couple {
  partnerA: string;
  partnerB: string;
  partnerAHindi: string;
  partnerBHindi: string;
}

const sideWords: [Side, RegExp][] = [
  [
    'bride',
    anyOf(
      'brides?|bridal|brideside|girls?|la[dr]ki(?:[wv]aa?l[ae]y?)?|dulhan|vadhu|kanya|वधू|वधु|दुल्हन|कन्या|लडकी(?:वाले)?|वधूपक्ष',
    ),
  ],
  [
    'groom',
    anyOf(
      'grooms?|bridegroom|groomside|boys?|la[dr]k[ae](?:[wv]aa?l[ae]y?)?|dulh[ae]|var|वर|दूल्हा|दूल्हे|लडका|लडके(?:वाले)?|वरपक्ष',
    ),
  ],
  ['both', anyOf('both|mutual|common|shared|joint|couple|dono|दोनों|दोनो|साझा')],
];
const initials = new Map<string, Side>([
  ['b', 'bride'],
  ['g', 'groom'],
]);
const groupWord = anyOf('sides?|guests?|list|family|team|paksh|[wv]aa?le|पक्ष|वाले');
const honorific = anyOf('dr|mr|ms|miss|capt|ca|adv|shri|sri|chi|sau|डॉ|श्री|चि|सौ');

export function sideReader(couple: Couple) {
  const namesOf = (...names: string[]) => names.map(plainWords).filter(Boolean);
  const bride = namesOf(couple.partnerA, couple.partnerAHindi);
  const groom = namesOf(couple.partnerB, couple.partnerBHindi);
  const isFirstName = (names: string[], word: string) =>
    names.some((name) => name.split(' ').find((part) => !honorific.test(part)) === word);

  const sideOfWord = (word: string): Side | undefined => {
    const isBride = isFirstName(bride, word);
    if (isBride !== isFirstName(groom, word)) return isBride ? 'bride' : 'groom';
    return sideWords.find(([, pattern]) => pattern.test(word))?.[0];
  };

  /** A side's word or a partner's name, alone or in a phrase such as "Friend of Kabir". */
  function ofCell(cell: string): Side | undefined {
    const words = plainWords(cell);
    if (bride.includes(words) !== groom.includes(words)) return bride.includes(words) ? 'bride' : 'groom';
    const named = new Set(words.split(' ').flatMap((word) => sideOfWord(word) ?? []));
    return named.size > 1 ? 'both' : ([...named][0] ?? initials.get(words));
  }

  /** A sheet's name or a line that heads a section, such as "Bride's side". It must say nothing else. */
  function ofHeading(text: string): Side | undefined {
    const [word, ...others] = plainWords(text)
      .split(' ')
      .filter((part) => !groupWord.test(part));
    return word && others.length === 0 ? sideOfWord(word) : undefined;
  }

  /** A guest may share a partner's first name. */
  const isPartnerName = (text: string) => isFirstName([...bride, ...groom], plainWords(text));

  return { ofCell: remembering(ofCell), ofHeading, isPartnerName };
}

export type SideReader = ReturnType<typeof sideReader>;
