import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileToSave {
  name: string;
  mimeType: string;
  bytes: ArrayBuffer;
}

/** Hands a file to the user: through the share sheet on a phone, as a download in a browser. */
export async function saveFile({ name, mimeType, bytes }: FileToSave): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}
