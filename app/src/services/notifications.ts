import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { LivePayloads } from '@wedding/contract/live';
import type { NewDevice } from '@wedding/contract/schemas/devices';
import { installId } from './installId';

export type NotificationPermission = 'granted' | 'unasked' | 'refused';

// The library drops whatever arrives just as the app comes to the front, unless it is told otherwise.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: false, shouldSetBadge: false }),
});

function summarise({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'unasked' : 'refused';
}

/** Android takes a notification's priority from its channel. On iOS this does nothing. */
async function openChannel(urgent: boolean): Promise<string> {
  const { HIGH, DEFAULT } = Notifications.AndroidImportance;
  const [id, channel] = urgent
    ? ['urgent', { name: t('updates.urgentChannel'), importance: HIGH }]
    : ['updates', { name: t('updates.channel'), importance: DEFAULT }];
  await Notifications.setNotificationChannelAsync(id, channel);
  return id;
}

export const notificationPermission = async (): Promise<NotificationPermission> =>
  summarise(await Notifications.getPermissionsAsync());

export async function askToNotify(): Promise<NotificationPermission> {
  // Android 13 shows its question only once a channel exists.
  await openChannel(false);
  return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'refused';
}

/** The server's own channel needs no vendor's token. One that delivers would take `getDevicePushTokenAsync`'s. */
export const pushDevice = (): NewDevice => ({ token: installId, platform: Platform.OS === 'ios' ? 'ios' : 'android' });

export async function showNotification({ id, title, body, urgent }: LivePayloads['announcement.new']): Promise<void> {
  const channelId = await openChannel(urgent);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title: urgent ? t('updates.urgentNews', { title }) : title, body, sound: true },
    trigger: Platform.OS === 'android' ? { channelId } : null,
  });
}

/** Returns the function that stops listening. */
export function onNotificationTap(listener: () => void): () => void {
  const subscription = Notifications.addNotificationResponseReceivedListener(listener);
  return () => subscription.remove();
}
