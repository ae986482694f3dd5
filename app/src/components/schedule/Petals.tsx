import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, View } from 'react-native';
import { useNativeDriver } from '../../services/animation';
import { palette } from '../../theme/tokens';

const colors = [palette.marigold, palette.gulal, palette.marigoldLight, palette.sindoor, palette.gold];
const goldenRatio = 0.618;

const petals = Array.from({ length: 22 }, (_, index) => ({
  left: `${((index * goldenRatio) % 1) * 96}%` as const,
  delay: (index % 7) * 0.05,
  sway: ((index % 5) - 2) * 14,
  color: colors[index % colors.length],
}));

/** One shower of petals down its parent's top edge. Someone who asked for less motion gets none. */
export function Petals({ fall }: { fall: number }) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const shower = Animated.timing(progress, { toValue: 1, duration: 2600, easing: Easing.linear, useNativeDriver });
    const started = AccessibilityInfo.isReduceMotionEnabled().then((reduced) => reduced || shower.start());
    return () => void started.then(() => shower.stop());
  }, [progress]);

  return (
    <View
      aria-hidden
      testID="petals"
      className="absolute inset-x-0 top-0 z-10 overflow-hidden"
      style={{ height: fall, pointerEvents: 'none' }}
    >
      {petals.map(({ left, delay, sway, color }, index) => {
        const along = (outputRange: number[] | string[]) =>
          progress.interpolate({
            inputRange: [delay, delay + 0.1, delay + 0.5, delay + 0.7],
            outputRange,
            extrapolate: 'clamp',
          });
        return (
          <Animated.View
            key={index}
            style={{
              position: 'absolute',
              left,
              width: 11,
              height: 11,
              borderTopLeftRadius: 10,
              borderBottomRightRadius: 10,
              backgroundColor: color,
              opacity: along([0, 1, 1, 0]),
              transform: [
                { translateY: along([0, fall * 0.1, fall * 0.65, fall]) },
                { translateX: along([0, sway / 2, sway, 0]) },
                { rotate: along([0, 1, 5, 7].map((turns) => `${turns * (sway + 20)}deg`)) },
              ],
            }}
          />
        );
      })}
    </View>
  );
}
