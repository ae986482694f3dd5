import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { limits } from '@wedding/contract/limits';
import { inMegabytes, type MediaKind } from '@wedding/contract/rules/media';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../lib/refusal';

const maxBytes = { photo: limits.photoBytes, video: limits.videoBytes };
const FIELD_BYTES = 16 * 1024;

export const tooLarge = (kind: MediaKind) => new Refusal(`${kind}_too_large`, { limit: inMegabytes(maxBytes[kind]) });

/** Tells the disk's failures, which are ours, from those of what was sent. */
export const isDiskFailure = (error: unknown): boolean => {
  const { syscall, code } = error as NodeJS.ErrnoException;
  return syscall !== undefined && code !== 'ECONNRESET';
};

const atMost = (kind: MediaKind) =>
  async function* (chunks: AsyncIterable<Buffer>) {
    let bytes = 0;
    for await (const chunk of chunks) {
      if ((bytes += chunk.length) > maxBytes[kind]) throw tooLarge(kind);
      yield chunk;
    }
  };

type KindOf = (fields: Record<string, unknown>) => MediaKind;

interface Received<Name extends string> {
  fields: Record<string, unknown>;
  /** Where each file was written. */
  paths: Partial<Record<Name, string>>;
}

/**
 * Streams a multipart body into a folder. `expected` names the files that may come, each with the kind whose size
 * limit holds, going by the fields that have arrived before it.
 */
export async function receiveFiles<Name extends string>(
  request: FastifyRequest,
  folder: string,
  expected: Record<Name, KindOf>,
): Promise<Received<Name>> {
  if (!request.isMultipart()) throw new Refusal('invalid_input', { message: 'Send multipart/form-data.' });
  const kinds = Object.values<KindOf>(expected).map((kindOf) => kindOf({}));
  const mostBytes = kinds.reduce((sum, kind) => sum + maxBytes[kind], limits.jsonBytes);
  if (Number(request.headers['content-length']) > mostBytes)
    throw tooLarge(kinds.includes('video') ? 'video' : 'photo');

  const { fields, paths }: Received<Name> = { fields: {}, paths: {} };
  const parts = request.parts({
    limits: { fileSize: Infinity, files: kinds.length, fields: 10, fieldSize: FIELD_BYTES },
  });
  try {
    for await (const part of parts) {
      const name = part.fieldname as Name;
      if (part.type === 'field') {
        // Browsers turn each line break into two characters.
        fields[name] = typeof part.value === 'string' ? part.value.replaceAll('\r\n', '\n') : part.value;
      } else if (Object.hasOwn(expected, name)) {
        const path = (paths[name] = join(folder, `incoming-${name}`));
        await pipeline(part.file, atMost(expected[name](fields)), createWriteStream(path));
      } else {
        throw new Refusal('invalid_input', { message: `A file must be named ${Object.keys(expected).join(' or ')}.` });
      }
    }
    return { fields, paths };
  } catch (error) {
    // A browser reads the refusal only once it has sent everything.
    request.raw.unpipe().resume();
    if (error instanceof Refusal || isDiskFailure(error)) throw error;
    throw new Refusal('invalid_input', { message: 'The multipart body is broken or has too many parts.' });
  }
}
