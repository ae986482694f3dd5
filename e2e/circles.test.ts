import type { HostCircle } from '@wedding/contract/schemas/circles';
import type { List } from '@wedding/contract/schemas/common';
import { expect, test } from 'vitest';
import { addCircle, share } from '../server/test/moments/support';
import {
  accessibilityFaults,
  addGuest,
  button,
  clippedText,
  field,
  hostWithWedding,
  openTab,
  screenshot,
  sees,
  seesNo,
  siteForFile,
} from './support';
import { drawnPhoto, expectThumbnails, upload } from './support/moments';

const site = await siteForFile();

test("check 7: the code opens a circle's wall, which a non-member and a removed member can't see", async () => {
  const host = await hostWithWedding(site.server);
  const hosting = await site.hostPhone(host);
  await openTab(hosting, 'More');
  await button(hosting, /^Circles/).click();
  await field(hosting, 'Circle name').fill("Nani's family");
  await button(hosting, 'Create circle').click();
  await sees(hosting, 'No members yet.');
  const readCircle = async () => (await host.get<List<HostCircle>>('/circles')).items[0]!;
  const first = await readCircle();
  await button(hosting, 'New code').click();
  await button(hosting.getByRole('dialog'), 'New code').click();
  await seesNo(hosting, first.code);
  const circle = await readCircle();
  await button(hosting, 'Share code').click();
  await sees(hosting, 'Copied.');
  expect(await hosting.evaluate(() => navigator.clipboard.readText())).toContain(circle.code);

  const asha = await site.guestPhone(await addGuest(host));
  await button(asha, 'Circles').click();
  await field(asha, 'Enter circle code').fill(first.code);
  await button(asha, 'Join').click();
  await sees(asha, 'No circle has that code.');
  await field(asha, 'Enter circle code').fill(circle.code.toLowerCase());
  await button(asha, 'Join').click();
  await sees(asha, 'Only this circle and the hosts can see these.');
  await upload(asha, [await drawnPhoto('henna')]);
  await expectThumbnails(asha, 1);
  await screenshot(asha, 'circles-wall');

  const ravi = await site.guestPhone(await addGuest(host, { name: 'Ravi' }));
  await openTab(ravi, 'Moments');
  await sees(ravi, 'No photos or videos yet.');
  await ravi.goto(asha.url());
  await sees(ravi, 'Only members can open this circle.');
  await expectThumbnails(ravi, 0);

  await button(hosting, 'Remove: Asha Sharma').click();
  await button(hosting.getByRole('dialog'), 'Remove').click();
  await sees(asha, 'Only members can open this circle.');
  await expectThumbnails(asha, 0);

  await button(hosting, 'Delete circle').click();
  await button(hosting.getByRole('dialog'), 'Delete').click();
  await sees(hosting, 'No circles yet.');
});

test('requests wait for a host, who approves one and denies another', async () => {
  const host = await hostWithWedding(site.server);
  const circle = await addCircle(host, true);
  await share(host, { circleId: circle.id });
  const longName = 'Lakshminarayana Venkatasubramanian Iyer and family';
  const narrow = { viewport: { width: 320, height: 640 } };
  const asha = await site.guestPhone(await addGuest(host));
  const iyer = await site.guestPhone(await addGuest(host, { name: longName }), narrow);
  for (const page of [asha, iyer]) {
    await button(page, 'Circles').click();
    await button(page, "Request access: Nani's family").click();
    await sees(page, 'The hosts have your request.');
  }
  await screenshot(iyer, 'circles-pending-320');

  const hosting = await site.hostPhone(host, narrow);
  await openTab(hosting, 'More');
  await button(hosting, /^Circles/).click();
  await sees(hosting, '2 requests');
  await screenshot(hosting, 'circles-admin-320');
  await button(hosting, /^Nani's family/).click();
  await button(hosting, 'Approve: Asha Sharma').click();
  await button(hosting, 'Remove: Asha Sharma').waitFor();
  await screenshot(hosting, 'circles-members-320');
  for (const page of [hosting, iyer])
    expect([await clippedText(page), await accessibilityFaults(page)]).toEqual([[], []]);
  await button(hosting, `Deny: ${longName}`).click();

  await sees(iyer, /Not approved. You can ask again from/);
  expect(await button(iyer, /^Request access/).count()).toBe(0);
  await button(asha, "Nani's family").click();
  await expectThumbnails(asha, 1);
});
