import { z } from 'zod';
import { limits } from '../limits';
import { optionalText, phoneInput, venueTime } from './common';
import { ownInvite } from './guests';
import { wedding } from './weddings';

export const otpRequest = z.object({ phone: phoneInput });
/** `phone` is the number as the server read it, in E.164. */
export const otpSent = z.object({ phone: z.string(), resendInSeconds: z.int() });
export type OtpSent = z.infer<typeof otpSent>;

export const otpProof = z.object({ phone: phoneInput, code: z.string().max(20) });
export const hostSession = z.object({ token: z.string(), userId: z.string(), phone: z.string() });
export type HostSession = z.infer<typeof hostSession>;

/** The code, or a pasted message or link that holds it. */
export const codeEntry = z.object({ code: z.string() });

export const guestView = z.object({ wedding, guest: ownInvite, serverTime: venueTime });
export type GuestView = z.infer<typeof guestView>;

export const guestSession = guestView.extend({ token: z.string() });
export type GuestSession = z.infer<typeof guestSession>;

export const noteForHosts = z.object({ note: optionalText(limits.guestNote).unwrap() });
