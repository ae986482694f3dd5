import { limits } from '@wedding/contract/limits';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import {
  csvOf,
  hostWithEvents,
  manyGuests,
  sampleList,
  storedGuests,
  workbookOf,
} from '../server/test/guest-import/support';
import {
  addGuest,
  button,
  enlargeText,
  field,
  looksRight,
  screenshot,
  sees,
  seesNo,
  siteForFile,
  type TestHost,
} from './support';
import { chooseFiles, downloadFrom } from './support/files';
import { choose } from './support/guest-list';

const site = await siteForFile();

async function openScreen(host: TestHost, path: string, options?: BrowserContextOptions): Promise<Page> {
  const page = await site.hostPhone(host, options);
  await page.goto(`/app/${path}`);
  return page;
}

const chooseFile = (page: Page, name: string, content: string | Uint8Array, label = 'Choose a file') =>
  chooseFiles(page, label, { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });

const tick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

test('a host previews a messy list, mends it and saves it', async () => {
  const host = await hostWithEvents(site.server);
  await addGuest(host, { name: 'Ravi Menon', side: 'groom', partySizeMax: 2 });
  const page = await openScreen(host, 'import');
  await sees(page, 'From a spreadsheet');
  await seesNo(page, 'Pick contacts');
  await looksRight(page, 'import-start');
  expect(await downloadFrom(page, /^Download a template/)).toContain('Party size,Mehendi,Sangeet,Pheras');

  await chooseFile(page, 'Guest list.csv', sampleList('needs-attention.csv'));
  await sees(page, 'shortened the phone to “9.18123E+11”');
  for (const tile of ['To add: 5', 'To change: 1', 'Same: 0', 'Skipped: 2']) await tick(page, tile).waitFor();
  await looksRight(page, 'import-preview');
  await tick(page, 'To change: 1').click();
  await sees(page, 'Was: No phone · up to 2');
  await screenshot(page, 'import-preview-changed');

  await tick(page, '5 need a look').click();
  await button(page, /^Lakshmi Iyer/).click();
  await field(page, 'Phone').fill('81234 56700');
  await tick(page, 'Mehendi').click();
  await looksRight(page, 'import-mend');
  await button(page, 'Use this row').click();
  await tick(page, '4 need a look').waitFor();
  await button(page, /^Neil Fernandes/).click();
  await button(page, 'Leave out').click();
  await tick(page, 'Skipped: 3').click();
  await button(page, /^No name/).click();
  await button(page, 'Use this row').click();
  await sees(page, 'Please fill this in.');
  await field(page, 'Name').fill('Nani');
  await button(page, 'Use this row').click();
  await tick(page, 'Skipped: 2').waitFor();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  expect(await storedGuests(host)).toHaveLength(1);

  await page.context().setOffline(true);
  await button(page, 'Save 6 invites').click();
  await sees(page, 'This needs a connection');
  await page.context().setOffline(false);
  await button(page, 'Save 6 invites').click();
  await sees(page, '5 invites added, 1 invite changed');
  await looksRight(page, 'import-saved');
  expect(await storedGuests(host)).toMatchObject([
    { name: 'Ravi Menon', phone: '+919123456789', partySizeMax: 3 },
    { name: 'Lakshmi Iyer', phone: '+918123456700', eventIds: [host.sangeet.id, host.pheras.id] },
    { name: 'Tara Menon' },
    { name: 'Verma ji' },
    { name: 'Nani', phone: '+918123456705' },
    { name: '=1+1' },
  ]);
  await button(page, 'See the guest list').click();
  await page.getByRole('tab', { name: 'Guests', selected: true }).waitFor();
});

test('pasted cells with unknown headings are matched by hand, with a country and a default side', async () => {
  const host = await hostWithEvents(site.server);
  const page = await openScreen(host, 'import');
  await button(page, /^Paste cells/).click();
  await field(page, 'Your list').fill(
    'Kaun\tSampark\tNaach\nSam Thomas\t(201) 555-0123\tyes\nPriya Nair\t(201) 555-0124\t',
  );
  await screenshot(page, 'import-paste');
  await button(page, 'Show preview').click();
  await sees(page, "The headings weren't recognised");
  await looksRight(page, 'import-columns');
  await button(page, /^Naach/).click();
  await screenshot(page, 'import-column-choice');
  await choose(page, 'radio', 'Invited to Sangeet');
  await button(page, 'Show preview').click();

  await button(page, /^Country of phones/).click();
  await choose(page, 'radio', 'United States');
  await sees(page, '+1 201 555 0123');
  await button(page, /^Default side/).click();
  await choose(page, 'radio', "Groom's side");
  await sees(page, "Groom's side · up to 1 · Mehendi, Pheras");
  await button(page, 'Save 2 invites').click();
  await sees(page, '2 invites added');
  expect(await storedGuests(host)).toMatchObject([
    {
      name: 'Sam Thomas',
      phone: '+12015550123',
      side: 'groom',
      eventIds: [host.mehendi.id, host.sangeet.id, host.pheras.id],
    },
    { name: 'Priya Nair', eventIds: [host.mehendi.id, host.pheras.id] },
  ]);
});

