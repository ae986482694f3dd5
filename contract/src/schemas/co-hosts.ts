import { z } from 'zod';
import { hostRoles } from '../choices';
import { id, phoneInput } from './common';

export const newCoHost = z.object({ phone: phoneInput.min(1) });

export const hostMember = z.object({
  weddingId: id,
  userId: z.string(),
  role: z.enum(hostRoles),
  phone: z.string(),
  /** The phone spaced for reading. */
  phoneDisplay: z.string(),
});
export type HostMember = z.infer<typeof hostMember>;
