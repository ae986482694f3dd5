import icons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import serifHindi from '@expo-google-fonts/noto-serif-devanagari/400Regular/NotoSerifDevanagari_400Regular.ttf';
import coupleHindi from '@expo-google-fonts/noto-serif-devanagari/700Bold/NotoSerifDevanagari_700Bold.ttf';
import serif from '@expo-google-fonts/noto-serif/400Regular/NotoSerif_400Regular.ttf';
import couple from '@expo-google-fonts/playfair-display/700Bold_Italic/PlayfairDisplay_700Bold_Italic.ttf';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';
import { fontNames } from '../theme/tokens';

void preventAutoHideAsync();

/** Resolves when the first screen can be drawn. */
export async function startPlatform(): Promise<void> {
  // NetInfo would otherwise probe a public host; our own requests tell whether the server is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  await loadAsync({
    [fontNames.serif]: serif,
    [fontNames.couple]: couple,
    [fontNames.serifHindi]: serifHindi,
    [fontNames.coupleHindi]: coupleHindi,
    [fontNames.icons]: icons,
  }).finally(hide);
}

export function showLanguage(_language: string): void {}

export function uncoverApp(): void {}
