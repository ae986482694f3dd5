import { LinearGradient } from 'expo-linear-gradient';
import { memo, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { mandala, mandap, toran } from '../../theme/ornament';
import { palette } from '../../theme/tokens';
import { Drawing } from './Drawing';

const canopy = [...mandala([150, 132], 130, palette.surface, 0.85), ...mandap()];

/** The artwork of the entry screens: it fills its parent and fades into the page. */
export const MandapScene = memo(function MandapScene() {
  const { width } = useWindowDimensions();
  const garland = useMemo(() => toran(width, Math.max(3, Math.round(width / 130))), [width]);
  return (
    <View style={StyleSheet.absoluteFill}>
      <LinearGradient
        colors={[palette.dawn, palette.dusk, palette.page]}
        locations={[0, 0.5, 1]}
        style={StyleSheet.absoluteFill}
      />
      <Drawing
        shapes={canopy}
        box={[300, 264]}
        style={{ position: 'absolute', top: '22%', bottom: 4, left: 32, right: 32 }}
      />
      <Drawing shapes={garland} box={[width, 110]} style={{ width, height: 110 }} />
    </View>
  );
});
