import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { getDocumentAsync } from 'expo-document-picker';
import { limits } from '@wedding/contract/limits';
import { contactsSource, pickFileSource } from '../src/api/import';
import { readAddressBook } from '../src/services/addressBook';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-contacts', () => ({
  requestPermissionsAsync: jest.fn(),
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones' },
}));

const answerWith = (mock: unknown, value: unknown) => (mock as jest.Mock).mockResolvedValue(value);
const contactReads = () => jest.spyOn(Contact, 'getAllDetails');

test('contacts are not read without permission', async () => {
  answerWith(requestPermissionsAsync, { granted: false });
  expect(await readAddressBook()).toBeNull();
  expect(contactReads()).not.toHaveBeenCalled();
});

test('picked contacts become a list, with mobiles first and their text kept as text', async () => {
  answerWith(requestPermissionsAsync, { granted: true });
  answerWith(contactReads(), [
    { id: '1', fullName: 'Ravi "Bunty" Menon', phones: [] },
    { id: '2', fullName: ' ', phones: [{ number: '100' }] },
    {
      id: '3',
      fullName: 'Asha Sharma',
      phones: [
        { label: 'home', number: '011 2345 6789' },
        { label: 'mobile', number: '81234 56789' },
      ],
    },
  ]);
  expect(contactsSource('Contacts', (await readAddressBook()) ?? []).content).toBe(
    'Name\tPhone\n"Asha Sharma"\t"81234 56789 / 011 2345 6789"\n"Ravi ""Bunty"" Menon"\t""',
  );
});

test('a picked file is sent from its address, unless it is past the limit', async () => {
  const asset = { uri: 'file:///cache/list.xlsx', name: 'मेहमान.xlsx', size: limits.importBytes };
  answerWith(getDocumentAsync, { assets: [asset] });
  expect(await pickFileSource()).toMatchObject({ label: asset.name, content: { uri: asset.uri } });
  answerWith(getDocumentAsync, { assets: [{ ...asset, size: limits.importBytes + 1 }] });
  await expect(pickFileSource()).rejects.toThrow('import_too_large');
  answerWith(getDocumentAsync, { canceled: true, assets: null });
  expect(await pickFileSource()).toBeNull();
});
