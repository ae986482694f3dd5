import './support/standIns';
import { format } from 'node:util';
import type * as Navigation from '@react-navigation/native';
import { useNavigationContainerRef } from '@react-navigation/native';
import { act, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { t } from 'i18next';
import { ActivityIndicator, Modal, Platform } from 'react-native';
import Share from 'react-native-share';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import { readAll } from '../src/api/client';
import { App } from '../src/App';
import { CardPrinter } from '../src/components/invites/CardPrinter';
import { Sheet } from '../src/components/ui/Sheet';
import { FailedState } from '../src/components/ui/States';
import { pushedRoutes, type PushedParams } from '../src/navigation/routes';
import { guestTabs, hostTabs } from '../src/navigation/Tabs';
import type { ScreenAudience } from '../src/navigation/types';
import { palette } from '../src/theme/tokens';
import { startDemoServer } from './support/demoServer';
import { loadNativeStyles } from './support/nativeStyles';

jest.mock('@react-navigation/native', () => {
  const actual = jest.requireActual<typeof Navigation>('@react-navigation/native');
  const container = actual.createNavigationContainerRef();
  return { ...actual, useNavigationContainerRef: () => container };
});

jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 60_000 });

// eslint-disable-next-line react-hooks/rules-of-hooks -- the stand-in above is no hook
const navigation = useNavigationContainerRef<Record<string, object | undefined>>();
const server = startDemoServer();
const styles = loadNativeStyles();
const complaints: string[] = [];

beforeAll(async () => {
  process.env.EXPO_PUBLIC_SERVER_URL = await server.printed(/Listening at (\S+)\n/);
  // Compiled ahead, since with a cold cache that takes longer than a screen is given to appear.
  for (const { screen } of [...guestTabs, ...hostTabs, ...Object.values(pushedRoutes)]) await screen.preload?.();
  // NativeWind reports a class that forces a remount through `log`.
  for (const level of ['error', 'warn', 'log'] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => void complaints.push(format(...parts)));
  }
});
afterAll(() => server.stop());
// Replies and socket messages arrive when they will, outside any `act`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));
afterEach(() => expect(complaints.splice(0)).toEqual([]));

const tap = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text);
const first = async <Item,>(path: string) => (await readAll<Item>(path))[0]!;
const asha = async () => (await readAll<Guest>('/guests')).find(({ name }) => name === 'Asha Sharma')!;

async function startApp() {
  render(<App />);
  await waitFor(() => expect(navigation.isReady()).toBe(true));
}

/** A card is printed once it has a layout, which nothing reports under Jest. */
function layOutCards() {
  for (const printer of screen.UNSAFE_queryAllByType(CardPrinter)) {
    const { onLayout } = printer.findByProps({ collapsable: false }).props as { onLayout: () => void };
    act(onLayout);
  }
}

async function open(name: string, params?: object) {
  act(() => navigation.navigate(name, params));
  await waitFor(() => {
    layOutCards();
    expect([name, screen.UNSAFE_queryAllByType(ActivityIndicator).length]).toEqual([name, 0]);
  });
  const failures = screen.UNSAFE_queryAllByType(FailedState).length;
  expect([navigation.getCurrentRoute()?.name, failures, complaints.splice(0)]).toEqual([name, 0, []]);
}

async function openEveryRoute(audiences: ScreenAudience[], params: Partial<PushedParams>) {
  for (const [name, route] of Object.entries(pushedRoutes)) {
    if (!audiences.includes(route.for)) continue;
    await open(name, params[name as keyof PushedParams]);
    act(() => navigation.goBack());
  }
}

test('every class in the app has a native style', () => {
  // Tailwind also takes plain words in the code, such as "filter", for classes.
  const classes = Object.entries(styles.rules ?? {}).filter(([name]) => name.includes('-'));
  expect(classes.length).toBeGreaterThan(100);
  expect(classes.filter(([, rule]) => rule.warnings?.length).map(([name]) => name)).toEqual([]);
});

