import { timingSafeEqual } from 'node:crypto';
import { extname } from 'node:path';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { admit, type MemberCaller } from '../../http/gate';
import { route } from '../../http/route';
import { digest, keyedDigest } from '../../lib/random';
import { found, Refusal } from '../../lib/refusal';

type FileRoute = `/files/${string}`;

const contentTypes: Record<string, string> = { '.jpg': 'image/jpeg', '.mp4': 'video/mp4', '.webm': 'video/webm' };

const signatureOf = (secret: string, ...signed: [FileRoute, id: string, weddingId: string, sessionId: string]) =>
  keyedDigest(secret, signed.join(' '));

/** Image and video tags send no token, so the address says which session is asking. */
export function signedUrl({ secret, publicUrl }: Context, caller: MemberCaller, path: FileRoute, id: string): string {
  const { wedding, sessionId } = caller;
  const signature = signatureOf(secret, path, id, wedding.id, sessionId);
  return `${publicUrl}${path}/${id}?pass=${wedding.id}.${sessionId}.${signature}`;
}

/** Null when the header asks for nothing that we split off, such as several ranges. */
function rangeIn(header: string | undefined, bytes: number): { start: number; end: number } | null {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if (first) return { start: Number(first), end: Math.min(last ? Number(last) : Infinity, bytes - 1) };
  return last ? { start: Math.max(bytes - Number(last), 0), end: bytes - 1 } : null;
}

async function sendFile(
  { mediaStore }: Context,
  { weddingId, key }: { weddingId: string; key: string },
  { headers }: FastifyRequest,
  reply: FastifyReply,
) {
  // A browser may keep a copy, but must ask before each use. A file never changes, so its key is its version.
  const etag = `"${digest(key)}"`;
  reply.headers({ etag, 'cache-control': 'private, no-cache', 'accept-ranges': 'bytes' });
  if (headers['if-none-match'] === etag) return reply.code(304).send();

  const file = found(await mediaStore.open(weddingId, key));
  const range = rangeIn(headers.range, file.bytes);
  const { start, end } = range ?? { start: 0, end: file.bytes - 1 };
  if (start > end) {
    await file.close();
    return reply.code(416).header('content-range', `bytes */${file.bytes}`).send();
  }
  if (range) reply.code(206).header('content-range', `bytes ${start}-${end}/${file.bytes}`);
  return reply
    .headers({ 'content-type': contentTypes[extname(key)], 'content-length': end - start + 1 })
    .send(file.read({ start, end }));
}

interface SignedFileRoute {
  path: FileRoute;
  summary: string;
  /** The file's key, if the caller may see it now. */
  keyFor: (caller: MemberCaller, id: string) => Promise<string | null | undefined>;
}

/** Serves what `signedUrl` points to, checking the session's present rights on every read. */
export function signedFileRoute(app: FastifyInstance, context: Context, { path, summary, keyFor }: SignedFileRoute) {
  route(app, {
    method: 'GET',
    url: `${path}/:id` as '/files/:id',
    summary,
    access: 'public',
    query: z.object({ pass: z.string().optional() }),
    async handler({ params, query, request, reply }) {
      const [weddingId = '', sessionId = '', signature = ''] = query.pass?.split('.') ?? [];
      const expected = signatureOf(context.secret, path, params.id, weddingId, sessionId);
      // Digests, since the comparison needs equal lengths.
      if (!timingSafeEqual(Buffer.from(digest(signature)), Buffer.from(digest(expected)))) {
        throw new Refusal('not_found');
      }
      const caller = await admit(context.db.read, sessionId, 'member', weddingId);
      return sendFile(context, { weddingId, key: found(await keyFor(caller, params.id)) }, request, reply);
    },
  });
}
