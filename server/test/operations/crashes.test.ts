import { randomUUID } from 'node:crypto';
import type { List } from '@wedding/contract/schemas/common';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import type { Db } from '../../src/db/database';
import { sqlitePath, withDatabase } from '../../src/db/open';
import { HOUR } from '../../src/lib/clock';
import type { Settings } from '../../src/settings';
import { startServer } from '../../src/start-server';
import { csvOf, importList, manyGuests } from '../guest-import/support';
import { download, feedOf, foldersOf, share } from '../moments/support';
import { addEvent, hostWithWedding, listen, signedInGuest } from '../support';
import { handOver, startProcess } from '../support/command';
import { startUpload } from '../support/half-sent';
import { serverForTest } from '../support/use-server';

const countOf = async (db: Db, table: 'guests' | 'issuedCodes' | 'invitationExceptions') =>
  (await db.selectFrom(table).select(db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;

async function isWriting(db: Db, { dataDir }: Settings): Promise<boolean> {
  if (db.engine === 'postgres') {
    const inserting = sql`select 1 from pg_stat_activity where datname = current_database() and query like 'insert into "guests"%'`;
    return (await inserting.execute(db)).rows.length > 0;
  }
  const file = new Sqlite(sqlitePath(dataDir), { timeout: 0 });
  try {
    file.exec('begin immediate; rollback');
    return false;
  } catch {
    return true;
  } finally {
    file.close();
  }
}

describe('kill -9', () => {
  test('among RSVPs loses none that was acknowledged', async () => {
    const server = await serverForTest();
    const host = await hostWithWedding(server);
    const { id } = await addEvent(host);
    const guests = await Promise.all(Array.from({ length: 16 }, () => signedInGuest(host, { partySizeMax: 10 })));
    const doomed = await handOver(server);

    const headcountOf = (turn: number) => 1 + (turn % 10);
    let acknowledged = 0;
    const lastTurns = await Promise.all(
      guests.map(async (guest) => {
        for (let turn = 0; ; turn += 1) {
          const answer = { status: 'attending', headcount: headcountOf(turn) };
          const reply = await doomed
            .as(guest)
            .send('PUT', `/events/${id}/rsvp`, answer)
            .catch(() => undefined);
          if (!reply) return turn - 1;
          expect(reply.status).toBe(200);
          if ((acknowledged += 1) === 300) void doomed.end('SIGKILL');
        }
      }),
    );

    const revived = await startProcess(server.env);
    for (const [index, guest] of guests.entries()) {
      const turn = lastTurns[index] ?? NaN;
      const { items } = await revived.as(guest).get<List<WeddingEvent>>('/events');
      // The answer that was on its way may have been saved or not.
      expect([turn < 0 ? undefined : headcountOf(turn), headcountOf(turn + 1)]).toContain(items[0]?.rsvp?.headcount);
    }
  });

  test.each<[string, typeof isWriting]>([
    ['while it writes', isWriting],
    ['as its first guest shows', async (db) => (await countOf(db, 'guests')) > 0],
  ])('of an import %s leaves all or nothing, and a retry adds each guest once', async (_, isTime) => {
    const size = 15_000;
    const list = csvOf(manyGuests(size));
    const server = await serverForTest();
    const { settings } = server.context;
    const host = await hostWithWedding(server);
    await addEvent(host, { name: 'Mehendi', type: 'mehendi' });
    const importer = host.with({ 'idempotency-key': randomUUID() });
    const stored = () =>
      withDatabase(settings, async ({ read }) => [
        await countOf(read, 'guests'),
        await countOf(read, 'issuedCodes'),
        await countOf(read, 'invitationExceptions'),
      ]);
    const whole = [size, size, size / 3];

    const doomed = await handOver(server);
    await withDatabase(settings, async ({ read }) => {
      let hasEnded = false;
      const end = () => (hasEnded = true);
      const sending = importList(doomed.as(importer), list).then(end, end);
      // A starved machine may miss the moment.
      await expect.poll(() => hasEnded || isTime(read, settings), { interval: 5, timeout: 90_000 }).toBe(true);
      await doomed.end('SIGKILL');
      await sending;
    });
    expect([[0, 0, 0], whole]).toContainEqual(await stored());

    await importList((await startProcess(server.env)).as(importer), list);
    expect(await stored()).toEqual(whole);
  });

  test('during an upload keeps the one before, shows no half photo, and its file is swept', async () => {
    const server = await serverForTest();
    const host = await hostWithWedding(server);
    const doomed = await handOver(server);
    const kept = await share(doomed.as(host));
    const bytes = await download(kept.url);
    await startUpload(doomed.url, host);
    await doomed.end('SIGKILL');
    expect(foldersOf(host)).toHaveLength(2);

    server.clock.advance(HOUR);
    const revived = await startServer({ env: server.env, clock: server.clock });
    onTestFinished(() => revived.close());
    await revived.context.jobs.runDue();
    const feed = await feedOf(host.at(revived.url));
    expect(feed.map(({ id }) => id)).toEqual([kept.id]);
    expect(await download(feed[0]?.url ?? '')).toEqual(bytes);
    expect(foldersOf(host)).toHaveLength(1);
  });
});

test('SIGTERM takes no new connection, finishes an upload under way, and exits cleanly', async () => {
  const server = await serverForTest();
  const host = await hostWithWedding(server);
  const leaving = await handOver(server);
  const socket = await listen(leaving, host);
  const upload = await startUpload(leaving.url, host);

  const exitCode = leaving.end('SIGTERM');
  await socket.closed;
  await expect.poll(() => leaving.stranger.get('/health').catch(() => 'refused')).toBe('refused');
  expect(await upload.finish()).toBe(200);
  expect([await exitCode, leaving.printed.errors]).toEqual([0, '']);
  expect(await feedOf((await startProcess(server.env)).as(host))).toHaveLength(1);
});
