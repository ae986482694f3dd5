import { setImmediate as nextTurn } from 'node:timers/promises';
import { limits } from '@wedding/contract/limits';
import type { ImportResult, ImportRow } from '@wedding/contract/schemas/import';
import { isSupportedCountry } from 'libphonenumber-js/max';
import type { Context } from '../../context';
import { lockRow, type Db, type Tx } from '../../db/database';
import { chunksOf } from '../../lib/lists';
import { spacePhone } from '../../lib/phone';
import { invalidField, Refusal } from '../../lib/refusal';
import { setInvitations } from '../events/invitations';
import { addGuests, updateGuest } from '../guests/guests';
import { readEvents, type WeddingSnapshot } from '../weddings/snapshot';
import type { Invite } from './invites';
import { visitPaced } from './pace';
import { planImport } from './plan';
import { lockGuests, readStoredGuests, readStoredPlans } from './queries';
import { readGuestList } from './read-list';
import type { Upload } from './upload';

interface ReadList extends Omit<ImportResult, 'rows'> {
  weddingId: string;
  invites: Invite[];
}

export async function readList({ wedding, events }: WeddingSnapshot, { bytes, options }: Upload): Promise<ReadList> {
  const { country = 'IN', defaultSide = 'both' } = options;
  if (!isSupportedCountry(country)) throw invalidField('country');
  const list = await readGuestList(bytes, { ...options, country, couple: wedding, events: [...events] });
  return { ...list, weddingId: wedding.id, country, defaultSide };
}

async function planAgainstStored(db: Db, { weddingId, invites, defaultSide }: ReadList): Promise<ImportRow[]> {
  const events = await readEvents(db, weddingId);
  const stored = await readStoredGuests(db, weddingId);
  const readPlans = (guestIds: string[]) => readStoredPlans(db, events, guestIds);
  const rows = await planImport(invites, { events, stored, readPlans, defaultSide });
  if (stored.length + rows.filter(({ action }) => action === 'add').length > limits.guestsPerWedding) {
    throw new Refusal('too_many_guests', { limit: limits.guestsPerWedding });
  }
  return rows;
}

const resultOf = ({ sheets, country, defaultSide }: ReadList, rows: ImportRow[]): ImportResult => ({
  rows,
  sheets,
  country,
  defaultSide,
});

export async function previewImport({ db }: Context, list: ReadList): Promise<ImportResult> {
  const rows = await planAgainstStored(db.read, list);
  await visitPaced(rows, (row) => {
    if (row.phone) row.phoneDisplay = spacePhone(row.phone);
  });
  return resultOf(list, rows);
}

async function applyChanges({ live }: Context, tx: Tx, weddingId: string, rows: ImportRow[]): Promise<void> {
  const changed = rows.flatMap((row) => (row.action === 'update' && row.guestId ? { ...row, id: row.guestId } : []));
  if (changed.length === 0) return;
  for (const chunk of chunksOf(changed)) {
    for (const { id, name, phone, side, partySizeMax } of chunk)
      await updateGuest(tx, weddingId, id, { name, phone, side, partySizeMax });
    await nextTurn();
  }
  live.send(tx, weddingId, { guests: changed.map(({ id }) => id) }, { type: 'invite.changed', data: {} });

  const reinvited = changed.filter(({ before }) => before?.eventIds);
  if (reinvited.length === 0) return;
  await setInvitations(tx, await readEvents(tx, weddingId), reinvited);
  live.send(tx, weddingId, { guests: reinvited.map(({ id }) => id) }, { type: 'events.changed', data: {} });
}

async function save(context: Context, tx: Tx, list: ReadList): Promise<ImportRow[]> {
  const { weddingId } = list;
  await lockRow(tx, 'weddings', weddingId);
  await lockGuests(tx, weddingId);
  const rows = await planAgainstStored(tx, list);
  await addGuests(
    tx,
    weddingId,
    rows.filter(({ action }) => action === 'add'),
  );
  await applyChanges(context, tx, weddingId, rows);
  context.live.send(tx, weddingId, { hosts: true }, { type: 'guests.changed', data: {} });
  return rows;
}

const actions = ['add', 'update', 'unchanged', 'skip'] as const;

/**
 * Plans again inside the write, since guests may have changed since the preview. `writeOnce` keeps one digit a row,
 * from which a retried request is told what the first one did.
 */
export async function saveImport(
  context: Context,
  list: ReadList,
  writeOnce: (work: (tx: Tx) => Promise<string>) => Promise<string>,
): Promise<ImportResult> {
  let saved: ImportRow[] | undefined;
  const done = await writeOnce(async (tx) => {
    saved = await save(context, tx, list);
    return saved.map(({ action }) => actions.indexOf(action)).join('');
  });
  if (saved) return resultOf(list, saved);
  const rows = await planAgainstStored(context.db.read, list);
  return resultOf(
    list,
    rows.map((row, index) => ({ ...row, action: actions[Number(done[index])] ?? row.action })),
  );
}
