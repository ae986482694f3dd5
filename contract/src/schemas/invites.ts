import { z } from 'zod';
import { inviteCodeLength } from '../rules/invite-code';

/** The code that went out. If the guest has another by now, the mark is refused. */
export const sharedCode = z.object({ inviteCode: z.string().length(inviteCodeLength) });
export type SharedCode = z.input<typeof sharedCode>;
