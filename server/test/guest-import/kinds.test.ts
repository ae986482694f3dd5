import type { ImportOptions, ImportSheet } from '@wedding/contract/schemas/import';
import { describe, expect, test } from 'vitest';
import { addEvent, hostWithWedding } from '../support';
import { serverForFile } from '../support/use-server';
import { codesOf, eventNames, hostWithEvents, preview, refusalOf, workbookOf } from './support';

const server = await serverForFile();
const host = await hostWithEvents(server);

/** Each row as "line name | phone | side | size", with its problems. */
async function read(content: string | Uint8Array, options?: ImportOptions) {
  const { rows } = await preview(host, content, options);
  return rows.map((row) => {
    const fields = row.action === 'skip' ? ['skip'] : [row.name, row.phone ?? '-', row.side, row.partySizeMax];
    return `${row.line} ${[...fields, ...(codesOf(row) ?? [])].join(' | ')}`;
  });
}
const invitations = async (content: string) =>
  (await preview(host, content)).rows.map((row) =>
    [...eventNames(host, row.eventIds), ...(codesOf(row) ?? [])].join(' '),
  );

describe('text files', () => {
  const list = 'Name\tPhone\nकमला जी\t8123456701\n';
  test.each([
    ['UTF-8', Buffer.from(list)],
    ['UTF-16', Buffer.from(`\ufeff${list}`, 'utf16le')],
    ['big-endian UTF-16', Buffer.from(`\ufeff${list}`, 'utf16le').swap16()],
    ['old Mac line ends', list.replaceAll('\n', '\r')],
    ['a sep= line', `sep=;\r\n${list.replaceAll('\t', ';')}`],
    ['bars', list.replaceAll('\t', '|')],
  ])('%s', async (_, content) => {
    expect(await read(content)).toEqual(['2 कमला जी | +918123456701 | both | 1']);
  });

  test('a dividing line is no guest, and wide digits count', async () => {
    expect(await read('Name,Pax\nAsha,３\n*****,\n```')).toEqual([
      '2 Asha | - | both | 3',
      '3 skip | no_name',
      '4 skip | no_name',
    ]);
  });

  test('commas in a title and a line break in a cell move nothing', async () => {
    expect(await read('Jaipur, February, 2027\nName;Address;Pax\nAsha;"1 MG Road,\nPune";2\nRavi;;3')).toEqual([
      '3 Asha | - | both | 2',
      '4 Ravi | - | both | 3',
    ]);
  });

  test('a stray quote is text in pasted cells, and refused with its row in CSV', async () => {
    expect(await read('Name\tPax\n"Bunty" Sharma\t2\nRavi\t3')).toEqual([
      '2 "Bunty" Sharma | - | both | 2',
      '3 Ravi | - | both | 3',
    ]);
    expect(await refusalOf(host, 'Name,Pax\nAsha,1\n"Bunty,2\nRavi,3')).toMatchObject({
      code: 'import_broken_quote',
      line: 3,
    });
  });

  test('names that Excel turned into question marks are not imported', async () => {
    expect(await read('Name,Phone\n???? ??,8123456701')).toEqual(['2 skip | name_garbled']);
  });
});

