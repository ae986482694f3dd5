import { deferred } from '../../navigation/deferred';
import type { RouteTable } from '../../navigation/types';
import { EnterCodeScreen } from './EnterCodeScreen';

export type EntryParams = {
  EnterCode: undefined;
  HostSignIn: undefined;
};

export const entryRoutes: RouteTable<EntryParams> = {
  EnterCode: { for: 'anyone', path: 'code', screen: EnterCodeScreen },
  HostSignIn: { for: 'anyone', path: 'host-sign-in', screen: deferred(() => import('./HostSignInScreen')) },
};
