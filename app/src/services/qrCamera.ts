import { Linking } from 'react-native';

/** A phone has its decoder built in. */
export const loadQrDecoder = (): Promise<void> => Promise.resolve();

/** Null where no link can lead there. */
export const openCameraSettings: (() => Promise<void>) | null = () => Linking.openSettings();
