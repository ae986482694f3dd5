import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { addEvent, hostWithWedding, signedInGuest, type TestGuest } from './support';
import { serverForFile } from './support/use-server';

const server = await serverForFile();

async function firstEntry(guest: TestGuest, language = 'en') {
  const calendar = ICAL.Component.fromString(await guest.get<string>(`/calendar.ics?language=${language}`));
  return new ICAL.Event(calendar.getAllSubcomponents('vevent')[0]);
}

test('text pasted from a document brings no control characters into the calendar', async () => {
  const host = await hostWithWedding(server);
  await addEvent(host, { name: 'San\u0007geet', venue: 'Amber\u001b Lawns', notes: 'Dinner\vDancing' });
  expect(await firstEntry(await signedInGuest(host))).toMatchObject({
    summary: 'Sangeet · Meera & Kabir',
    location: 'Amber Lawns',
    description: 'Dinner\nDancing',
  });
});

test("a change to the couple's names or the time zone updates the entry, and any other leaves it", async () => {
  const host = await hostWithWedding(server);
  await addEvent(host);
  const asha = await signedInGuest(host);
  const change = (fields: object) => host.patch(`/weddings/${host.wedding.id}`, fields);

  await change({ moderationOn: true });
  expect((await firstEntry(asha)).sequence).toBe(0);
  await change({ partnerA: 'Mira' });
  expect(await firstEntry(asha)).toMatchObject({ sequence: 1, summary: 'Sangeet · Mira & Kabir' });
  await change({ partnerAHindi: 'मीरा', partnerBHindi: 'कबीर' });
  expect(await firstEntry(asha, 'hi')).toMatchObject({ sequence: 2, summary: 'Sangeet · मीरा संग कबीर' });
  await change({ timeZone: 'Asia/Dubai' });
  expect((await firstEntry(asha)).sequence).toBe(3);
});
