import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking } from 'react-native';
import { watchInviteLinks } from '../src/services/inviteLinks';
import { beginGuestSession, beginHostSession, endSession, readStoredSessions, useSession } from '../src/store/session';

const asha = { token: 'asha-token', guestId: 'asha', weddingId: 'w1', code: 'K7PM2XQD' };
const host = { token: 'host-token', userId: 'u1', phone: '+918123456789', weddingId: 'w1' };

test('tokens go to secure storage and nowhere else', async () => {
  beginGuestSession(asha);
  expect(SecureStore.setItem).toHaveBeenLastCalledWith(
    'sessions',
    expect.stringContaining('asha-token'),
    expect.anything(),
  );
  expect(readStoredSessions()).toMatchObject({ role: 'guest', guest: asha });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("a revoked guest loses token and cache, and the phone's host keeps theirs", async () => {
  beginHostSession(host);
  beginGuestSession(asha);
  await AsyncStorage.multiSet([
    ['guest:asha:cache', '{}'],
    ['host:u1:w1:cache', '{}'],
  ]);
  endSession(asha.token, 'invite_revoked');
  expect(readStoredSessions()).toEqual({ role: null, guest: null, host });
  expect(useSession.getState().inviteEnded).toBe(true);
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['host:u1:w1:cache']));
});

test("a late refusal of an old token doesn't end the new session", () => {
  beginGuestSession({ ...asha, token: 'new-token' });
  endSession(asha.token, 'invite_revoked');
  expect(useSession.getState().guest?.token).toBe('new-token');
});

test('links sign in from a cold start and while the app runs', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('https://wedding.example/i/a1B2c3#K7PM2XQD');
  const listen = jest.spyOn(Linking, 'addEventListener');
  const codes: string[] = [];
  await watchInviteLinks((code) => codes.push(code));
  const tap = listen.mock.calls[0]![1];
  tap({ url: 'weddingcompanion://i/a1B2c3#r4tv8wzn' });
  tap({ url: 'weddingcompanion://elsewhere' });
  expect(codes).toEqual(['K7PM2XQD', 'R4TV8WZN']);
});

test('a link that opens a new window of the running app is followed, once', async () => {
  const launchLink = jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  const listen = jest.spyOn(AppState, 'addEventListener');
  const codes: string[] = [];
  await watchInviteLinks((code) => codes.push(code));
  const changeState = listen.mock.lastCall![1];
  for (const code of ['K7PM2XQD', 'K7PM2XQD', 'R4TV8WZN']) {
    launchLink.mockResolvedValue(`https://wedding.example/i/a1B2c3#${code}`);
    changeState('active');
  }
  await waitFor(() => expect(codes).toEqual(['K7PM2XQD', 'R4TV8WZN']));
});

test('a keystore that throws neither stops the app nor a sign-in', () => {
  const fail = () => {
    throw new Error('Could not decrypt the value');
  };
  jest.mocked(SecureStore.getItem).mockImplementationOnce(fail);
  jest.mocked(SecureStore.setItem).mockImplementationOnce(fail);
  expect(readStoredSessions()).toEqual({ role: null, guest: null, host: null });
  beginGuestSession(asha);
  expect(useSession.getState().guest).toEqual(asha);
});
