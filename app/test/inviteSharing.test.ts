import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform, type View } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { captureCard } from '../src/services/cardImage';
import { forgetIdentity } from '../src/services/identityStorage';
import { sendCardAlone, sendCardWithText, sendSms, sendWhatsAppText } from '../src/services/inviteSharing';

const mockDisk = new Map<string, { content: string; encoding?: string; modified: number }>();

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: { open: jest.fn(), shareSingle: jest.fn(), isPackageInstalled: jest.fn() },
  Social: { Whatsapp: 'whatsapp', Whatsappbusiness: 'whatsappbusiness' },
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(parent: { uri: string }, name?: string) {
      this.uri = name ? `${parent.uri}/${name}` : parent.uri;
    }
    create() {}
    delete() {
      for (const uri of [...mockDisk.keys()]) if (uri.startsWith(this.uri)) mockDisk.delete(uri);
    }
  }
  class File extends Entry {
    get lastModified() {
      return mockDisk.get(this.uri)?.modified;
    }
    write(content: string, { encoding }: { encoding?: string }) {
      mockDisk.set(this.uri, { content, encoding, modified: Date.now() });
    }
  }
  class Directory extends Entry {
    exists = true;
    list = () => [...mockDisk.keys()].map((uri) => new File({ uri }));
  }
  return { File, Directory, Paths: { cache: { uri: 'file:///cache' } } };
});

const share = jest.mocked(Share);
const openURL = jest.spyOn(Linking, 'openURL');
const letter = { phone: '+918123456789', text: 'Meera & Kabir\nhttps://w.example/i/x#K7PM2XQD' };
const encoded = 'Meera%20%26%20Kabir%0Ahttps%3A%2F%2Fw.example%2Fi%2Fx%23K7PM2XQD';
const card = { name: 'Invitation-Asha.png', pngBase64: 'cG5n' };
const url = 'file:///cache/invite-cards/Invitation-Asha.png';
const content = { url, type: 'image/png', message: letter.text };

const install = (...packages: string[]) =>
  share.isPackageInstalled.mockImplementation((name) =>
    Promise.resolve({ isInstalled: packages.includes(name), message: '' }),
  );

beforeEach(() => {
  jest.clearAllMocks();
  mockDisk.clear();
  install();
  openURL.mockResolvedValue(true);
  share.open.mockResolvedValue({ success: true, message: '' });
  share.shareSingle.mockResolvedValue({ success: true, message: '' });
});

if (Platform.OS === 'android') {
  test.each([
    [['com.whatsapp'], 'whatsapp'],
    [['com.whatsapp.w4b'], 'whatsappbusiness'],
    [['com.whatsapp', 'com.whatsapp.w4b'], 'whatsapp'],
  ])("with %j the card goes straight to the guest's chat", async (packages, social) => {
    install(...packages);
    expect(await sendCardWithText(letter, card)).toBe('handedOver');
    expect(share.shareSingle.mock.calls).toStrictEqual([[{ ...content, social, whatsAppNumber: '918123456789' }]]);
    expect(share.open.mock.calls).toEqual([]);
  });

  test('without a phone, WhatsApp asks for the chat', async () => {
    install('com.whatsapp');
    await sendCardWithText({ ...letter, phone: null }, card);
    expect(share.shareSingle.mock.calls).toStrictEqual([[{ ...content, social: 'whatsapp' }]]);
  });
} else {
  test('iOS uses the share sheet even with WhatsApp installed', async () => {
    install('com.whatsapp');
    await sendCardWithText(letter, card);
    expect(share.isPackageInstalled.mock.calls).toEqual([]);
    expect(share.shareSingle.mock.calls).toEqual([]);
  });
}

test('the share sheet gets the card with its text, which is also copied', async () => {
  expect(await sendCardWithText(letter, card)).toBe('handedOver');
  expect(share.open.mock.calls).toStrictEqual([[{ ...content, failOnCancel: false }]]);
  expect(mockDisk.get(url)).toMatchObject({ content: 'cG5n', encoding: 'base64' });
  expect(setStringAsync).toHaveBeenCalledWith(letter.text);
});

test('a closed share sheet is no sending, though on Android only the host can tell', async () => {
  share.open.mockResolvedValue({ success: false, dismissedAction: true, message: '' });
  expect(await sendCardWithText(letter, card)).toBe(Platform.OS === 'android' ? 'unknown' : 'cancelled');
});

test('the card alone goes through expo-sharing, which tells nothing of the result', async () => {
  expect(await sendCardAlone(card)).toBe('unknown');
  expect(shareAsync).toHaveBeenCalledWith(url, { mimeType: 'image/png', UTI: 'public.png' });
});

test("text goes to the guest's number in the platform's link form", async () => {
  const mark = Platform.OS === 'ios' ? '&' : '?';
  for (const phone of [letter.phone, null]) {
    expect(await sendWhatsAppText({ ...letter, phone })).toBe('handedOver');
    expect(await sendSms({ ...letter, phone })).toBe('handedOver');
  }
  expect(openURL.mock.calls.flat()).toEqual([
    `whatsapp://send?phone=918123456789&text=${encoded}`,
    `sms:+918123456789${mark}body=${encoded}`,
    `whatsapp://send?text=${encoded}`,
    `sms:${mark}body=${encoded}`,
  ]);
});

test('a phone with no app for the text says so', async () => {
  openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  expect([await sendWhatsAppText(letter), await sendSms(letter)]).toEqual(['noApp', 'noApp']);
});

test('card files go after an hour, and all of them at sign-out', async () => {
  const earlier = (name: string, minutes: number) =>
    mockDisk.set(`file:///cache/invite-cards/${name}`, { content: '', modified: Date.now() - minutes * 60_000 });
  earlier('old.png', 90);
  earlier('recent.png', 1);
  await sendCardAlone(card);
  expect([...mockDisk.keys()]).toEqual(['file:///cache/invite-cards/recent.png', url]);
  await forgetIdentity('host:1:');
  expect(mockDisk.size).toBe(0);
});

test('the card is captured as a PNG with no resizing', async () => {
  const view = {} as View;
  jest.mocked(captureRef).mockResolvedValue('cG5n');
  expect(await captureCard(view)).toBe('cG5n');
  expect(jest.mocked(captureRef).mock.calls).toStrictEqual([[view, { format: 'png', result: 'base64' }]]);
});
