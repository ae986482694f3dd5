export const usesAddressBar = true;

/** Makes the next navigator start at its first screen, and not at the one in the address bar. */
export function resetAddress(): void {
  history.replaceState(null, '', '/');
}
