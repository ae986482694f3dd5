import { readFileSync } from 'node:fs';
import type { ErrorReply } from '@wedding/contract/errors';
import type { List } from '@wedding/contract/schemas/common';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { ImportOptions, ImportResult, ImportRow } from '@wedding/contract/schemas/import';
import escapeHtml from 'escape-html';
import { strToU8, zipSync } from 'fflate';
import { addEvent, hostWithWedding, type Client, type TestHost, type TestServer } from '../support';

type Content = string | Uint8Array;

export const sampleList = (name: string) => readFileSync(new URL(`../fixtures/guest-lists/${name}`, import.meta.url));

export function listForm(content: Content, options?: ImportOptions): FormData {
  const form = new FormData();
  form.set('file', new Blob([content as Uint8Array<ArrayBuffer>]), 'list');
  if (options) form.set('options', JSON.stringify(options));
  return form;
}

export const preview = (host: Client, content: Content, options?: ImportOptions) =>
  host.post<ImportResult>('/guests/import?dryRun=true', listForm(content, options));

export const importList = (host: Client, content: Content, options?: ImportOptions) =>
  host.post<ImportResult>('/guests/import', listForm(content, options));

export async function refusalOf(host: Client, content: Content, options?: ImportOptions): Promise<ErrorReply> {
  const { status, body } = await host.send<ErrorReply>('POST', '/guests/import', listForm(content, options));
  return { status, ...body };
}

export const storedGuests = async (host: Client) => (await host.get<List<Guest>>('/guests')).items;

export const codesOf = (row?: ImportRow) => row?.problems.map(({ code }) => code);

export type HostWithEvents = TestHost & Record<'mehendi' | 'sangeet' | 'pheras', WeddingEvent>;

/** The wedding of Meera and Kabir that the sample lists are written for. */
export async function hostWithEvents(server: TestServer): Promise<HostWithEvents> {
  const host = await hostWithWedding(server);
  return Object.assign(host, {
    mehendi: await addEvent(host, { name: 'Mehendi', type: 'mehendi' }),
    sangeet: await addEvent(host, { name: 'Sangeet', type: 'sangeet', mealsOn: true }),
    pheras: await addEvent(host, { name: 'Pheras', type: 'ceremony' }),
  });
}

export const eventNames = ({ mehendi, sangeet, pheras }: HostWithEvents, eventIds: string[]) =>
  [mehendi, sangeet, pheras].filter(({ id }) => eventIds.includes(id)).map(({ name }) => name);

type Cell = string | number | null;

const cellXml = (cell: Cell, address: string) => {
  if (cell === null) return '';
  return typeof cell === 'number'
    ? `<c r="${address}"><v>${cell}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${escapeHtml(cell)}</t></is></c>`;
};

const rowsXml = (rows: Cell[][]) =>
  rows
    .map(
      (cells, row) =>
        `<row r="${row + 1}">${cells.map((cell, at) => cellXml(cell, `${String.fromCharCode(65 + at)}${row + 1}`)).join('')}</row>`,
    )
    .join('');

/** An .xlsx with these sheets, each given as rows of cells or as the XML of its rows. */
export function workbookOf(sheets: Record<string, Cell[][] | string>): Uint8Array {
  const each = (xml: (name: string, index: number) => string) => Object.keys(sheets).map(xml).join('');
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = Object.values(sheets).map((rows, index): [string, string] => [
    `xl/worksheets/sheet${index}.xml`,
    `<worksheet><sheetData>${typeof rows === 'string' ? rows : rowsXml(rows)}</sheetData></worksheet>`,
  ]);
  parts.push(
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${relations}"><sheets>${each((name, index) => `<sheet name="${escapeHtml(name)}" r:id="s${index}"/>`)}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${each((_, index) => `<Relationship Id="s${index}" Type="${relations}/worksheet" Target="worksheets/sheet${index}.xml"/>`)}</Relationships>`,
    ],
  );
  return zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, strToU8(xml)])), { level: 1 });
}

export const manyGuests = (count: number): Cell[][] => [
  ['Name', 'Phone', 'Side', 'Party size', 'Mehendi'],
  ...Array.from({ length: count }, (_, n) => [
    `Guest number ${n}`,
    8123400000 + n,
    n % 2 ? 'Bride' : 'Groom',
    1 + (n % 5),
    n % 3 ? 'Yes' : null,
  ]),
];

export const csvOf = (rows: Cell[][]): string => rows.map((cells) => cells.join(',')).join('\r\n');
