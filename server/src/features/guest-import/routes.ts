import { exportQuery, importQuery, importResult } from '@wedding/contract/schemas/import';
import type { FastifyReply } from 'fastify';
import type { Feature } from '../../context';
import { createOnce } from '../../http/create-once';
import { JsonText, route } from '../../http/route';
import { exportGuests, templateFor } from './export';
import { previewImport, readList, saveImport } from './import-guests';
import { readUpload } from './upload';

function asDownload(reply: FastifyReply, fileName: string, csv: string): string {
  reply.type('text/csv; charset=utf-8').header('content-disposition', `attachment; filename="${fileName}"`);
  return csv;
}

export const guestImportRoutes: Feature = (app, context) => {
  route(app, {
    method: 'POST',
    url: '/guests/import',
    summary: 'Import the multipart `file` (.xlsx, CSV or TSV), with optional JSON `options`. `dryRun` only previews',
    access: 'host',
    query: importQuery,
    response: importResult,
    async handler({ caller, query, request }) {
      const list = await readList(caller, await readUpload(request));
      return JsonText.of(
        await (query.dryRun
          ? previewImport(context, list)
          : saveImport(context, list, (work) => createOnce(context, request, work))),
      );
    },
  });

  route(app, {
    method: 'GET',
    url: '/guests/template.csv',
    summary: "The headings of a list for this wedding's events",
    access: 'host',
    handler: ({ caller, reply }) => asDownload(reply, 'guest-list-template.csv', templateFor(caller)),
  });

  route(app, {
    method: 'GET',
    url: '/guests/export.csv',
    summary: 'Guests with their answers, meals and check-ins. Invite codes only with `codes`',
    access: 'host',
    query: exportQuery,
    handler: async ({ caller, query, reply }) =>
      asDownload(reply, 'guests.csv', await exportGuests(context, caller, query.codes ?? false)),
  });
};
