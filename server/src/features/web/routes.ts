import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import staticFiles from '@fastify/static';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Feature } from '../../context';
import { route } from '../../http/route';
import { invitePage } from './invite-page';
import { findWeddingBySlug } from './queries';

/** Their names hold a hash of their content. */
const buildFolders = ['assets', 'fonts'];
const namedFiles = ['link-preview.jpg', 'service-worker.js'];

function sendPage(html: string, request: FastifyRequest, reply: FastifyReply) {
  // The service worker tells our page from a Wi-Fi login page by x-app-page.
  reply
    .type('text/html; charset=utf-8')
    .headers({ 'x-app-page': '1', 'x-robots-tag': 'noindex, nofollow', vary: 'accept-encoding' });
  if (!request.headers['accept-encoding']?.includes('gzip')) return html;
  reply.header('content-encoding', 'gzip');
  return gzipSync(html);
}

export const webRoutes: Feature = async (app, context) => {
  const { webDir, db } = context;
  if (!webDir) return;
  const page = await readFile(join(webDir, 'index.html'), 'utf8');
  await app.register(staticFiles, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    index: false,
  });
  const open = { method: 'GET', access: 'public' } as const;

  for (const url of ['/', '/app', '/app/*']) {
    route(app, {
      ...open,
      url,
      summary: 'The web app',
      handler: ({ request, reply }) => sendPage(page, request, reply),
    });
  }

  route(app, {
    ...open,
    url: '/i/:slug',
    summary: "An invite link's page: the web app, with the couple and dates in its first HTML",
    async handler({ params, request, reply }) {
      const wedding = await findWeddingBySlug(db.read, params.slug);
      // The app still starts, and says what became of the code.
      if (!wedding) reply.code(404);
      return sendPage(wedding ? invitePage(page, wedding, context.publicUrl) : page, request, reply);
    },
  });

  for (const url of [...buildFolders.map((folder) => `/${folder}/*`), ...namedFiles.map((file) => `/${file}`)]) {
    route(app, {
      ...open,
      url,
      summary: 'A file of the web app',
      handler: ({ request, reply }) =>
        reply
          .header('cache-control', url.endsWith('*') ? 'public, max-age=31536000, immutable' : 'no-cache')
          .header('vary', 'accept-encoding')
          .header('cross-origin-resource-policy', 'cross-origin')
          .sendFile(url.replace('*', () => (request.params as Record<'*', string>)['*'])),
    });
  }
};
