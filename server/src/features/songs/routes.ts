import { listOf, pageQuery } from '@wedding/contract/schemas/common';
import { newSongRequest, songDecision, songRequest } from '@wedding/contract/schemas/songs';
import type { Feature } from '../../context';
import { createOnce } from '../../http/create-once';
import { JsonText, route } from '../../http/route';
import { decideSong, readSong, requestSong, songPage } from './songs';

export const songRoutes: Feature = (app, context) => {
  const { db } = context;

  route(app, {
    method: 'GET',
    url: '/song-requests',
    summary: 'Song requests, oldest first. A guest gets only their own',
    access: 'member',
    query: pageQuery,
    response: listOf(songRequest),
    handler: async ({ caller, query }) => JsonText.of(await songPage(db.read, caller, query.cursor)),
  });

  route(app, {
    method: 'POST',
    url: '/song-requests',
    summary: "Request a song while one of the guest's events is in progress",
    access: 'guest',
    body: newSongRequest,
    response: songRequest,
    handler: async ({ caller, body, request }) =>
      readSong(db.read, caller, await createOnce(context, request, (tx) => requestSong(context, tx, caller, body))),
  });

  route(app, {
    method: 'PATCH',
    url: '/song-requests/:id',
    summary: 'Mark a request played or rejected',
    access: 'host',
    body: songDecision,
    response: songRequest,
    handler: ({ caller, params, body }) => decideSong(context, caller, params.id, body),
  });
};
