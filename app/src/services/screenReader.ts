import { AccessibilityInfo } from 'react-native';

/** Speaks a result on a phone. On the web this does nothing, and an `alert` or `status` role speaks it. */
export const announce = (message: string): void => AccessibilityInfo.announceForAccessibility(message);
