import { limits } from '@wedding/contract/limits';
import { importOptions, type ImportOptions } from '@wedding/contract/schemas/import';
import type { FastifyRequest } from 'fastify';
import { parseInput } from '../../http/errors';
import { invalidField, Refusal } from '../../lib/refusal';

export interface Upload {
  bytes: Buffer;
  options: ImportOptions;
}

const tooLarge = () => new Refusal('import_too_large', { limit: limits.importBytes });

function readOptions(value: unknown): ImportOptions {
  let given = value;
  try {
    if (typeof value === 'string') given = JSON.parse(value);
  } catch {
    throw invalidField('options');
  }
  return parseInput(importOptions, given);
}

/** Stops at the limit. The plugin's own reader would first wait for the end of a file of any size. */
async function readFile(file: AsyncIterable<Buffer>): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let bytes = 0;
  for await (const chunk of file) {
    if ((bytes += chunk.length) > limits.importBytes) throw tooLarge();
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** `file` is an uploaded file, or plain text for pasted cells. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) throw new Refusal('import_file_missing');
  if (Number(request.headers['content-length']) > limits.importBytes + limits.jsonBytes) throw tooLarge();

  let bytes: Buffer | undefined;
  let options: unknown = {};
  const parts = request.parts({ limits: { fileSize: Infinity, fieldSize: limits.importBytes, parts: 5 } });
  try {
    for await (const part of parts) {
      if (part.type === 'field' && part.valueTruncated) throw tooLarge();
      const value = part.type === 'file' ? await readFile(part.file) : part.value;
      if (part.fieldname === 'file') bytes = Buffer.isBuffer(value) ? value : Buffer.from(String(value));
      if (part.fieldname === 'options') options = Buffer.isBuffer(value) ? value.toString() : value;
    }
  } catch (error) {
    // A browser reads the refusal only once it has sent everything.
    request.raw.unpipe().resume();
    // Anything else here is a body that is cut short or is not the multipart that it claims to be.
    throw error instanceof Refusal ? error : new Refusal('import_file_missing');
  }
  if (!bytes) throw new Refusal('import_file_missing');
  return { bytes, options: readOptions(options) };
}
