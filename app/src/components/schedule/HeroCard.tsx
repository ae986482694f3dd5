import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { mandala } from '../../theme/ornament';
import { palette, shadows } from '../../theme/tokens';
import { Drawing } from '../art/Drawing';

const ornament = mandala([120, 40], 104, palette.gold, 0.3);

/** With `onPress` the whole card is one button, so it must hold no other. */
export function HeroCard({ onPress, children }: { onPress?: () => void; children: ReactNode }) {
  const content = (
    <>
      <View className="absolute inset-0 overflow-hidden rounded-hero">
        <LinearGradient
          colors={[palette.sindoor, palette.sindoorDeep]}
          start={{ x: 0.2, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <Drawing
          shapes={ornament}
          box={[150, 150]}
          style={{ position: 'absolute', top: 0, right: 0, width: 150, height: 150 }}
        />
      </View>
      <View className="px-5 py-4">{children}</View>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      style={shadows.hero}
      className="rounded-hero bg-sindoor active:opacity-90"
    >
      {content}
    </Pressable>
  ) : (
    <View style={shadows.hero} className="rounded-hero bg-sindoor">
      {content}
    </View>
  );
}
