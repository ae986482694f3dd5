import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { errorCatalogue } from '@wedding/contract/errors';
import { limits } from '@wedding/contract/limits';
import type { ImportOptions, ImportResult, ImportSheet } from '@wedding/contract/schemas/import';
import type { PhoneContact } from '../services/addressBook';
import { saveFile } from '../services/files';
import { pickListFile } from '../services/listFile';
import { randomId } from '../services/randomId';
import { readBytes, send } from './client';
import { isRefusal, Refusal } from './failure';
import { rereadGuests } from './guestCache';

/** A list on its way in: a file, or text with a tab between cells. */
export interface ListSource {
  id: string;
  label: string;
  content: Blob | string;
}

export const textSource = (label: string, content: string): ListSource => ({ id: randomId(), label, content });

export function contactsSource(label: string, contacts: PhoneContact[]): ListSource {
  const quoted = (cell: string) => `"${cell.replace(/"/g, '""')}"`;
  const rows = contacts.map(({ name, phones }) => `${quoted(name)}\t${quoted(phones.join(' / '))}`);
  return textSource(label, ['Name\tPhone', ...rows].join('\n'));
}

export async function pickFileSource(): Promise<ListSource | null> {
  const file = await pickListFile();
  if (!file) return null;
  // The server would say the same, but only after a long upload.
  if (file.size > limits.importBytes) {
    const [status, message] = errorCatalogue.import_too_large;
    throw new Refusal(status, { code: 'import_too_large', message });
  }
  return { id: randomId(), label: file.name, content: await file.toFormPart() };
}

function upload(source: ListSource, options: ImportOptions, config: AxiosRequestConfig): Promise<ImportResult> {
  const form = new FormData();
  form.append('options', JSON.stringify(options));
  form.append('file', source.content);
  const headers = { ...config.headers, 'Content-Type': 'multipart/form-data' };
  return send('POST', '/guests/import', form, { ...config, headers, timeout: 120_000 });
}

/** What saving would do. The last preview stays on screen while the next one is made. */
export const useImportPreview = (source: ListSource, options: ImportOptions) =>
  useQuery({
    // The id stands for the content, which may be megabytes.
    queryKey: ['importPreview', source.id, options],
    queryFn: ({ signal }) => upload(source, options, { params: { dryRun: true }, signal }),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
    meta: { refreshOn: ['events.changed'] },
  });

/** The columns of a list in which the server recognised no names. */
export const sheetsToMatch = (error: unknown): ImportSheet[] | undefined =>
  isRefusal(error, 'import_columns_needed') ? (error.reply.sheets as ImportSheet[]) : undefined;

/** `key` stays the same for as long as the options do, so that a save can be repeated after a lost reply. */
export function useSaveImport(source: ListSource) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ options, key }: { options: ImportOptions; key: string }) =>
      upload(source, options, { headers: { 'Idempotency-Key': key } }),
    onSuccess: () => void rereadGuests(client),
    gcTime: 0,
  });
}

const saveCsv = async (url: string, name: string, params?: object) =>
  saveFile({ name, mimeType: 'text/csv', bytes: await readBytes(url, params) });

export const useListTemplate = () =>
  useMutation({ mutationFn: () => saveCsv('/guests/template.csv', 'guest-list-template.csv') });

export const useGuestExport = () =>
  useMutation({
    mutationFn: ({ codes }: { codes: boolean }) =>
      saveCsv('/guests/export.csv', codes ? 'guests-with-codes.csv' : 'guests.csv', { codes }),
  });
