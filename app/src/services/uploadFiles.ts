import { Directory, File, Paths } from 'expo-file-system';

/** The upload queue's own copies: the system may empty the cache in which a picker leaves its files. */
const folder = () => new Directory(Paths.document, 'uploads');
const asFileName = (name: string) => name.replaceAll(':', '_');

export async function keepFile(name: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).copy(new File(folder(), asFileName(name)));
}

/** React Native streams a part of this shape from disk. The server goes by content, so it needs no true type. */
export const filePart = (uri: string): Promise<Blob> =>
  Promise.resolve({ uri, name: 'upload', type: 'application/octet-stream' } as unknown as Blob);

export async function keptFilePart(name: string): Promise<Blob | undefined> {
  const file = new File(folder(), asFileName(name));
  return file.exists ? await filePart(file.uri) : undefined;
}

export function removeKeptFiles(namePrefix: string): Promise<void> {
  for (const file of folder().exists ? folder().list() : []) {
    if (file.name.startsWith(asFileName(namePrefix))) file.delete();
  }
  return Promise.resolve();
}
