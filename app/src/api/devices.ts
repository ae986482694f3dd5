import type { NewDevice } from '@wedding/contract/schemas/devices';
import { send } from './client';

export const registerDevice = (device: NewDevice): Promise<void> => send('POST', '/devices', device);
