import { createContext, use } from 'react';
import { Text, type TextStyle } from 'react-native';
import { fontNames } from '../../theme/tokens';
import { hasDevanagari } from '../../utils/script';

/** Points to one unit of the card's grid. */
export const CardScale = createContext(1);

/** Card units as whole points, so that a capture has no half-covered edge. */
export function useCardUnits(): (units: number) => number {
  const scale = use(CardScale);
  return (units) => Math.round(units * scale);
}

const typefaces = {
  serif: [fontNames.serif, fontNames.serifHindi],
  display: [fontNames.couple, fontNames.coupleHindi],
} as const;

interface Props {
  children: string;
  size: number;
  color: string;
  face?: keyof typeof typefaces;
  style?: TextStyle;
}

/** The card is a picture, so its text follows the card's width and never the phone's text size. */
export function CardText({ children, size, color, face = 'serif', style }: Props) {
  const scale = use(CardScale);
  const isHindi = hasDevanagari(children);
  // Devanagari has marks above and below the line, which Android cuts off in a tight one.
  const leading = isHindi ? 1.55 : face === 'display' ? 1.28 : 1.42;
  return (
    <Text
      allowFontScaling={false}
      style={{
        fontFamily: typefaces[face][isHindi ? 1 : 0],
        fontSize: size * scale,
        lineHeight: Math.round(size * leading * scale),
        // Its typeface also sits high in the line.
        top: isHindi ? size * scale * 0.13 : 0,
        position: 'relative',
        color,
        textAlign: 'center',
        ...style,
      }}
    >
      {children}
    </Text>
  );
}
