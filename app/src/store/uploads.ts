import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { ErrorReply } from '@wedding/contract/errors';
import type { MediaKind } from '@wedding/contract/rules/media';
import { onIdentityForgotten } from '../services/identityStorage';
import { randomId } from '../services/randomId';
import { keepFile, removeKeptFiles } from '../services/uploadFiles';
import { isSignedIn } from './session';

export interface PreparedMedia {
  kind: MediaKind;
  uri: string;
  posterUri?: string;
}

export interface QueuedUpload {
  /** Also its Idempotency-Key. */
  id: string;
  /** Whose it is. Nobody else sees or sends it. */
  identity: string;
  kind: MediaKind;
  caption: string;
  circleId?: string;
  queuedAt: number;
  /** A failed upload waits for the user. `unsendable`: it failed on this device. */
  failure?: { status: number; reply: ErrorReply } | 'unsendable';
}

interface Uploads {
  /** A copy of what is stored, oldest first. */
  items: QueuedUpload[];
  sending: { id: string; fraction: number } | null;
}

export const useUploads = create<Uploads>(() => ({ items: [], sending: null }));

// One key for each upload, so that two browser tabs never write over each other.
const keyOf = ({ identity, id }: Pick<QueuedUpload, 'identity' | 'id'>) => `${identity}upload:${id}`;
export const fileNameOf = (upload: QueuedUpload, part: 'file' | 'poster') => `${keyOf(upload)}:${part}`;

let latestChange: Promise<unknown> = Promise.resolve();

/** Changes run one by one, and each ends with a fresh copy of the identity's queue. */
function changeQueue(identity: string, change?: () => Promise<unknown>): Promise<void> {
  const done = latestChange.then(change).then(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyOf({ identity, id: '' })));
    const stored = (await AsyncStorage.multiGet(keys)).flatMap(([, json]) =>
      json ? [JSON.parse(json) as QueuedUpload] : [],
    );
    const others = useUploads.getState().items.filter((item) => item.identity !== identity);
    useUploads.setState({ items: [...others, ...stored.sort((a, b) => a.queuedAt - b.queuedAt)] });
  });
  latestChange = done.catch(() => undefined);
  return done;
}

export const loadUploads = (identity: string): Promise<void> => changeQueue(identity);

const store = (upload: QueuedUpload) => AsyncStorage.setItem(keyOf(upload), JSON.stringify(upload));

export const removeUpload = (upload: QueuedUpload): Promise<void> =>
  changeQueue(upload.identity, async () => {
    await AsyncStorage.removeItem(keyOf(upload));
    await removeKeptFiles(keyOf(upload));
  });

export async function queueUpload(
  identity: string,
  { kind, uri, posterUri }: PreparedMedia,
  details: Pick<QueuedUpload, 'caption' | 'circleId'>,
): Promise<void> {
  const upload: QueuedUpload = { id: randomId(), identity, kind, queuedAt: Date.now(), ...details };
  try {
    await keepFile(fileNameOf(upload, 'file'), uri);
    if (posterUri) await keepFile(fileNameOf(upload, 'poster'), posterUri);
    if (!isSignedIn(identity)) throw new Error('Signed out meanwhile.');
    await changeQueue(identity, () => store(upload));
  } catch (error) {
    await removeUpload(upload);
    throw error;
  }
}

/** Without a failure, the upload is tried again. One that was removed meanwhile stays removed. */
export const setUploadFailure = (upload: QueuedUpload, failure?: QueuedUpload['failure']): Promise<void> =>
  changeQueue(
    upload.identity,
    async () => (await AsyncStorage.getItem(keyOf(upload))) && store({ ...upload, failure }),
  );

onIdentityForgotten((prefix) => {
  useUploads.setState(({ items }) => ({ items: items.filter(({ identity }) => !identity.startsWith(prefix)) }));
  return removeKeptFiles(prefix);
});
