import { getDocumentAsync } from 'expo-document-picker';

export interface ListFile {
  name: string;
  size: number;
  /** What a FormData takes for this file on this platform. */
  toFormPart: () => Promise<Blob>;
}

/** Null when the user backs out. Any file can be picked, since Android's providers give a CSV many different types. */
export async function pickListFile(): Promise<ListFile | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  // React Native streams such a part from its address. The name is fixed because Android refuses some in a header.
  const part = { uri: asset.uri, name: 'guest-list', type: 'application/octet-stream' };
  return { name: asset.name, size: asset.size ?? 0, toFormPart: () => Promise.resolve(part as unknown as Blob) };
}
