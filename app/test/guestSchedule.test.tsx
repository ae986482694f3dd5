import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitForElementToBeRemoved, within } from '@testing-library/react-native';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import Constants from 'expo-constants';
import { selectionAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, Linking, Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { http } from '../src/api/client';
import { createClient } from '../src/api/queryClient';
import { SessionStack } from '../src/navigation/SessionStack';
import { mapsLink } from '../src/services/mapsLink';
import { VenueMap } from '../src/services/VenueMap';
import { beginGuestSession } from '../src/store/session';

jest.useFakeTimers();

const mockWritten = new Map<string, Uint8Array>();
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder: string, name: string) => {
    const uri = `${folder}/${name}`;
    return { uri, create: jest.fn(), write: (bytes: Uint8Array) => mockWritten.set(uri, bytes) };
  }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(() => Promise.resolve()) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  selectionAsync: jest.fn(() => Promise.resolve()),
}));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('../src/services/notifications', () => ({ onNotificationTap: () => undefined }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: ({ children }: { children: unknown }) => children,
  Marker: () => null,
}));

const openUrl = jest.spyOn(Linking, 'openURL');

const mehendi: WeddingEvent = {
  id: 'mehendi',
  weddingId: 'w1',
  name: 'Mehendi',
  nameHindi: '',
  type: 'mehendi',
  startsAt: '2027-02-12T16:00:00+05:30',
  endsAt: '2027-02-12T20:00:00+05:30',
  venue: 'Rao & Sons (East)',
  address: '#4 Amer Road',
  latitude: 26.9855,
  longitude: 75.8513,
  dressCode: 'Greens',
  notes: '',
  audience: 'everyone',
  mealsOn: false,
  sortOrder: 0,
  rsvp: null,
};
const unpinned = { ...mehendi, latitude: null, longitude: null };
const calendar = 'BEGIN:VCALENDAR\r\nEND:VCALENDAR\r\n';

const guestView = {
  serverTime: '2027-02-01T12:00:00+05:30',
  guest: { id: 'asha', name: 'Asha', partySizeMax: 3, qrToken: 'qr', note: '' },
  wedding: {
    title: 'The Rao wedding',
    hasOwnTitle: true,
    partnerA: 'Meera',
    partnerB: 'Kabir',
    startDate: '2027-02-12',
    endDate: '2027-02-14',
    timeZoneLabel: 'IST',
    mealChoices: [],
    contactName: 'Sunita',
    contactPhone: '+918123456789',
  },
};

/** Opens the app as Asha, against a stand-in server that the returned object can cut off. */
async function openHome() {
  const network = { up: true, requests: [] as InternalAxiosRequestConfig[] };
  let event = mehendi;
  function replyTo({ url, data }: InternalAxiosRequestConfig): unknown {
    if (url === '/me') return guestView;
    if (url === '/calendar.ics') return new TextEncoder().encode(calendar).buffer;
    if (url !== '/events/mehendi/rsvp') return { items: url === '/events' ? [event] : [] };
    event = { ...event, rsvp: JSON.parse(data as string) as WeddingEvent['rsvp'] };
    return event.rsvp;
  }
  http.defaults.adapter = (config) => {
    network.requests.push(config);
    return network.up
      ? Promise.resolve({ config, status: 200, statusText: 'OK', headers: {}, data: replyTo(config) })
      : Promise.reject(new AxiosError('Network Error'));
  };

  beginGuestSession({ token: 'token', guestId: 'asha', weddingId: 'w1', code: 'K7PM2XQD' });
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  render(
    <SafeAreaProvider initialMetrics={{ frame, insets: { top: 47, bottom: 34, left: 0, right: 0 } }}>
      <QueryClientProvider client={createClient()}>
        <SessionStack />
      </QueryClientProvider>
    </SafeAreaProvider>,
  );
  await screen.findByText('Next function');
  return network;
}

test('maps links go to the pin, or else search for the address, with the venue kept as text', () => {
  const label = 'Rao%20%26%20Sons%20%28East%29';
  const search = 'Rao%20%26%20Sons%20(East)%2C%20%234%20Amer%20Road';
  expect([mapsLink(mehendi), mapsLink(unpinned)]).toEqual(
    Platform.OS === 'ios'
      ? [`https://maps.apple.com/?ll=26.9855,75.8513&q=${label}`, `https://maps.apple.com/?q=${search}`]
      : [`geo:0,0?q=26.9855,75.8513(${label})`, `geo:0,0?q=${search}`],
  );
});

test('the map needs coordinates, and on Android a key', () => {
  const pinOf = (event: WeddingEvent): unknown =>
    render(<VenueMap event={event} />).UNSAFE_queryByType(Marker)?.props.coordinate;
  const pin = { latitude: 26.9855, longitude: 75.8513 };
  expect(pinOf(mehendi)).toEqual(Platform.OS === 'ios' ? pin : undefined);
  Constants.expoConfig!.extra = { hasMapsKey: true };
  expect(pinOf(mehendi)).toEqual(pin);
  expect(pinOf(unpinned)).toBeUndefined();
});

test('Home leads to the Schedule, where an answer is felt, saved and spoken', async () => {
  const network = await openHome();
  expect(screen.getByText(/The Rao wedding/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('1 function needs your reply'));

  const answers = within(await screen.findByLabelText('Your answer for Mehendi'));
  fireEvent.press(answers.getByText('Attending'));
  expect(answers.getByRole('radio', { checked: true })).toHaveTextContent(/Attending/);
  await screen.findByText('Saved · up to 3');
  expect(selectionAsync).toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');

  network.up = false;
  fireEvent.press(answers.getByText('Maybe'));
  await screen.findByText(/^Not saved/);
  expect(answers.getByRole('radio', { checked: true })).toHaveTextContent(/Attending/);
});

test('Event detail shares the calendar file, opens the maps app and leads to the QR', async () => {
  const network = await openHome();
  fireEvent.press(screen.getByText('Next function'));
  fireEvent.press(await screen.findByText('Add to calendar'));
  await screen.findByText(/Open the file/);
  expect(network.requests.find(({ url }) => url === '/calendar.ics')?.params).toEqual({
    eventId: 'mehendi',
    language: 'en',
  });
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/wedding.ics',
    expect.objectContaining({ mimeType: 'text/calendar' }),
  );
  expect(new TextDecoder().decode(mockWritten.get('file:///cache/wedding.ics'))).toBe(calendar);

  fireEvent.press(screen.getByText('Open in maps'));
  expect(openUrl).toHaveBeenLastCalledWith(mapsLink(mehendi));
  fireEvent.press(screen.getByText('My QR'));
  expect(await screen.findByLabelText('Check-in QR code for Asha')).toBeOnTheScreen();
});

test('"Call hosts" dials the published number', async () => {
  await openHome();
  fireEvent.press(screen.getByText('Call hosts'));
  fireEvent.press(screen.getByText('Call'));
  expect(openUrl).toHaveBeenLastCalledWith('tel:+918123456789');
  await waitForElementToBeRemoved(() => screen.getByText('Contact the hosts'));
});
