import { NavigationContainer } from '@react-navigation/native';
import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LiveMessage } from '@wedding/contract/live';
import { readAll, send } from '../src/api/client';
import { useLiveUpdates } from '../src/api/live';
import { LatestAnnouncement } from '../src/components/updates/LatestAnnouncement';
import { NotificationOffer } from '../src/components/updates/NotificationOffer';
import { usePushNotifications } from '../src/hooks/usePushNotifications';
import { installId } from '../src/services/installId';
import { keepSocketOpen } from '../src/services/liveSocket';
import { dismissSnack, useFeedback } from '../src/store/feedback';
import { beginGuestSession } from '../src/store/session';

jest.mock('../src/api/client');
jest.mock('../src/services/liveSocket', () => ({ keepSocketOpen: jest.fn(() => () => undefined) }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => undefined })),
}));

const phone = jest.mocked(Notifications);
const status = (granted: boolean) => ({ granted, canAskAgain: true }) as Notifications.NotificationPermissionsStatus;
const rain = { id: 'a1', title: 'Rain', body: 'We are moving indoors', urgent: true };
const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

function GuestApp() {
  useLiveUpdates();
  usePushNotifications();
  return (
    <NavigationContainer>
      <NotificationOffer />
      <LatestAnnouncement />
    </NavigationContainer>
  );
}

async function answerTheOffer(granted: boolean) {
  render(
    <QueryClientProvider client={client}>
      <GuestApp />
    </QueryClientProvider>,
  );
  const offer = await screen.findByText('Turn on notifications', {}, { timeout: 20_000 });
  expect(phone.requestPermissionsAsync).not.toHaveBeenCalled();
  phone.requestPermissionsAsync.mockResolvedValue(status(granted));
  fireEvent.press(offer);
  await waitFor(() => expect(screen.queryByText('Turn on notifications')).toBeNull(), { timeout: 20_000 });
}

async function receiveRain() {
  jest.mocked(readAll).mockResolvedValue([rain]);
  const message: LiveMessage = { type: 'announcement.new', data: rain };
  act(() => jest.mocked(keepSocketOpen).mock.lastCall?.[1].onMessage(message));
  await screen.findByText('1 new', {}, { timeout: 20_000 });
}

beforeEach(() => {
  jest.clearAllMocks();
  client.clear();
  dismissSnack();
  focusManager.setFocused(true);
  beginGuestSession({ token: 'asha-token', guestId: 'asha', weddingId: 'w1', code: 'K7PM2XQD' });
  phone.getPermissionsAsync.mockResolvedValue(status(false));
  jest.mocked(readAll).mockResolvedValue([]);
  jest.mocked(send).mockResolvedValue(undefined);
});

test('once allowed, the device is registered and a backgrounded app shows an urgent notification', async () => {
  await answerTheOffer(true);
  focusManager.setFocused(false);
  await receiveRain();
  expect(send).toHaveBeenCalledWith('POST', '/devices', { token: installId, platform: Platform.OS });
  expect(phone.setNotificationChannelAsync).toHaveBeenLastCalledWith('urgent', {
    name: 'Urgent updates',
    importance: 6,
  });
  expect(phone.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: rain.id,
    content: { title: 'Urgent: Rain', body: rain.body, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: 'urgent' } : null,
  });
});

test('an app that is in front shows it in the app only', async () => {
  await answerTheOffer(true);
  await receiveRain();
  expect(useFeedback.getState().snack?.message).toBe('Urgent: Rain');
  expect(phone.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a refusal leaves the badge, and registers and shows nothing', async () => {
  await answerTheOffer(false);
  focusManager.setFocused(false);
  await receiveRain();
  expect(send).not.toHaveBeenCalled();
  expect(phone.scheduleNotificationAsync).not.toHaveBeenCalled();
});
