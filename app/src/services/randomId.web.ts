// crypto.randomUUID exists only under HTTPS, and a trial on a home network has none.
export const randomId = (): string =>
  Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
