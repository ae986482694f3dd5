import { resolve } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '../../src/lib/clock';
import { fullWedding } from '../support/full-wedding';
import { serverForTest } from '../support/use-server';
import { documentedRoutes, requestFor, routes } from './routes';

const seed = Number(process.env.TEST_SEED ?? 20270214);

const awkwardText = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 12 }),
  fc.uuid(),
  fc.constantFrom(
    ...[
      '',
      ' ',
      'a\0b',
      '\ud800',
      '%',
      "'; --",
      '__proto__',
      'constructor',
      '..',
      'true',
      '-1',
      '1e99',
      'x'.repeat(3000),
    ],
    ...['99999999999', '9'.repeat(30), '1.a', '+91', '0000-01-01', '9999-12-31', '2030-02-30', 'Mars/Olympus'],
    ...['0000-01-01T00:00', '9999-12-31T23:59:59-23:59', '{"mends":[{"line":1}]}'],
  ),
);
const awkwardValue = fc.oneof(
  { weight: 4, arbitrary: awkwardText },
  { weight: 2, arbitrary: fc.constantFrom(null, true, 0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308) },
  fc.array(awkwardText, { maxLength: 3 }),
  fc.dictionary(awkwardText, fc.nat(3), { maxKeys: 2 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** One or two of these names, so that the rest of the request stays valid and it gets past the first check. */
const someOf = <Value>(names: string[], value: fc.Arbitrary<Value>) =>
  fc.dictionary(fc.constantFrom('unknown', ...names), value, { minKeys: 1, maxKeys: 2 });

function spoiltForm(valid: FormData) {
  const names = [...valid.keys(), 'caption', 'circleId', 'poster', 'options'];
  const part = fc.oneof(
    awkwardText,
    fc.uint8Array().map((bytes) => new Blob([new Uint8Array(bytes)])),
  );
  return someOf(names, part).map((parts) => {
    const form = new FormData();
    for (const [name, value] of [...valid, ...Object.entries(parts)]) form.set(name, value);
    return form;
  });
}

test.each(Object.entries(routes))('%s answers bad input without failing', async (route, [callers, callIn]) => {
  const server = await serverForTest({ webDir: resolve('dist/web') });
  const wedding = await fullWedding(server);
  const client = callers === 'guests' ? wedding.guest : wedding.owner;
  const valid = callIn?.(wedding) ?? {};
  const { parameters = [], requestBody } = (await documentedRoutes(client)).get(route) ?? {};
  const fields = Object.keys({ ...requestBody?.content['application/json'].schema.properties, ...valid.body });
  const queryNames = parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name);
  const inPath = awkwardText.map((text) => new URLSearchParams({ _: text }).toString().slice(2));

  const spoiltBody: fc.Arbitrary<unknown> =
    valid.body instanceof FormData
      ? spoiltForm(valid.body)
      : someOf(fields, awkwardValue).map((changes) => ({ ...valid.body, ...changes }));
  const contentType = fc.constantFrom('text/plain', 'multipart/form-data', 'multipart/form-data; boundary=x', ';');
  const spoilt = fc.oneof(
    { weight: fields.length > 0 || valid.body ? 8 : 1, arbitrary: fc.record({ body: spoiltBody }) },
    fc.record({ body: awkwardValue, contentType }, { requiredKeys: ['body'] }),
    { weight: 1 + queryNames.length, arbitrary: fc.record({ query: someOf(queryNames, awkwardText) }) },
    fc.record({ ids: fc.tuple(inPath, inPath) }),
  ) as fc.Arbitrary<{ body?: unknown; contentType?: string; query?: Record<string, string>; ids?: string[] }>;

  await fc.assert(
    fc.asyncProperty(spoilt, async ({ body = valid.body, ids = valid.ids, query, contentType }) => {
      // Wrong codes would otherwise lock the route before it had read much.
      if (fields.includes('code')) server.clock.advance(10 * MINUTE);
      const { method, path } = requestFor(route, { ids });
      const sender = client.with(contentType ? { 'content-type': contentType } : {});
      const address = `${path}?${new URLSearchParams(query).toString()}`;
      const { status } = await sender.send(method, address, method === 'GET' ? undefined : body);
      expect(status, server.logLines.at(-1)).toBeLessThan(500);
    }),
    { seed, numRuns: 30 + 20 * (fields.length + queryNames.length), endOnFailure: true },
  );
});
