import { constants, gzip } from 'node:zlib';
import type { onSendHookHandler } from 'fastify';

/** A smaller reply fits a connection's first round trip as it is. */
const SMALLEST = 14 * 1024;
const options = { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 };

/** A reply that is kept in memory is compressed once. */
const compressedCopies = new WeakMap<Buffer, Buffer>();

/** Compresses large replies off the main thread. Files are streams, and pass untouched. */
export const compressLarge: onSendHookHandler = (request, reply, payload, done) => {
  const isLarge = (typeof payload === 'string' || Buffer.isBuffer(payload)) && payload.length >= SMALLEST;
  if (!isLarge || reply.hasHeader('content-encoding')) return done();
  reply.header('vary', 'accept-encoding');
  if (!request.headers['accept-encoding']?.includes('gzip')) return done();

  const bytes = typeof payload === 'string' ? Buffer.from(payload) : payload;
  function send(compressed: Buffer): void {
    compressedCopies.set(bytes, compressed);
    reply.header('content-encoding', 'gzip');
    done(null, compressed);
  }
  const earlier = compressedCopies.get(bytes);
  if (earlier) return send(earlier);
  gzip(bytes, options, (error, compressed) => (error ? done(error) : send(compressed)));
};
