import { View } from 'react-native';
import { joinCouple, type Invitation } from '../../utils/invitation';
import { hasDevanagari } from '../../utils/script';
import { CardText } from './CardText';

const lineWidth = 268;
const [smallest, smallestOnOneLine, largestStacked, largest] = [19, 27, 32, 38];

/** The size at which the text about fills a line. Should the guess be low, the text wraps. */
function sizeToFill(text: string): number {
  const capitals = text.match(/\p{Lu}/gu)?.length ?? 0;
  return lineWidth / (text.length * (hasDevanagari(text) ? 0.44 : 0.5) + capitals * 0.25);
}

/** Short names share a line. Long ones get a line each. */
export function CardCouple({ couple, color }: { couple: Invitation['couple']; color: string }) {
  const line = (text: string, size: number) => (
    <CardText face="display" size={size} color={color}>
      {text}
    </CardText>
  );
  const together = joinCouple(couple);
  if (sizeToFill(together) >= smallestOnOneLine) return line(together, Math.min(largest, sizeToFill(together)));

  const size = Math.max(smallest, Math.min(largestStacked, sizeToFill(couple.first), sizeToFill(couple.second)));
  return (
    <View>
      {line(couple.first, size)}
      {line(couple.joiner, 17)}
      {line(couple.second, size)}
    </View>
  );
}
