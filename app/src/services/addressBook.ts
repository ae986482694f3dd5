import { Contact, ContactField, requestPermissionsAsync } from 'expo-contacts';

export interface PhoneContact {
  id: string;
  name: string;
  /** Those labelled as mobiles first. */
  phones: string[];
}

export const hasAddressBook: boolean = true;

const isMobile = (label = '') => /mobile|cell|iphone|मोबाइल/i.test(label);

/** Everyone with a name, in alphabetical order. Null when the user refuses access. */
export async function readAddressBook(): Promise<PhoneContact[] | null> {
  if (!(await requestPermissionsAsync()).granted) return null;
  const contacts = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES]);
  const alphabet = new Intl.Collator();
  return contacts
    .map(({ id, fullName, phones }) => ({
      id,
      name: fullName?.trim() ?? '',
      phones: [...phones]
        .sort((a, b) => Number(isMobile(b.label)) - Number(isMobile(a.label)))
        .flatMap(({ number }) => number || []),
    }))
    .filter(({ name }) => name)
    .sort((a, b) => alphabet.compare(a.name, b.name));
}
