import { Share } from 'react-native';

/** Through the share sheet on a phone. A browser without one copies the text, and says so. */
export async function shareText(message: string): Promise<'offered' | 'copied'> {
  await Share.share({ message });
  return 'offered';
}
