import { Image } from 'expo-image';
import { onIdentityForgotten } from './identityStorage';

// On a phone expo-image's own cache serves offline reading. It can only be emptied whole.
onIdentityForgotten(async () => void (await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()])));

export const keepThumbnails = (_identity: string, _urls: string[]): Promise<void> => Promise.resolve();

export const keptThumbnail = (_identity: string, _url: string): Promise<string | undefined> =>
  Promise.resolve(undefined);
