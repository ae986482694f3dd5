import { useSyncExternalStore } from 'react';
import { Keyboard, Platform, type KeyboardTypeOptions } from 'react-native';

/**
 * Latin keys, whichever language the user last typed in. On Android it also stops the keyboard composing a word,
 * which repeats letters in a field that changes them to capitals.
 */
export const codeKeyboard: KeyboardTypeOptions = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

function watchKeyboard(onChange: () => void): () => void {
  const events = ['keyboardDidShow', 'keyboardDidHide'] as const;
  const subscriptions = events.map((event) => Keyboard.addListener(event, onChange));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** The app is drawn edge to edge, so the keyboard covers this much of it. */
export const useKeyboardHeight = (): number =>
  useSyncExternalStore(watchKeyboard, () => Keyboard.metrics()?.height ?? 0);