test('a guest enters her code and replies to an event', async () => {
  await startApp();
  expect(screen.getByRole('button', { name: 'I have an invite code' })).toHaveStyle({ minHeight: 56 });
  await tap('I have an invite code');
  await type('Invite code', 'k7pm2xqd');
  await screen.findAllByText(/Meera & Kabir/);

  fireEvent.press(screen.getByLabelText('Schedule'));
  const sangeet = within(await screen.findByLabelText('Sangeet'));
  fireEvent.press(sangeet.getByRole('radio', { name: 'Attending' }));
  await waitFor(async () => {
    const events = await readAll<WeddingEvent>('/events');
    expect(events.find(({ name }) => name === 'Sangeet')?.rsvp?.status).toBe('attending');
  });
  expect(sangeet.getByRole('radio', { name: 'Attending' })).toHaveStyle({
    backgroundColor: palette.sindoor.toLowerCase(),
  });

  await tap(t('rsvp.attendAll'));
  await tap(t('rsvp.confirm'));
  await screen.findByText(t('rsvp.seeYouThere'));
});

test("she is still signed in after a restart, and each of a guest's screens opens", async () => {
  await startApp();
  for (const { name } of guestTabs) await open(name);
  await openEveryRoute(['anyone', 'signedIn', 'guest'], {
    EventDetail: { eventId: (await first<{ id: string }>('/events')).id },
    Moment: { id: (await first<{ id: string }>('/media')).id },
    CircleWall: { circleId: (await first<{ id: string }>('/circles')).id },
  });
});

test("a host signs in and sends a guest's card", async () => {
  await startApp();
  await open('HostSignIn');
  await type('Phone number', '9876543210');
  await tap('Send code');
  await type('6-digit code', await server.printed(/SMS.*\D(\d{6})\D/));
  fireEvent.press(await screen.findByLabelText('Guests'));
  const rows = await screen.findAllByTestId('guest-row');
  const name = String(within(rows[0]!).getByTestId('guest-name').props.children);
  fireEvent.press(rows[0]!);
  await screen.findByTestId('invite-code');
  const guest = (await readAll<Guest>('/guests')).find((listed) => listed.name === name)!;

  await open('SendInvite', { guestId: guest.id });
  await tap('Send card on WhatsApp');
  await screen.findByText(`${name}: marked as sent.`);
  expect(jest.mocked(Share).open.mock.lastCall?.[0].message).toContain(guest.inviteCode);
});

test('a question asked as a sheet closes is shown, and its answer is saved', async () => {
  await startApp();
  fireEvent.press(await screen.findByLabelText('Guests'));
  const guest = await asha();
  fireEvent.changeText(await screen.findByRole('searchbox'), guest.name);
  await waitFor(() => expect(screen.getAllByTestId('guest-row').length).toBe(1));
  fireEvent(screen.getByTestId('guest-row'), 'longPress');
  await tap(t('invitations.leaveOutOf'));
  fireEvent.press(await within(screen.UNSAFE_getByType(Sheet)).findByRole('button', { name: /Sangeet/ }));

  await screen.findByText(t('invitations.leaveOutTitle', { event: 'Sangeet' }));
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(Platform.OS === 'ios' ? 0 : 1);
  await tap(t('invitations.leaveOut'));
  await waitFor(async () => expect((await asha()).eventIds).toHaveLength(guest.eventIds.length - 1));
});

test("each of a host's screens opens", async () => {
  await startApp();
  await screen.findByLabelText('Guests');
  for (const { name } of hostTabs) await open(name);
  const guestId = (await asha()).id;
  const eventId = (await readAll<WeddingEvent>('/events')).find(({ type }) => type === 'sangeet')!.id;
  await openEveryRoute(['account', 'host'], {
    GuestDetail: { guestId },
    GuestEditor: { guestId },
    SendInvite: { guestId },
    SendQueue: { purpose: 'invite' },
    EventGuests: { eventId },
    EventEditor: { eventId },
    Performance: { eventId },
    CircleAdmin: { circleId: (await first<{ id: string }>('/circles')).id },
  });
});