describe("planners' sheets", () => {
  test.each([
    'नाम,मोबाइल नंबर,पक्ष,कुल सदस्य',
    'मेहमान का नाम,फ़ोन,तरफ़,संख्या',
    'Name / नाम,Mobile (with country code),Side (Bride/Groom),# of Guests',
    'guest_name,phoneNumber,Bride / Groom,partySizeMax',
    'Guest,Contact,Invited by,Guests',
    'Guests,WhatsApp No.,Whose side,No. of Pax',
    'Family Name,Contact Number,Family,Total',
  ])('headed %s', async (header) => {
    expect(await read(`${header}\nAsha,8123456701,वधू पक्ष,३`)).toEqual(['2 Asha | +918123456701 | bride | 3']);
  });

  test('sections, repeated headings in another order, and subtotals', async () => {
    const list =
      "Bride's side\nName,Phone,Pax\nAsha,8123456701,2\nMeera\nSubtotal,,3\n\nGROOM SIDE\nPax,Name,Phone\n4,Ravi,8123456702\n7,Grand Total,";
    expect(await read(list)).toEqual([
      '3 Asha | +918123456701 | bride | 2',
      '4 Meera | - | bride | 1',
      '5 skip | totals_row',
      '7 skip | heading_row',
      '8 skip | heading_row',
      '9 Ravi | +918123456702 | groom | 4',
      '10 skip | totals_row',
    ]);
  });

  test('a workbook with a cover, a sheet for each side, and vendors', async () => {
    const workbook = workbookOf({
      Cover: [['Meera & Kabir'], ['Jaipur']],
      "Meera's side": [
        ['Name', 'Mobile'],
        ['Asha', 918123456701],
      ],
      Ladkewale: [[], [null, 'Name', 'Mobile'], [null, 'José', 447400123456]],
      Vendors: [
        ['Name', 'Phone'],
        ['Sharma Tents', 8123456709],
      ],
    });
    const guests = ['2 Asha | +918123456701 | bride | 1', '3 José | +447400123456 | groom | 1 | phone_plus_added'];
    expect(await read(workbook)).toEqual(guests);
    expect((await preview(host, workbook)).sheets.map(({ used }) => used)).toEqual([false, true, true, false]);
    expect(await read(workbook, { sheets: [{ sheet: 1, used: false }] })).toEqual(guests.slice(1));
  });

  test.each([
    ["Bride's friend", 'bride'],
    ['Friend of Kabir', 'groom'],
    ['Bride & Groom', 'both'],
    ['लड़के वाले', 'groom'],
    ['Ladki wale', 'bride'],
    ['Office', 'both | 1 | side_unreadable'],
  ])('the side "%s"', async (cell, side) => {
    expect((await read(`Name,Side\nAsha,${cell}`))[0]).toContain(`| ${side}`);
  });

  test.each([
    ['2 adults 1 child', '3'],
    ['2A+2C', '4'],
    ['3.0', '3'],
    ['two', '2'],
    ['4 people', '4'],
    ['2-3', '1 | size_unreadable'],
    ['2.5', '1 | size_unreadable'],
    ['0', '1 | size_unreadable'],
    ['14', '10 | size_too_big'],
  ])('the size "%s"', async (cell, size) => {
    expect(await read(`Name,Pax\nAsha,${cell}`)).toEqual([`2 Asha | - | both | ${size}`]);
  });
});

describe('address books', () => {
  test('Outlook: the mobile wins, and faxes, spouse and children are passed over', async () => {
    const list =
      "Title,First Name,Middle Name,Last Name,Assistant's Phone,Business Fax,Business Phone,Home Phone,Mobile Phone,Children,Manager's Name,Spouse\n" +
      'Mr.,Sam,,Thomas,+1 201 555 0100,+1 201 555 0101,+1 201 555 0102,,+1 201 555 0123,Diya,Pat,Ann';
    expect(await read(list)).toEqual(['2 Sam Thomas | +12015550123 | both | 1']);
  });

  test('Google: labels, and several numbers in a cell', async () => {
    const list =
      'Name,Given Name,Family Name,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value\n' +
      'Sam Thomas,Sam,Thomas,Home,+1 201 555 0100,Mobile,+1 201 555 0123\n' +
      'Asha Sharma,Asha,Sharma,Other,011 2345 6789 ::: 98123 45678,,';
    expect(await read(list)).toEqual([
      '2 Sam Thomas | +12015550123 | both | 1',
      '3 Asha Sharma | +919812345678 | both | 1 | phone_several',
    ]);
  });
});

describe("wedding websites' exports", () => {
  test('partners, children and additional guests add up', async () => {
    const list =
      'First Name,Last Name,Partner First Name,Partner Last Name,Child 1 First Name,Child 1 Last Name,Additional Guest 1\n' +
      'Priya,Nair,Arjun,Nair,Diya,Nair,Nani\nSam,Thomas,,,,,';
    expect(await read(list)).toEqual(['2 Priya Nair | - | both | 4', '3 Sam Thomas | - | both | 1']);
  });

  test('a plus-one who is both allowed and named counts once', async () => {
    expect(await read('Name,Plus One?,Plus One Name\nA,Yes,Bo\nB,No,\nC,+1,\nD,maybe,')).toEqual([
      '2 A | - | both | 2',
      '3 B | - | both | 1',
      '4 C | - | both | 2',
      '5 D | - | both | 1 | size_unreadable',
    ]);
  });

  test('parties by number are named after their people, and a given size beats the count', async () => {
    expect(await read('Party ID,First Name,Last Name\n7,Priya,Nair\n8,Sam,Thomas\n7,Arjun,Nair')).toEqual([
      '2 Priya Nair & Arjun Nair | - | both | 2',
      '3 Sam Thomas | - | both | 1',
    ]);
    expect(await read('Household,Name,Party size\nGills,A,5\nGills,B,\nRaos,C,1\nRaos,D,1\nDas,E,2\nDas,F,2')).toEqual([
      '2 Gills | - | both | 5',
      '4 Raos | - | both | 2',
      '6 Das | - | both | 2',
    ]);
  });

  test('numbers under "Party" merge nobody', async () => {
    expect(await read('Name,Party\nAsha,2\nRavi,2')).toHaveLength(2);
  });

  test('an answer shows an invitation, but a column of awaited answers shows nothing', async () => {
    expect(await invitations('Name,Sangeet - RSVP\nA,Attending\nB,No Response\nC,')).toEqual([
      'Mehendi Sangeet Pheras',
      'Mehendi Sangeet Pheras',
      'Mehendi Pheras',
    ]);
    expect(await invitations('Name,Sangeet RSVP\nA,Yes\nC,')).toEqual([
      'Mehendi Sangeet Pheras',
      'Mehendi Sangeet Pheras',
    ]);
  });
});

