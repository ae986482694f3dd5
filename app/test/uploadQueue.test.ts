import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';
import { http } from '../src/api/client';
import { runUploads } from '../src/services/uploadRunner';
import { beginGuestSession, beginHostSession, endSession } from '../src/store/session';
import { queueUpload, removeUpload, setUploadFailure, useUploads } from '../src/store/uploads';

const mockDisk = new Set<string>();

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get name() {
      return this.uri.split('/').at(-1);
    }
    get exists() {
      return this.list().length > 0 || mockDisk.has(this.uri);
    }
    create() {}
    list = () => [...mockDisk].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new Entry(uri));
    copy = (to: Entry) => Promise.resolve(void mockDisk.add(to.uri));
    delete = () => void mockDisk.delete(this.uri);
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'file:///documents' } };
});

interface PhoneForm {
  getParts(): { fieldName: string; string?: string; uri?: string }[];
}

// As on a phone, React Native's FormData is in place before axios looks for one.
jest.mock('axios', () => {
  const phoneForms = jest.requireActual<{ default: object }>('react-native/Libraries/Network/FormData');
  Object.assign(globalThis, { FormData: phoneForms.default });
  return jest.requireActual<object>('axios');
});

const asha = { token: 'asha-token', guestId: 'asha', weddingId: 'w1', code: 'K7PM2XQD' };
const identity = 'guest:asha:';
const photo = { kind: 'photo', uri: 'file:///cache/photo.jpg' } as const;

let requests: InternalAxiosRequestConfig[];
let answer: (request: InternalAxiosRequestConfig) => 'offline' | 'silence' | { status: number; data: object };
let stop = () => {};
const accepted = { status: 200, data: { id: 'm1' } };

http.defaults.adapter = (config) =>
  new Promise((resolve, reject) => {
    requests.push(config);
    const given = answer(config);
    config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    if (given === 'silence') return;
    if (given === 'offline') return reject(new AxiosError('Network Error'));
    const response = { ...given, statusText: '', headers: { 'content-type': 'application/json' }, config };
    if (given.status === 200) resolve(response);
    else reject(new AxiosError('Refused', '', config, null, response));
  });

const partsOf = (request?: InternalAxiosRequestConfig) =>
  Object.fromEntries((request?.data as PhoneForm).getParts().map((part) => [part.fieldName, part.string ?? part.uri]));
const queued = () => useUploads.getState().items;
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function start(): Promise<void> {
  stop = runUploads(identity, asha, () => {});
  return pass();
}

beforeEach(() => {
  jest.useFakeTimers();
  requests = [];
  answer = () => accepted;
  beginGuestSession(asha);
});

afterEach(async () => {
  stop();
  endSession(asha.token);
  await pass();
});

test('an upload outlasts a restart, is sent from its own copies, and then leaves nothing', async () => {
  const video = { kind: 'video', uri: 'file:///cache/v.mp4', posterUri: 'file:///cache/p.jpg' } as const;
  await queueUpload(identity, video, { caption: 'Baraat', circleId: 'c1' });
  const [file, poster] = [...mockDisk];
  expect(file).toMatch(/^file:\/\/\/documents\/uploads\/[\w-]+$/);
  useUploads.setState({ items: [] });

  await start();
  expect(requests.map(partsOf)).toEqual([{ kind: 'video', caption: 'Baraat', circleId: 'c1', file, poster }]);
  expect([queued(), [...mockDisk], await AsyncStorage.getAllKeys()]).toEqual([[], [], []]);
});

test('offline it backs off, resumes when the network returns, and keeps one Idempotency-Key', async () => {
  answer = () => 'offline';
  await queueUpload(identity, photo, { caption: '' });
  await start();
  await pass(60_000);
  expect(requests.length).toBeGreaterThan(4);
  expect(requests.length).toBeLessThan(9);

  answer = () => accepted;
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await pass();
  expect(queued()).toEqual([]);
  expect(new Set(requests.map(({ headers }) => String(headers['Idempotency-Key']))).size).toBe(1);
});

test('a refusal fails that upload alone, until the user retries', async () => {
  const tooLarge = { status: 413, data: { code: 'photo_too_large', limit: 25 } };
  answer = (request) => (partsOf(request).caption === 'big' ? tooLarge : accepted);
  await queueUpload(identity, photo, { caption: 'big' });
  await queueUpload(identity, photo, { caption: 'small' });
  await start();
  await pass(600_000);
  expect(requests).toHaveLength(2);
  expect(queued()).toMatchObject([{ caption: 'big', failure: { reply: tooLarge.data } }]);

  answer = () => accepted;
  await setUploadFailure(queued()[0]!);
  await pass();
  expect(queued()).toEqual([]);
});

test('an upload on which the server keeps failing holds up no other', async () => {
  answer = (request) => (partsOf(request).caption ? { status: 500, data: { code: 'server_error' } } : accepted);
  await queueUpload(identity, photo, { caption: 'unlucky' });
  await queueUpload(identity, photo, { caption: '' });
  await start();
  await pass(5000);
  expect(queued().map(({ caption, failure }) => [caption, failure])).toEqual([['unlucky', undefined]]);
});

test('a slow upload goes on while it moves, starts again when it stalls, and stops when it is removed', async () => {
  answer = () => 'silence';
  await queueUpload(identity, photo, { caption: '' });
  await start();
  for (const progress of [0.1, 0.2, 0.3]) {
    await pass(80_000);
    requests[0]?.onUploadProgress?.({ progress, loaded: 1, bytes: 1, lengthComputable: true });
  }
  expect(useUploads.getState().sending?.fraction).toBe(0.3);
  expect(requests).toMatchObject([{ timeout: 0 }]);

  await pass(95_000);
  expect(requests).toHaveLength(2);
  await removeUpload(queued()[0]!);
  expect(requests[1]?.signal?.aborted).toBe(true);
  expect([...mockDisk]).toEqual([]);
});

test("a queue is sent with its owner's token only, and goes when they sign out", async () => {
  await queueUpload(identity, photo, { caption: '' });
  const host = { token: 'host-token', userId: 'u1', phone: '+918123456789', weddingId: 'w1' };
  beginHostSession(host);
  stop = runUploads('host:u1:w1:', host, () => {});
  await pass(60_000);
  expect(requests).toEqual([]);
  stop();

  answer = () => 'offline';
  await start();
  expect(requests[0]?.headers.Authorization).toBe('Bearer asha-token');
  endSession(asha.token, 'invite_revoked');
  await pass();
  expect([queued(), [...mockDisk], await AsyncStorage.getAllKeys()]).toEqual([[], [], []]);
});

test('an upload whose file has vanished is marked failed, not retried for ever', async () => {
  await queueUpload(identity, photo, { caption: '' });
  mockDisk.clear();
  await start();
  expect([requests, queued()]).toMatchObject([[], [{ failure: 'unsendable' }]]);
});
