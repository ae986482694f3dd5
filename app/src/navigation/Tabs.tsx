import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { FunctionComponent } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/ui/Icon';
import { useUnreadAnnouncements } from '../hooks/useUnreadAnnouncements';
import { HomeScreen } from '../screens/schedule/HomeScreen';
import { ScheduleScreen } from '../screens/schedule/ScheduleScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { UpdatesScreen } from '../screens/updates/UpdatesScreen';
import { palette } from '../theme/tokens';
import { deferred } from './deferred';
import type { GuestTabParams, HostTabParams } from './types';

type TabName = keyof GuestTabParams | keyof HostTabParams;

interface TabEntry {
  name: TabName;
  path: string;
  icons: [idle: IconName, active: IconName];
  screen: FunctionComponent;
}

export const guestTabs: TabEntry[] = [
  { name: 'Home', path: 'home', icons: ['home-outline', 'home'], screen: HomeScreen },
  { name: 'Schedule', path: 'schedule', icons: ['calendar-outline', 'calendar'], screen: ScheduleScreen },
  { name: 'Moments', path: 'moments', icons: ['images-outline', 'images'], screen: deferred('MomentsScreen') },
  { name: 'Updates', path: 'updates', icons: ['megaphone-outline', 'megaphone'], screen: UpdatesScreen },
  { name: 'Settings', path: 'settings', icons: ['settings-outline', 'settings'], screen: SettingsScreen },
];

export const hostTabs: TabEntry[] = [
  { name: 'Dashboard', path: 'dashboard', icons: ['grid-outline', 'grid'], screen: deferred('DashboardScreen') },
  { name: 'Guests', path: 'guests', icons: ['people-outline', 'people'], screen: deferred('GuestsScreen') },
  { name: 'Events', path: 'events', icons: ['calendar-outline', 'calendar'], screen: deferred('EventsScreen') },
  { name: 'CheckIn', path: 'check-in', icons: ['qr-code-outline', 'qr-code'], screen: deferred('CheckInScreen') },
  {
    name: 'More',
    path: 'more',
    icons: ['ellipsis-horizontal-circle-outline', 'ellipsis-horizontal-circle'],
    screen: deferred('MoreScreen'),
  },
];

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

function Tabs({ tabs, badges }: { tabs: TabEntry[]; badges?: Partial<Record<TabName, number>> }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const look: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarActiveTintColor: palette.sindoor,
    tabBarInactiveTintColor: palette.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { fontSize: width < 360 ? 10 : 11, lineHeight: 17, fontWeight: '700', marginHorizontal: -5 },
    tabBarStyle: { height: 60 + bottom, paddingTop: 3, paddingHorizontal: Math.max(0, (width - 560) / 2) },
  };
  return (
    <Tab.Navigator screenOptions={look} backBehavior="history">
      {tabs.map(({ name, icons, screen }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarBadge: badges?.[name] || undefined,
            tabBarIcon: ({ focused }) => (
              <Icon name={icons[focused ? 1 : 0]} size={24} color={focused ? palette.gulal : palette.muted} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

export const GuestTabs = () => <Tabs tabs={guestTabs} badges={{ Updates: useUnreadAnnouncements() }} />;
export const HostTabs = () => <Tabs tabs={hostTabs} />;
