import { memo } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Path, Svg } from '../../services/svg';
import type { Shape } from '../../theme/ornament';

interface Props {
  shapes: Shape[];
  /** The size of the box that the shapes are drawn in. */
  box: readonly [width: number, height: number];
  style: StyleProp<ViewStyle>;
  fit?: 'xMidYMid meet' | 'xMidYMin slice' | 'none';
}

/** Ornament: it takes no touches, and screen readers pass over it. */
export const Drawing = memo(function Drawing({ shapes, box, style, fit = 'xMidYMid meet' }: Props) {
  return (
    <View aria-hidden style={[style, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${box[0]} ${box[1]}`} preserveAspectRatio={fit}>
        {shapes.map((shape, index) => (
          <Path key={index} {...shape} />
        ))}
      </Svg>
    </View>
  );
});
