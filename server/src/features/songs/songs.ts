import { randomUUID } from 'node:crypto';
import { limits } from '@wedding/contract/limits';
import { isInProgress } from '@wedding/contract/rules/event-windows';
import type { NewSongRequest, SongDecision, SongRequest } from '@wedding/contract/schemas/songs';
import type { Context } from '../../context';
import { lockRow, type Db, type Tables, type Tx } from '../../db/database';
import { pageByTime } from '../../db/paging';
import type { GuestCaller, HostCaller, MemberCaller } from '../../http/gate';
import { found, Refusal } from '../../lib/refusal';
import { toVenueTime } from '../../lib/venue-time';
import { eventsVisibleTo } from '../events/invitations';
import { activeGuests } from '../guests/queries';

type SongRow = Tables['songRequests'];

function songsVisibleTo(db: Db, caller: MemberCaller) {
  const songs = activeGuests(db, caller.wedding.id)
    .innerJoin('songRequests', 'songRequests.guestId', 'guests.id')
    .selectAll('songRequests')
    .select('guests.name as guestName');
  return caller.kind === 'guest'
    ? songs.where('guests.id', '=', caller.guest.id)
    : songs.where('songRequests.weddingId', '=', caller.wedding.id);
}

const toSong = (row: SongRow & { guestName: string }, { wedding }: MemberCaller): SongRequest => ({
  ...row,
  createdAt: toVenueTime(row.createdAt, wedding.timeZone),
});

export const songPage = (db: Db, caller: MemberCaller, cursor: string | undefined) =>
  pageByTime(songsVisibleTo(db, caller), 'songRequests', cursor, (row) => toSong(row, caller));

export const readSong = async (db: Db, caller: MemberCaller, id: string): Promise<SongRequest> =>
  toSong(found(await songsVisibleTo(db, caller).where('songRequests.id', '=', id).executeTakeFirst()), caller);

function tellStatus({ live }: Context, tx: Tx, { id, weddingId, guestId, status }: SongRow | SongRequest): void {
  live.send(tx, weddingId, { hosts: true, guests: [guestId] }, { type: 'song.status', data: { id, status } });
}

export async function requestSong(context: Context, tx: Tx, caller: GuestCaller, wanted: NewSongRequest) {
  const now = context.clock.now();
  if (!(await eventsVisibleTo(tx, caller)).some((event) => isInProgress(event, now))) {
    throw new Refusal('requests_closed');
  }
  await lockRow(tx, 'guests', caller.guest.id);
  const open = await songsVisibleTo(tx, caller).where('songRequests.status', '=', 'open').execute();
  if (open.length >= limits.openSongRequests) {
    throw new Refusal('too_many_open_requests', { limit: limits.openSongRequests });
  }
  const song: SongRow = {
    id: randomUUID(),
    weddingId: caller.wedding.id,
    guestId: caller.guest.id,
    title: wanted.title,
    artist: wanted.artist ?? '',
    dedication: wanted.dedication ?? '',
    status: 'open',
    createdAt: now,
  };
  await tx.insertInto('songRequests').values(song).execute();
  tellStatus(context, tx, song);
  return song.id;
}

export const decideSong = (context: Context, host: HostCaller, id: string, { status }: SongDecision) =>
  context.db.write(async (tx): Promise<SongRequest> => {
    const song = { ...(await readSong(tx, host, id)), status };
    await tx.updateTable('songRequests').set({ status }).where('id', '=', id).execute();
    tellStatus(context, tx, song);
    return song;
  });
