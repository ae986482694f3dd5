import { z } from 'zod';
import { id, requiredText } from './common';

const platform = z.enum(['ios', 'android']);

export const newDevice = z.object({ token: requiredText(512), platform });
export type NewDevice = z.input<typeof newDevice>;

export const deviceToken = z.object({ ownerId: z.string(), weddingId: id, pushChannelId: z.string(), platform });
export type DeviceToken = z.infer<typeof deviceToken>;
