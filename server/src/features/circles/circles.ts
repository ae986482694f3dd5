import { randomUUID } from 'node:crypto';
import { circleCodeLength } from '@wedding/contract/rules/media';
import type { NewCircle } from '@wedding/contract/schemas/circles';
import type { Context } from '../../context';
import { flag } from '../../db/columns';
import { lockRow, type Tx } from '../../db/database';
import { randomCode } from '../../lib/random';
import { sweepFiles } from '../media/uploads';
import { memberIdsOf, readCircle } from './queries';

async function unusedCode(tx: Tx, weddingId: string): Promise<string> {
  await lockRow(tx, 'weddings', weddingId);
  const taken = await tx.selectFrom('circles').select('code').where('weddingId', '=', weddingId).execute();
  for (;;) {
    const code = randomCode(circleCodeLength);
    if (!taken.some((circle) => circle.code === code)) return code;
  }
}

export async function createCircle({ clock, live }: Context, tx: Tx, weddingId: string, circle: NewCircle) {
  const { name, requestable } = circle;
  const id = randomUUID();
  const code = await unusedCode(tx, weddingId);
  await tx
    .insertInto('circles')
    .values({ id, weddingId, name, code, requestable: flag(requestable), createdAt: clock.now() })
    .execute();
  const to = { hosts: true, guests: requestable ? ('all' as const) : [] };
  live.send(tx, weddingId, to, { type: 'circle.status', data: { circleId: id, status: 'created' } });
  return id;
}

export const regenerateCircleCode = ({ db, live }: Context, weddingId: string, id: string) =>
  db.write(async (tx) => {
    await readCircle(tx, weddingId, id);
    const code = await unusedCode(tx, weddingId);
    await tx.updateTable('circles').set({ code }).where('id', '=', id).execute();
    live.send(tx, weddingId, { hosts: true }, { type: 'circle.status', data: { circleId: id, status: 'changed' } });
  });

/** Its items go with it: they were shared with the circle, never with everyone. */
export async function deleteCircle(context: Context, weddingId: string, id: string): Promise<void> {
  await context.db.write(async (tx) => {
    const { requestable } = await readCircle(tx, weddingId, id);
    const to = { hosts: true, guests: requestable ? ('all' as const) : await memberIdsOf(tx, id) };
    await tx.deleteFrom('circles').where('id', '=', id).execute();
    context.live.send(tx, weddingId, to, { type: 'circle.status', data: { circleId: id, status: 'deleted' } });
  });
  await sweepFiles(context);
}
