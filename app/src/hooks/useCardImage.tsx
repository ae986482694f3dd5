import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { CardPrinter } from '../components/invites/CardPrinter';
import type { Invitation } from '../utils/invitation';

/**
 * The card as a PNG, made ahead of the tap. Render `printer` anywhere on the screen.
 * An image counts only for the very words that it was made from, so it can't outlive a change of guest or code.
 */
export function useCardImage(invitation: Invitation) {
  const words = JSON.stringify(invitation);
  const [printed, setPrinted] = useState<{ words: string; png: string | null }>();
  const png = printed?.words === words ? printed.png : undefined;
  // A screen under another has no size to capture.
  const isFocused = useIsFocused();
  return {
    png: png ?? undefined,
    hasFailed: png === null,
    retry: () => setPrinted(undefined),
    printer: isFocused && png === undefined && (
      <CardPrinter key={words} invitation={invitation} onPrinted={(made) => setPrinted({ words, png: made })} />
    ),
  };
}
