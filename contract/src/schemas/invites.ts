import { z } from 'zod';
import { inviteCodeLength } from '../rules/invite-code';

/** The code that went out. If the guest has another by now, the mark is refused. */
export const sharedCode = z.object({ inviteCode: z.string().length(inviteCodeLength).optional() });

/** The time of the sending before the one that is undone, if there was one. */
export const undoQuery = z.object({ backTo: z.iso.datetime({ offset: true }).optional() });
