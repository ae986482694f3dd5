import type { Guest } from '@wedding/contract/schemas/guests';
import { expect, test } from 'vitest';
import { addGuest, hostWithWedding, listen, signInGuest } from './support';
import { serverForFile } from './support/use-server';

const server = await serverForFile({ now: '2027-01-10T10:00:00+05:30' });

async function hostAndGuest() {
  server.clock.set('2027-01-10T10:00:00+05:30');
  const host = await hostWithWedding(server);
  const guest = await addGuest(host);
  const read = async () => (await host.get<{ items: Guest[] }>('/guests')).items[0];
  return { host, guest, read, url: `/guests/${guest.id}` };
}

test('an invitation is marked as sent, hosts hear of it, and it can be undone', async () => {
  const { host, guest, url } = await hostAndGuest();
  const socket = await listen(server, host);
  expect(await host.post(`${url}/sent`, { inviteCode: guest.inviteCode })).toMatchObject({
    inviteStatus: 'sent',
    invitedAt: '2027-01-10T10:00:00+05:30',
    remindedAt: null,
  });
  expect(await socket.next('guests.progressed')).toEqual({ guestIds: [guest.id] });
  expect(await host.delete(`${url}/sent`)).toMatchObject({ inviteStatus: 'not_sent', invitedAt: null });
  expect(await socket.next('guests.progressed')).toEqual({ guestIds: [guest.id] });
  socket.close();
});

test('a mark needs no body', async () => {
  const { host, url } = await hostAndGuest();
  expect(await host.post(`${url}/sent`)).toMatchObject({ inviteStatus: 'sent' });
});

test('neither a mark nor its undo hides that the guest has opened the invitation', async () => {
  const { host, guest, read, url } = await hostAndGuest();
  await signInGuest(server, guest);
  await expect.poll(read).toMatchObject({ inviteStatus: 'opened' });
  expect(await host.post(`${url}/sent`)).toMatchObject({ inviteStatus: 'opened' });
  expect(await host.delete(`${url}/sent`)).toMatchObject({ inviteStatus: 'opened' });
});

test('undoing a reminder goes back to the one before, and never forward', async () => {
  const { host, url } = await hostAndGuest();
  const undo = (backTo: string) => host.delete(`${url}/reminded?backTo=${encodeURIComponent(backTo)}`);
  const first = '2027-01-10T10:00:00+05:30';
  expect(await host.post(`${url}/reminded`)).toMatchObject({ remindedAt: first, invitedAt: null });
  server.clock.set('2027-01-12T09:30:00+05:30');
  expect(await host.post(`${url}/reminded`)).toMatchObject({ remindedAt: '2027-01-12T09:30:00+05:30' });
  expect(await undo(first)).toMatchObject({ remindedAt: first });
  expect(await undo('2030-01-01T00:00:00Z')).toMatchObject({ remindedAt: first });
  await host.post(`${url}/regenerate`);
  expect(await undo(first)).toMatchObject({ remindedAt: null });
  expect((await host.send('DELETE', `${url}/reminded?backTo=yesterday`)).status).toBe(400);
});

test.for(['sent', 'reminded'])('a new code is not marked %s when the old one was shared', async (mark) => {
  const { host, guest, read, url } = await hostAndGuest();
  await host.post(`${url}/regenerate`);
  const reply = await host.send('POST', `${url}/${mark}`, { inviteCode: guest.inviteCode });
  expect(reply).toMatchObject({ status: 422, body: { code: 'code_replaced' } });
  expect(await read()).toMatchObject({ inviteStatus: 'not_sent', remindedAt: null });
});

test.for(['sent', 'reminded'])('a revoked guest is not marked %s', async (mark) => {
  const { host, url } = await hostAndGuest();
  await host.post(`${url}/revoke`);
  expect(await host.send('POST', `${url}/${mark}`)).toMatchObject({ status: 422, body: { code: 'code_revoked' } });
});

test("only this wedding's hosts can mark its guests", async () => {
  const { guest, read, url } = await hostAndGuest();
  const callers = [server.stranger, await signInGuest(server, guest), await hostWithWedding(server)];
  for (const method of ['POST', 'DELETE']) {
    for (const mark of ['sent', 'reminded']) {
      const replies = await Promise.all(callers.map((caller) => caller.send(method, `${url}/${mark}`)));
      expect(replies.map(({ status }) => status)).toEqual([401, 403, 404]);
    }
  }
  expect(await read()).toMatchObject({ invitedAt: null, remindedAt: null });
});
