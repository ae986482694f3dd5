import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useUnreadAnnouncements } from '../hooks/useUnreadAnnouncements';
import { HomeScreen } from '../screens/schedule/HomeScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { UpdatesScreen } from '../screens/updates/UpdatesScreen';
import { deferred } from './deferred';
import { TabBar } from './TabBar';
import type { TabEntry } from './types';

export const guestTabs: TabEntry[] = [
  { name: 'Home', path: 'home', icons: ['home-outline', 'home'], screen: HomeScreen },
  { name: 'Schedule', path: 'schedule', icons: ['calendar-outline', 'calendar'], screen: ScheduleScreen },
  {
    name: 'Moments',
    path: 'moments',
    icons: ['images-outline', 'images'],
    screen: deferred(() => import('../screens/moments/MomentsScreen')),
  },
  {
    name: 'Updates',
    path: 'updates',
    icons: ['megaphone-outline', 'megaphone'],
    screen: UpdatesScreen,
    useBadge: useUnreadAnnouncements,
  },
  { name: 'Settings', path: 'settings', icons: ['settings-outline', 'settings'], screen: SettingsScreen },
];

export const hostTabs: TabEntry[] = [
  {
    name: 'Dashboard',
    path: 'dashboard',
    icons: ['grid-outline', 'grid'],
    screen: deferred(() => import('../screens/host/DashboardScreen')),
  },
  {
    name: 'Guests',
    path: 'guests',
    icons: ['people-outline', 'people'],
    screen: deferred(() => import('../screens/guests/GuestsScreen')),
  },
  {
    name: 'Events',
    path: 'events',
    icons: ['calendar-outline', 'calendar'],
    screen: deferred(() => import('../screens/host/EventsScreen')),
  },
  {
    name: 'CheckIn',
    path: 'check-in',
    icons: ['qr-code-outline', 'qr-code'],
    screen: deferred(() => import('../screens/weddingDay/CheckInScreen')),
  },
  {
    name: 'More',
    path: 'more',
    icons: ['ellipsis-horizontal-circle-outline', 'ellipsis-horizontal-circle'],
    screen: deferred(() => import('../screens/settings/MoreScreen')),
  },
];

const Tab = createBottomTabNavigator<Record<TabEntry['name'], undefined>>();

function Tabs({ tabs }: { tabs: TabEntry[] }) {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      backBehavior="history"
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {tabs.map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} component={screen} options={{ title: t(`tabs.${name}`) }} />
      ))}
    </Tab.Navigator>
  );
}

export const GuestTabs = () => <Tabs tabs={guestTabs} />;
export const HostTabs = () => <Tabs tabs={hostTabs} />;
