import { DefaultTheme, type Theme } from '@react-navigation/native';
import type { MD3Theme } from 'react-native-paper';
// Paper's Babel plugin doesn't know this name, and taking it from the index would bundle all of Paper.
import { MD3LightTheme } from 'react-native-paper/lib/module/styles/themes/v3/LightTheme';
import { palette, radii } from './tokens';

const { surface } = palette;

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: radii.card / 4,
  colors: {
    ...MD3LightTheme.colors,
    primary: palette.sindoor,
    primaryContainer: palette.waveFront,
    onPrimaryContainer: palette.sindoorDeep,
    secondary: palette.muted,
    secondaryContainer: palette.gulalTint,
    onSecondaryContainer: palette.ink,
    tertiaryContainer: palette.waveFront,
    onTertiaryContainer: palette.sindoorDeep,
    background: palette.page,
    surface,
    surfaceVariant: palette.sheet,
    onSurface: palette.ink,
    onSurfaceVariant: palette.muted,
    outline: palette.field,
    outlineVariant: palette.line,
    error: palette.sindoor,
    inverseSurface: palette.ink,
    inversePrimary: palette.gold,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: palette.sindoor,
    background: palette.page,
    card: surface,
    text: palette.ink,
    border: palette.line,
    notification: palette.sindoor,
  },
};
