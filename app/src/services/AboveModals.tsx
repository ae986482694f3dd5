import { useEffect, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

function WindowOverlay({ children }: { children: ReactNode }) {
  useEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

/** iOS silently drops a Modal that opens while another is up or closing. Null where Modals simply stack. */
export const AboveModals = Platform.OS === 'ios' ? WindowOverlay : null;
