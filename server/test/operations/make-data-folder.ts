// Writes the fixture for a new database format: `npx tsx server/test/operations/make-data-folder.ts FOLDER`.
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startTestServer } from '../support';
import { fullWedding } from '../support/full-wedding';

const [DATA_DIR] = process.argv.slice(2);
if (!DATA_DIR) throw new Error('Name the folder to make.');

const now = '2027-02-14T19:00:00+05:30';
const server = await startTestServer({ now, env: { DATA_DIR, DATABASE_URL: '' } });
const { owner, guest, revoked, photo, wish } = await fullWedding(server);
await server.stranger.post('/host/otp', { phone: '+919876543210' });
await server.close();

const access = {
  now,
  tokens: { owner: owner.token, guest: guest.token, revoked: revoked.token },
  inviteCode: guest.guest.inviteCode,
  files: [photo.url, photo.thumbUrl, wish.photoUrl].map((url) => url?.replace(server.url, '')),
};
await writeFile(join(DATA_DIR, 'access.json'), `${JSON.stringify(access, null, 2)}\n`);
