/** A phone has no address bar. */
export const usesAddressBar: boolean = false;
export function resetAddress(): void {}
