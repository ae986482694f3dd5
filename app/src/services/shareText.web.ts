import { setStringAsync } from 'expo-clipboard';

export async function shareText(text: string): Promise<'offered' | 'copied'> {
  if (!navigator.share) return setStringAsync(text).then(() => 'copied');
  await navigator.share({ text }).catch((error: Error) => error.name === 'AbortError' || Promise.reject(error));
  return 'offered';
}
