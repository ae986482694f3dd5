import { useWindowDimensions } from 'react-native';
import type { Wedding } from '@wedding/contract/schemas/weddings';
import { useLanguage } from '../../i18n';
import { coupleNames } from '../../i18n/names';
import { Txt } from '../ui/Txt';

const sizes = { smallest: 26, largest: 38 };
/** An average letter of the couple's typeface, as a share of its size. */
const letterWidth = 0.55;

interface Props {
  wedding: Wedding;
  color: string;
  /** What either side of the screen takes from the line. */
  inset: number;
  className?: string;
}

/** A screen's heading, sized to keep the names on one line where it can. Enlarged, they would only break in the middle. */
export function CoupleNames({ wedding, color, inset, className }: Props) {
  const couple = coupleNames(wedding, useLanguage());
  const room = useWindowDimensions().width - 2 * inset;
  const fitting = Math.floor(room / (couple.length * letterWidth));
  const fontSize = Math.min(Math.max(fitting, sizes.smallest), sizes.largest);
  return (
    <Txt
      variant="couple"
      role="heading"
      aria-level={1}
      allowFontScaling={false}
      style={{ color, fontSize, lineHeight: Math.round(fontSize * 1.42) }}
      className={className}
    >
      {couple}
    </Txt>
  );
}