test('a list without headings needs one tap, and going back keeps what was pasted', async () => {
  const page = await openScreen(await hostWithEvents(site.server), 'import');
  await button(page, /^Paste cells/).click();
  await field(page, 'Your list').fill('Asha Sharma, 8123456789');
  await button(page, 'Show preview').click();
  await sees(page, 'Column 2');
  await button(page, 'Show preview').click();
  await sees(page, 'Row 1 · +91 81234 56789');
  await button(page, 'Back').click();
  await button(page, /^Paste cells/).click();
  expect(await field(page, 'Your list').inputValue()).toBe('Asha Sharma, 8123456789');
});

test('a file that cannot be imported says what to do', async () => {
  const page = await openScreen(await hostWithEvents(site.server), 'import');
  await chooseFile(page, 'guests.pdf', '%PDF-1.7');
  await sees(page, "A PDF can't be imported. Use the .xlsx or CSV");
  await screenshot(page, 'import-refused');
  await button(page, 'Choose another list').click();
  await chooseFile(page, 'huge.csv', Buffer.alloc(limits.importBytes + 1, 'a'));
  await sees(page, 'The file is larger than 10 MB');
});

test('the preview of the longest list draws only the rows in view', async () => {
  const page = await openScreen(await hostWithEvents(site.server), 'import');
  await chooseFile(page, 'everyone.csv', `${csvOf(manyGuests(limits.guestsPerWedding - 1))}\nLast guest,12345`);
  await button(page, 'Save 20000 invites').waitFor();
  await sees(page, 'Guest number 0');
  expect(await button(page, /^Guest number/).count()).toBeLessThan(50);
  await tick(page, '1 needs a look').click();
  await sees(page, 'Row 20001');
});

test('in Hindi on a small phone, with several sheets and at large type', async () => {
  const host = await hostWithEvents(site.server);
  const page = await openScreen(host, 'import', { locale: 'hi-IN', viewport: { width: 320, height: 640 } });
  await sees(page, 'स्प्रेडशीट से');
  await looksRight(page, 'import-start-hindi');
  const workbook = workbookOf({
    'वधू पक्ष': [
      ['नाम', 'मोबाइल', 'संख्या', 'शहर'],
      ['कमला जी एवं परिवार', 8123456701, 'बहुत', 'जयपुर'],
    ],
    Vendors: [
      ['Name', 'Phone'],
      ['Sharma Tents', 8123456709],
    ],
  });
  await chooseFile(page, 'मेहमान.xlsx', workbook, 'फ़ाइल चुनें');
  await sees(page, '“बहुत” से लोगों की संख्या समझ नहीं आई।');
  await sees(page, 'नहीं पढ़े: Vendors, शहर');
  await looksRight(page, 'import-preview-hindi');
  await button(page, /^कॉलम/).click();
  await choose(page, 'radio', 'Vendors');
  await page.getByRole('switch', { name: 'यह शीट लें' }).click();
  await looksRight(page, 'import-columns-hindi');
  await button(page, 'सूची देखें').click();
  await button(page, '2 निमंत्रण सहेजें').waitFor();
  await enlargeText(page);
  await looksRight(page, 'import-preview-large');
});

test('the export has codes only when the switch is on, and imports again with no change', async () => {
  const host = await hostWithEvents(site.server);
  const guest = await addGuest(host, { name: 'आशा शर्मा', phone: '8123456789' });
  const page = await openScreen(host, 'export');
  const plain = await downloadFrom(page, 'Save as CSV');
  expect(plain).toMatch(/^\ufeffName,.*\r\nआशा शर्मा,\(\+91\) 81234 56789/);
  expect(plain).not.toContain(guest.inviteCode);
  await page.getByRole('switch', { name: 'Include invite codes' }).click();
  await looksRight(page, 'export');
  expect(await downloadFrom(page, 'Save as CSV')).toContain(guest.inviteUrl);

  await page.goto('/app/import');
  await chooseFile(page, 'guests.csv', plain);
  await tick(page, 'Same: 1').waitFor();
  expect(await button(page, 'Nothing new to save').isDisabled()).toBe(true);
});
