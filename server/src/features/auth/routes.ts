import {
  codeEntry,
  guestSession,
  hostSession,
  otpProof,
  otpRequest,
  otpSent,
} from '@wedding/contract/schemas/sessions';
import type { Feature } from '../../context';
import { textIn } from '../../http/gate';
import { route } from '../../http/route';
import { requirePhone } from '../../lib/phone';
import { toGuestView } from '../guests/present';
import { readWedding } from '../weddings/snapshot';
import { enterInviteCode } from './guest-sign-in';
import { sendOneTimeCode, verifyOneTimeCode } from './host-sign-in';
import { deleteSession } from './sessions';

export const authRoutes: Feature = (app, context) => {
  const { db, live } = context;

  route(app, {
    method: 'POST',
    url: '/host/otp',
    summary: 'Send a host a one-time code by SMS',
    access: 'public',
    body: otpRequest,
    response: otpSent,
    handler: ({ body, request }) => sendOneTimeCode(context, requirePhone(body.phone), request.ip),
  });

  route(app, {
    method: 'POST',
    url: '/host/verify',
    summary: 'Exchange a one-time code for a host session',
    access: 'public',
    body: otpProof,
    response: hostSession,
    handler: ({ body }) => verifyOneTimeCode(context, requirePhone(body.phone), body.code),
  });

  route(app, {
    method: 'POST',
    url: '/guest/session',
    summary: 'Exchange an invite code for a guest session',
    access: 'public',
    body: codeEntry,
    response: guestSession,
    async handler({ body, request }) {
      const deviceId = textIn(request.headers, 'x-device-id');
      const { token, guest } = await enterInviteCode(context, { typed: body.code, address: request.ip, deviceId });
      return { token, ...toGuestView(context, await readWedding(db.read, guest.weddingId), guest) };
    },
  });

  route(app, {
    method: 'DELETE',
    url: '/session',
    summary: 'Sign out or leave the wedding, on this device only',
    access: 'signedIn',
    handler: ({ caller }) =>
      db.write(async (tx) => {
        await deleteSession(tx, caller.sessionId);
        live.end(tx, { sessionId: caller.sessionId }, caller.kind === 'guest' ? caller.wedding.id : undefined);
      }),
  });
};
