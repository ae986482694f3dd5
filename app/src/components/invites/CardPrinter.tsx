import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { captureCard } from '../../services/cardImage';
import type { Invitation } from '../../utils/invitation';
import { InviteCard } from './InviteCard';

const imageWidth = 1080;

interface Props {
  invitation: Invitation;
  /** The PNG in base64, or null if it couldn't be made. */
  onPrinted: (png: string | null) => void;
}

/** Draws the card out of sight with a pixel for each of the image's, and captures it once. */
export function CardPrinter({ invitation, onPrinted }: Props) {
  const width = Math.ceil(imageWidth / useWindowDimensions().scale);
  const card = useRef<View>(null);
  const [isLaidOut, setLaidOut] = useState(false);
  const report = useEffectEvent(onPrinted);

  useEffect(() => {
    if (!isLaidOut || !card.current) return;
    let isWanted = true;
    void captureCard(card.current)
      .catch(() => null)
      .then((png) => isWanted && report(png));
    return () => void (isWanted = false);
  }, [isLaidOut]);

  return (
    <View aria-hidden style={{ position: 'absolute', top: 0, left: -10_000, width }}>
      <View ref={card} collapsable={false} onLayout={() => setLaidOut(true)}>
        <InviteCard invitation={invitation} width={width} />
      </View>
    </View>
  );
}
