import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { HostCircle } from '@wedding/contract/schemas/circles';
import type { List } from '@wedding/contract/schemas/common';
import type { Media } from '@wedding/contract/schemas/media';
import sharp from 'sharp';
import type { Client, TestHost } from '../support';

/** The videos are ffmpeg's test pattern. Those named "located" carry `filmedAt`. */
export const fixturePath = (name: string) => fileURLToPath(new URL(`fixtures/${name}`, import.meta.url));
export const fixture = (name: string) => readFileSync(fixturePath(name));
export const filmedAt = '26.9124';

export const picture = (width = 64, height = 48, background = '#B82E2E') =>
  sharp({ create: { width, height, channels: 3, background } });

export const smallPhoto = await picture().jpeg().toBuffer();

type Parts = Record<string, string | Uint8Array>;

export function formOf(parts: Parts): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    if (typeof value === 'string') form.append(name, value);
    else form.append(name, new Blob([new Uint8Array(value)], { type: 'image/jpeg' }), '../../holiday.jpg');
  }
  return form;
}

/** The file goes first, as the fields may come in any order. */
export const mediaForm = (parts: Parts = {}) => formOf({ file: smallPhoto, kind: 'photo', ...parts });

export const share = (person: Client, parts?: Parts) => person.post<Media>('/media', mediaForm(parts));

export const feedOf = async (person: Client, query = '') => (await person.get<List<Media>>(`/media?${query}`)).items;
export const idsSeenBy = async (person: Client, query = '') => (await feedOf(person, query)).map(({ id }) => id).sort();

export const addCircle = (host: TestHost, requestable = false) =>
  host.post<HostCircle>('/circles', { name: "Nani's family", requestable });

export const download = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());

/** The statuses of every way to read an item's files: whole, in part, by HEAD, and by asking if a copy is still good. */
export async function readersOf({ url, thumbUrl }: Media): Promise<() => Promise<number[]>> {
  const etag = (await fetch(url, { method: 'HEAD' })).headers.get('etag') ?? '';
  const reads: [string, RequestInit?][] = [
    [url],
    [thumbUrl],
    [url, { headers: { range: 'bytes=0-9' } }],
    [url, { method: 'HEAD' }],
    [url, { headers: { 'if-none-match': etag } }],
  ];
  return () =>
    Promise.all(
      reads.map(async (read) => {
        const reply = await fetch(...read);
        await reply.arrayBuffer();
        return reply.status;
      }),
    );
}
export const allowed = [200, 200, 206, 200, 304];
export const refused = (status: number) => allowed.map(() => status);

export const weddingFolder = ({ server, wedding }: TestHost) => join(server.context.settings.mediaDir, wedding.id);

/** The upload folders that the wedding has on disk. */
export const foldersOf = (host: TestHost): string[] =>
  existsSync(weddingFolder(host)) ? readdirSync(weddingFolder(host)) : [];
