import { listOf } from '@wedding/contract/schemas/common';
import { media, mediaChange, mediaQuery, newMedia } from '@wedding/contract/schemas/media';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context, Feature } from '../../context';
import { createOnce } from '../../http/create-once';
import { parseInput } from '../../http/errors';
import { admit, type MemberCaller } from '../../http/gate';
import { JsonText, route } from '../../http/route';
import { checkMayEnter } from '../circles/queries';
import { findSeenMedia, FULL_FILES, mediaPage, readMedia, THUMBNAIL_FILES, toMedia } from './feed';
import { addMedia, deleteMedia, moderateMedia, prepareFiles } from './media';
import { receiveFiles } from './receive';
import { signedFileRoute } from './signed-files';
import { withUpload } from './uploads';

const mediaFiles = z.object({ file: z.string(), poster: z.string().optional() });

const receiveMedia = (context: Context, { wedding, sessionId }: MemberCaller, request: FastifyRequest) =>
  withUpload(context, wedding.id, async (upload) => {
    const { fields, paths } = await receiveFiles(request, upload.folder, {
      file: ({ kind }) => (kind === 'photo' ? kind : 'video'),
      poster: () => 'photo',
    });
    const details = parseInput(newMedia, fields);
    const { file, poster } = parseInput(mediaFiles, paths);
    const fileName = await prepareFiles(upload, details.kind, file, poster);

    return createOnce(context, request, async (tx) => {
      // Rights and moderation may have changed during a slow upload.
      const uploader = await admit(tx, sessionId, 'member', wedding.id);
      if (details.circleId) await checkMayEnter(tx, uploader, details.circleId);
      return addMedia(context, tx, uploader, { ...details, upload, fileName });
    });
  });

export const mediaRoutes: Feature = (app, context) => {
  const { db } = context;

  route(app, {
    method: 'GET',
    url: '/media',
    summary: "Moments, or one circle's wall, newest first",
    access: 'member',
    query: mediaQuery,
    response: listOf(media),
    handler: async ({ caller, query }) => JsonText.of(await mediaPage(context, caller, query)),
  });

  route(app, {
    method: 'POST',
    url: '/media',
    summary: 'Share a photo or video. Multipart: file, kind (photo or video), and optionally caption, circleId, poster',
    access: 'member',
    response: media,
    async handler({ caller, request }) {
      const id = await receiveMedia(context, caller, request);
      return toMedia(context, caller, await readMedia(db.read, caller.wedding.id, id));
    },
  });

  route(app, {
    method: 'PATCH',
    url: '/media/:id',
    summary: 'Approve or hide an item',
    access: 'host',
    body: mediaChange,
    response: media,
    handler: async ({ caller, params, body }) =>
      toMedia(context, caller, await moderateMedia(context, caller.wedding.id, params.id, body)),
  });

  route(app, {
    method: 'DELETE',
    url: '/media/:id',
    summary: 'Delete an item and its files, as its uploader or a host',
    access: 'member',
    handler: ({ caller, params }) => deleteMedia(context, caller, params.id),
  });

  signedFileRoute(app, context, {
    path: FULL_FILES,
    summary: "An item's file, at its `url`",
    keyFor: async (caller, id) => (await findSeenMedia(db.read, caller, id))?.storageKey,
  });

  signedFileRoute(app, context, {
    path: THUMBNAIL_FILES,
    summary: "An item's thumbnail, at its `thumbUrl`",
    keyFor: async (caller, id) => (await findSeenMedia(db.read, caller, id))?.thumbKey,
  });
};
