import { listOf, pageQuery } from '@wedding/contract/schemas/common';
import { newWish, wish } from '@wedding/contract/schemas/wishes';
import type { FastifyRequest } from 'fastify';
import type { Context, Feature } from '../../context';
import { pageByTime } from '../../db/paging';
import { createOnce } from '../../http/create-once';
import { parseInput } from '../../http/errors';
import { admit, type GuestCaller } from '../../http/gate';
import { route } from '../../http/route';
import { found } from '../../lib/refusal';
import { PHOTO, writePhoto } from '../media/photos';
import { receiveFiles } from '../media/receive';
import { signedFileRoute } from '../media/signed-files';
import { withUpload, type Upload } from '../media/uploads';
import { addWish, findSeenWish, toWish, WISH_FILES, wishesSeenBy } from './wishes';

function receiveWish(context: Context, { wedding, sessionId }: GuestCaller, request: FastifyRequest): Promise<string> {
  const save = (input: unknown, photo?: Upload) => {
    const { text } = parseInput(newWish, input ?? {});
    return createOnce(context, request, async (tx) => {
      // The invite may have ended during a slow upload.
      const { guest } = await admit(tx, sessionId, 'guest');
      return addWish(context, tx, { weddingId: wedding.id, guestId: guest.id, text }, photo);
    });
  };
  if (!request.isMultipart()) return save(request.body);

  return withUpload(context, wedding.id, async (upload) => {
    const { fields, paths } = await receiveFiles(request, upload.folder, { photo: () => 'photo' });
    if (!paths.photo) return save(fields);
    await writePhoto(paths.photo, upload.folder);
    await upload.finish([PHOTO]);
    return save(fields, upload);
  });
}

export const wishRoutes: Feature = (app, context) => {
  const { db } = context;

  route(app, {
    method: 'GET',
    url: '/wishes',
    summary: "Newest first: all of them for a host, a guest's own for a guest",
    access: 'member',
    query: pageQuery,
    response: listOf(wish),
    handler: ({ caller, query }) =>
      pageByTime(wishesSeenBy(db.read, caller), 'wishes', query.cursor, (row) => toWish(context, caller, row)),
  });

  route(app, {
    method: 'POST',
    url: '/wishes',
    summary: 'Send the couple a wish: {text} as JSON, or multipart with text and photo',
    access: 'guest',
    response: wish,
    async handler({ caller, request }) {
      const id = await receiveWish(context, caller, request);
      return toWish(context, caller, found(await findSeenWish(db.read, caller, id)));
    },
  });

  signedFileRoute(app, context, {
    path: WISH_FILES,
    summary: "A wish's photo, at its `photoUrl`",
    keyFor: async (caller, id) => (await findSeenWish(db.read, caller, id))?.photoKey,
  });
};
