import { getDocumentAsync } from 'expo-document-picker';
import type { ListFile } from './listFile';

export async function pickListFile(): Promise<ListFile | null> {
  const file = (await getDocumentAsync()).assets?.[0]?.file;
  if (!file) return null;
  // A copy, so that what is saved is what was previewed even if the file is edited meanwhile.
  return { name: file.name, size: file.size, toFormPart: async () => new Blob([await file.arrayBuffer()]) };
}
