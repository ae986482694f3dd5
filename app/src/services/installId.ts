import { randomId } from './randomId';
import { readSecret, writeSecret } from './secrets';

const secretName = 'install-id';

function newInstallId(): string {
  const id = randomId();
  writeSecret(secretName, id);
  return id;
}

/** Wrong codes are counted by this id, since a whole venue shares one address. */
export const installId = readSecret(secretName) ?? newInstallId();
