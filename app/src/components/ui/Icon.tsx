import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { Text } from 'react-native';
import { fontNames, palette } from '../../theme/tokens';

/** Write each name out in full: the web font keeps only the glyphs that the source names. */
export type IconName = keyof typeof glyphs;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 20, color = palette.gulal }: Props) {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{ fontFamily: fontNames.icons, fontSize: size, lineHeight: size * 1.1, width: size, flexShrink: 0, color }}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
