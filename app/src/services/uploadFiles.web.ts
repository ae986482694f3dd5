import { del, get, set } from 'idb-keyval';

export const filePart = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const keepFile = async (name: string, uri: string): Promise<void> => set(name, await filePart(uri));

export const keptFilePart = (name: string): Promise<Blob | undefined> => get<Blob>(name);

export const removeKeptFiles = (namePrefix: string): Promise<void> =>
  del(IDBKeyRange.bound(namePrefix, `${namePrefix}\uffff`) as unknown as IDBValidKey);
