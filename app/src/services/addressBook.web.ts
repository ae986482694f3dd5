import type { PhoneContact } from './addressBook';

export const hasAddressBook = false;

export const readAddressBook = (): Promise<PhoneContact[] | null> => Promise.resolve(null);
