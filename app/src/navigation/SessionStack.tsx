import {
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type FunctionComponent } from 'react';
import { WelcomeScreen } from '../screens/entry/WelcomeScreen';
import { usesAddressBar } from '../services/address';
import { uncoverApp } from '../services/startPlatform';
import { useInviteLink } from '../store/inviteLink';
import { useSession, type Sessions } from '../store/session';
import { navigationTheme } from '../theme/libraryThemes';
import { pushedRoutes } from './routes';
import { guestTabs, GuestTabs, hostTabs, HostTabs } from './Tabs';
import type { RouteEntry, ScreenAudience, StackParams, TabEntry } from './types';

type AnyRoutes = Record<string, NavigatorScreenParams<ParamListBase> | undefined>;

const preloadGapMs = 500;

const Stack = createNativeStackNavigator();

interface Start {
  name: keyof StackParams;
  screen: FunctionComponent<never>;
  audiences: ScreenAudience[];
  tabs?: TabEntry[];
  /** Downloaded once the first screen is up. */
  next?: Pick<RouteEntry, 'screen'>[];
}

function startFor({ role, host }: Sessions): Start {
  if (role === 'guest')
    return {
      name: 'GuestTabs',
      screen: GuestTabs,
      tabs: guestTabs,
      next: [pushedRoutes.MyQr],
      audiences: ['signedIn', 'guest'],
    };
  if (role !== 'host') return { name: 'Welcome', screen: WelcomeScreen, audiences: [] };
  return host?.weddingId
    ? { name: 'HostTabs', screen: HostTabs, tabs: hostTabs, next: hostTabs, audiences: ['signedIn', 'account', 'host'] }
    : { name: 'CreateWedding', screen: pushedRoutes.CreateWedding.screen, audiences: ['signedIn', 'account'] };
}

function layOut(sessions: Sessions) {
  const start = startFor(sessions);
  const pushed = Object.entries(pushedRoutes).filter(
    ([name, route]) => name !== start.name && (route.for === 'anyone' || start.audiences.includes(route.for)),
  );
  const screens = {
    [start.name]: start.tabs ? { screens: Object.fromEntries(start.tabs.map(({ name, path }) => [name, path])) } : '',
    ...Object.fromEntries(pushed.map(([name, { path }]) => [name, path])),
  };
  // Screens live under /app, apart from the API's routes.
  const linking: LinkingOptions<AnyRoutes> = {
    enabled: usesAddressBar,
    prefixes: [],
    config: { path: 'app', initialRouteName: start.name, screens },
  };
  return { start, pushed, linking };
}

/** Leaves room for the first screen's own data, and for taps in between. */
async function preloadInTurn(routes: Start['next'] = []): Promise<void> {
  for (const { screen } of routes) {
    await new Promise((resolve) => setTimeout(resolve, preloadGapMs));
    await screen.preload?.();
  }
}

/** The screens of whoever is signed in. It is mounted anew for each identity. */
export function SessionStack() {
  const [{ start, pushed, linking }] = useState(() => layOut(useSession.getState()));
  const navigation = useNavigationContainerRef<AnyRoutes>();
  const onReady = () => {
    uncoverApp();
    void preloadInTurn(start.next);
    if (useSession.getState().inviteEnded || useInviteLink.getState().refused) navigation.navigate('EnterCode');
  };
  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      linking={linking}
      onReady={onReady}
      documentTitle={{ formatter: (options) => [options?.title, 'Wedding Companion'].filter(Boolean).join(' · ') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {[[start.name, start] as const, ...pushed].map(([name, { screen }]) => (
          <Stack.Screen key={name} name={name} component={screen as FunctionComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