describe('event columns', () => {
  test('other spellings, ticks, counts and the two senses of x', async () => {
    expect(await invitations('Name,Mehndi (12 Feb),संगीत,Wedding\nA,x,✓,2\nB,,x,0\nC,x,perhaps,')).toEqual([
      'Mehendi Sangeet Pheras',
      'no_events',
      'Mehendi Sangeet event_unreadable',
    ]);
  });

  test('under a merged heading', async () => {
    expect(await invitations('Name,Phone,Functions,,\n,,Mehendi,Sangeet,Pheras\nA,8123456701,Y,,Y')).toEqual([
      'Mehendi Pheras',
    ]);
  });

  test('one column that lists them', async () => {
    expect(await invitations('Name,Invited to\nA,"Sangeet, Pheras"\nB,All\nC,Mehndi & Cocktail')).toEqual([
      'Sangeet Pheras',
      'Mehendi Sangeet Pheras',
      'Mehendi Sangeet Pheras event_unknown',
    ]);
  });

  test('an event for selected guests takes only those whom the file names', async () => {
    const other = await hostWithWedding(server);
    const haldi = await addEvent(other, { name: 'Haldi', type: 'haldi', audience: 'selected' });
    expect((await preview(other, 'Name\nA')).rows[0]?.eventIds).toEqual([]);
    expect((await preview(other, 'Name,Haldi\nA,Yes')).rows[0]?.eventIds).toEqual([haldi.id]);
  });
});

describe("the host's choices", () => {
  test.each([
    ['unknown headings', 'Kaun,Kitne,Sampark\nAsha,3,8123456701', 1],
    ['no headings', 'Asha,3,8123456701', 0],
  ])('%s are matched by hand, from suggestions', async (_, list, headerLine) => {
    const refusal = await refusalOf(host, list);
    expect(refusal).toMatchObject({ status: 422, code: 'import_columns_needed', sheets: [{ headerLine }] });
    const columns = (refusal.sheets as ImportSheet[])[0]?.columns ?? [];
    expect(columns.map(({ samples }) => samples)).toEqual([['Asha'], ['3'], ['8123456701']]);
    const meanings = columns.map(({ meaning }) => meaning);
    expect(await read(list, { sheets: [{ sheet: 0, meanings }] })).toEqual([
      `${headerLine + 1} Asha | +918123456701 | both | 3`,
    ]);
  });

  test('country and default side', async () => {
    const list = 'Name,Country code,Phone,Side\nSam,,(201) 555-0123,\nJo,44,07400 123456,Bride';
    expect(await read(list, { country: 'us', defaultSide: 'groom' })).toEqual([
      '2 Sam | +12015550123 | groom | 1',
      '3 Jo | +447400123456 | bride | 1',
    ]);
    expect(await refusalOf(host, list, { country: 'XX' })).toMatchObject({ status: 400, fields: { country: {} } });
  });

  test('mended rows', async () => {
    const list = 'Name,Phone,Side,Pax\nAsha,9.18123E+11,?x,+fam\n,8123456702,,\nRavi,,,\nTara,12,,';
    const mends = [
      { line: 2, phone: '81234 56701', side: 'bride' as const, partySizeMax: 4 },
      { line: 3, name: 'Neil' },
      { line: 4, leaveOut: true },
      { line: 5, phone: '' },
    ];
    expect(await read(list, { mends })).toEqual([
      '2 Asha | +918123456701 | bride | 4',
      '3 Neil | +918123456702 | both | 1',
      '4 skip | left_out',
      '5 Tara | - | both | 1',
    ]);
  });
});
