import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { CardPrinter } from '../components/invites/CardPrinter';
import type { Invitation } from '../utils/invitation';

/**
 * The card as a PNG, made ahead of the tap, and then the upcoming one. Render `printer` anywhere on the screen.
 * An image counts only for the very words that it was made from, so it can't outlive a change of guest or code.
 */
export function useCardImage(invitation: Invitation, upcoming?: Invitation) {
  const [images, setImages] = useState(new Map<string, string | null>());
  const wanted = (upcoming ? [invitation, upcoming] : [invitation]).map((card) => ({
    card,
    words: JSON.stringify(card),
  }));
  const missing = wanted.find(({ words }) => !images.has(words));
  const png = images.get(JSON.stringify(invitation));
  // A screen under another has no size to capture.
  const isFocused = useIsFocused();

  const keep = (words: string, made: string | null) => {
    const stillWanted = [...images].filter(([kept]) => wanted.some((one) => one.words === kept));
    setImages(new Map([...stillWanted, [words, made]]));
  };

  return {
    png: png ?? undefined,
    hasFailed: png === null,
    retry: () => setImages(new Map()),
    printer: isFocused && missing && (
      <CardPrinter key={missing.words} invitation={missing.card} onPrinted={(made) => keep(missing.words, made)} />
    ),
  };
}
