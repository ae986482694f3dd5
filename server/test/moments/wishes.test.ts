import type { List } from '@wedding/contract/schemas/common';
import type { Wish } from '@wedding/contract/schemas/wishes';
import { expect, test } from 'vitest';
import { hostWithWedding, listen, signedInGuest, type Client } from '../support';
import { serverForFile } from '../support/use-server';
import { foldersOf, formOf, idsSeenBy, smallPhoto } from './support';

const server = await serverForFile();
const wishesOf = async (person: Client) => (await person.get<List<Wish>>('/wishes')).items;

test('a wish and its photo reach the author and the hosts, and nobody else', async () => {
  const host = await hostWithWedding(server);
  const [asha, other] = [await signedInGuest(host), await signedInGuest(host)];
  const [hostHears, otherHears] = [await listen(server, host), await listen(server, other)];
  const wish = await asha.post<Wish>('/wishes', formOf({ text: 'सदा सुखी रहो', photo: smallPhoto }));

  expect(await hostHears.next('wish.new')).toEqual({ id: wish.id });
  const [inInbox] = await wishesOf(host);
  expect(inInbox).toMatchObject({ text: 'सदा सुखी रहो', guestName: 'Asha Sharma' });
  const photoStatuses = () =>
    Promise.all([wish, inInbox].map(async (seen) => (await server.stranger.send('GET', seen?.photoUrl ?? '')).status));
  expect(await photoStatuses()).toEqual([200, 200]);
  expect(await wishesOf(asha)).toEqual([wish]);
  expect([await wishesOf(other), await wishesOf(await hostWithWedding(server)), await idsSeenBy(host)]).toEqual([
    [],
    [],
    [],
  ]);
  await otherHears.settled();
  expect(otherHears.messages).toEqual([]);

  await host.post(`/guests/${asha.guest.id}/revoke`);
  expect(await photoStatuses()).toEqual([403, 200]);
});

test('a wish holds 1 to 1,000 characters, a line break counting as one', async () => {
  const host = await hostWithWedding(server);
  const asha = await signedInGuest(host);
  const longest = `${'a'.repeat(500)}\n${'b'.repeat(499)}`;
  expect(await asha.post('/wishes', { text: longest })).toMatchObject({
    text: longest,
    photoKey: null,
    photoUrl: null,
  });
  expect(await asha.post('/wishes', formOf({ text: longest }))).toMatchObject({ text: longest });

  const tooLong = await asha.send('POST', '/wishes', formOf({ text: `${longest}c`, photo: smallPhoto }));
  expect(tooLong.body.fields).toEqual({ text: { code: 'too_long', limit: 1000 } });
  expect((await asha.send('POST', '/wishes', { text: ' ' })).body.fields).toEqual({ text: { code: 'required' } });
  const badPhoto = await asha.send('POST', '/wishes', formOf({ text: 'Joy', photo: Buffer.from('no photo') }));
  expect(badPhoto.body.code).toBe('photo_unreadable');
  expect((await host.send('POST', '/wishes', { text: 'Joy' })).status).toBe(403);
  expect(await wishesOf(host)).toHaveLength(2);
  expect(foldersOf(host)).toEqual([]);
});

test('a retried wish is stored once', async () => {
  const host = await hostWithWedding(server);
  const retrying = (await signedInGuest(host)).with({ 'idempotency-key': 'blessing' });
  const sendWish = () => retrying.post<Wish>('/wishes', formOf({ text: 'Joy', photo: smallPhoto }));
  expect(await sendWish()).toEqual(await sendWish());
  expect(await wishesOf(host)).toHaveLength(1);
  expect(foldersOf(host)).toHaveLength(1);
});
