import { deviceToken, newDevice } from '@wedding/contract/schemas/devices';
import type { Feature } from '../../context';
import { route } from '../../http/route';
import { registerDevice } from './devices';

export const deviceRoutes: Feature = (app, context) => {
  route(app, {
    method: 'POST',
    url: '/devices',
    summary: 'Register this device for push, for as long as the session lasts',
    access: 'member',
    body: newDevice,
    response: deviceToken,
    handler: ({ caller, body }) => registerDevice(context, caller, body),
  });
};
