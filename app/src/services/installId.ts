import { randomId } from './randomId';
import { readSecret, writeSecret } from './secrets';

const secretName = 'install-id';

/** Wrong codes are counted by this id, since a whole venue shares one address. */
export const installId = readSecret(secretName) ?? randomId();
writeSecret(secretName, installId);
