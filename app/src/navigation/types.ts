import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FunctionComponent } from 'react';
import type { IconName } from '../components/ui/Icon';
import type { PushedParams } from './routes';

export type GuestTabParams = Record<'Home' | 'Schedule' | 'Moments' | 'Updates' | 'Settings', undefined>;
export type HostTabParams = Record<'Dashboard' | 'Guests' | 'Events' | 'CheckIn' | 'More', undefined>;

export type StackParams = PushedParams & {
  Welcome: undefined;
  GuestTabs: NavigatorScreenParams<GuestTabParams> | undefined;
  HostTabs: NavigatorScreenParams<HostTabParams> | undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** `host` has a wedding open; `account` is any signed-in host. */
export type ScreenAudience = 'anyone' | 'signedIn' | 'guest' | 'account' | 'host';

/** Those that `deferred` makes can be downloaded ahead. */
type AppScreen<Props = object> = FunctionComponent<Props> & { preload?: () => Promise<void> };

export interface RouteEntry {
  for: ScreenAudience;
  /** Under /app/ in a browser, where parameters show in the address: pass ids, never a name or a code. */
  path: string;
  screen: AppScreen<never>;
}

export interface TabEntry {
  name: keyof GuestTabParams | keyof HostTabParams;
  path: string;
  icons: [idle: IconName, active: IconName];
  screen: AppScreen;
  useBadge?: () => number;
}

export type RouteTable<Params> = Record<keyof Params, RouteEntry>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns our routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
