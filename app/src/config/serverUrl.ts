export function serverUrl(): string {
  const url = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!url) throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of your server, then build the app again.');
  return url.replace(/\/+$/, '');
}
