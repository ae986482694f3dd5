import { LRUCache } from 'lru-cache';

const MAX_BYTES = 48 * 1024 * 1024;

const kept = new LRUCache<string, { sources: readonly string[]; json: Buffer }>({
  maxSize: MAX_BYTES,
  sizeCalculation: ({ sources, json }) => sources.reduce((bytes, source) => bytes + source.length, json.length),
});

/**
 * The JSON that `render` gives, from memory if it was last made from the same `sources`. Those must be all that it
 * depends on, as just read from the database. So a copy is never older than an edit, whichever process made that.
 */
export function keptJson(key: string, sources: readonly string[], render: () => string | Buffer): Buffer {
  const earlier = kept.get(key);
  const isSame =
    earlier?.sources.length === sources.length && earlier.sources.every((source, index) => source === sources[index]);
  if (isSame) return earlier.json;
  const rendered = render();
  const json = typeof rendered === 'string' ? Buffer.from(rendered) : rendered;
  kept.set(key, { sources, json });
  return json;
}
