import { get, set } from 'idb-keyval';
import { isSignedIn } from '../store/session';

// The server has a browser ask before each use of a cached picture, which offline it can't.
// These copies lie beside the upload queue's files, and are wiped with them.

type Copies = Record<string, Blob | undefined>;
const nameFor = (identity: string) => `${identity}thumbnails`;

async function download(url: string): Promise<Blob | undefined> {
  const reply = await fetch(url).catch(() => undefined);
  return reply?.headers.get('content-type') === 'image/jpeg' ? reply.blob() : undefined;
}

/** Keeps these, and drops all others. */
export async function keepThumbnails(identity: string, urls: string[]): Promise<void> {
  const before = await get<Copies>(nameFor(identity));
  const copies: Copies = {};
  for (const url of urls) copies[url] = before?.[url] ?? (await download(url));
  if (isSignedIn(identity)) await set(nameFor(identity), copies);
}

export async function keptThumbnail(identity: string, url: string): Promise<string | undefined> {
  const copy = (await get<Copies>(nameFor(identity)))?.[url];
  return copy && URL.createObjectURL(copy);
}
