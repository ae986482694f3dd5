import { focusManager, onlineManager } from '@tanstack/react-query';
import { accessHeaders } from '../api/client';
import { isPassingFailure, isRefusal } from '../api/failure';
import { sendForm } from '../api/sendForm';
import {
  fileNameOf,
  loadUploads,
  removeUpload,
  setUploadFailure,
  useUploads,
  type QueuedUpload,
} from '../store/uploads';
import { keptFilePart } from './uploadFiles';

type Access = Parameters<typeof accessHeaders>[0];

const backoffMs = (failures: number) => Math.min(1000 * 2 ** failures, 60_000) * (0.5 + Math.random() / 2);

async function sendUpload(upload: QueuedUpload, access: Access, controller: AbortController): Promise<void> {
  const { id, kind, caption, circleId = '' } = upload;
  const form = new FormData();
  for (const [name, value] of Object.entries({ kind, caption, circleId })) form.append(name, value);
  for (const name of ['file', 'poster'] as const) {
    const part = await keptFilePart(fileNameOf(upload, name));
    if (part) form.append(name, part);
    else if (name === 'file') throw new Error('The file is no longer on this device.');
  }
  await sendForm('/media', form, {
    headers: { ...accessHeaders(access), 'Idempotency-Key': id },
    controller,
    onProgress: (fraction) => useUploads.setState({ sending: { id, fraction } }),
  });
}

/** Sends one identity's queue, an upload at a time, until the returned function is called. */
export function runUploads(identity: string, access: Access, onSent: () => unknown): () => void {
  const tries = new Map<string, number>();
  let current: { id: string; controller: AbortController } | undefined;
  let failuresInARow = 0;
  let pause: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  /** The one tried least, so that an upload that keeps failing holds up no other. */
  const nextUpload = () =>
    useUploads
      .getState()
      .items.filter((upload) => upload.identity === identity && !upload.failure)
      .sort((a, b) => (tries.get(a.id) ?? 0) - (tries.get(b.id) ?? 0))[0];

  async function attempt(upload: QueuedUpload, controller: AbortController): Promise<void> {
    try {
      await sendUpload(upload, access, controller);
    } catch (error) {
      if (stopped || (isPassingFailure(error) && !isRefusal(error, 'storage_full'))) throw error;
      return setUploadFailure(upload, isRefusal(error) ? { status: error.status, reply: error.reply } : 'unsendable');
    }
    onSent();
    await removeUpload(upload);
  }

  function sendNext(): void {
    const upload = !stopped && !current && !pause && nextUpload();
    if (!upload) return;
    current = { id: upload.id, controller: new AbortController() };
    tries.set(upload.id, (tries.get(upload.id) ?? 0) + 1);
    void attempt(upload, current.controller)
      .then(
        () => (failuresInARow = 0),
        () => !stopped && (pause = setTimeout(resume, backoffMs(failuresInARow++))),
      )
      .then(() => {
        current = undefined;
        // This change of state also starts the next upload.
        useUploads.setState({ sending: null });
      });
  }

  function resume(): void {
    clearTimeout(pause);
    pause = undefined;
    // Another browser tab may have sent some meanwhile.
    void loadUploads(identity);
  }

  const subscriptions = [
    useUploads.subscribe(({ items }) => {
      if (current && !items.some(({ id }) => id === current?.id)) current.controller.abort();
      sendNext();
    }),
    onlineManager.subscribe((online) => online && resume()),
    focusManager.subscribe((focused) => focused && resume()),
  ];
  resume();

  return () => {
    stopped = true;
    clearTimeout(pause);
    current?.controller.abort();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
