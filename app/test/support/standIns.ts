// What needs a phone's own views, its hardware or another app. Everything else in a whole-app test is the real code.
import 'react-native-gesture-handler/jestSetup';
import { timeoutManager } from '@tanstack/react-query';
import { ScrollView } from 'react-native';
import WebSocket from 'ws';

Object.assign(globalThis, { WebSocket });
// Hermes has no plural rules, so i18next must manage without.
Reflect.deleteProperty(Intl, 'PluralRules');
// A finished write is remembered for five minutes, which must not keep Jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (run, delay) => setTimeout(run, delay).unref(),
  setInterval: (run, delay) => setInterval(run, delay).unref(),
  clearTimeout,
  clearInterval,
});
// Under Jest, Reanimated listens for scrolling as it would in a browser.
ScrollView.prototype.getScrollableNode = () => new EventTarget();

jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(600),
    measureFirstChildLayout: box(600),
    measureItemLayout: box(120),
  };
});
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-view-shot', () => ({ captureRef: () => Promise.resolve('cG5n') }));
jest.mock('react-native-share', () => {
  const share = jest.fn(() => Promise.resolve({ success: true }));
  return {
    __esModule: true,
    default: { open: share, shareSingle: share, isPackageInstalled: () => Promise.resolve({ isInstalled: true }) },
    Social: { Whatsapp: 'whatsapp' },
  };
});
jest.mock('expo-contacts', () => ({}));
jest.mock('expo-video', () => ({}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() }),
}));
jest.mock('expo-camera', () => {
  const permission = [{ granted: true }, jest.fn(), jest.fn()];
  return { CameraView: 'CameraView', useCameraPermissions: () => permission };
});
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: () => Promise.resolve({ granted: true }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri = 'file:///cache/file';
    list = () => [];
    create() {}
    write() {}
  }
  return { File: Entry, Directory: Entry, Paths: {} };
});
