import { focusManager, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { registerDevice } from '../api/devices';
import { useLiveMessage } from '../api/live';
import { pushDevice, showNotification } from '../services/notifications';
import { notify } from '../store/feedback';
import { useSession } from '../store/session';
import { useNotificationPermission } from './useNotificationPermission';

/** Brings a guest's attention to new announcements. Without permission, the unread badge is what remains. */
export function usePushNotifications(): void {
  const isGuest = useSession(({ role }) => role === 'guest');
  const isAllowed = useNotificationPermission().permission === 'granted';

  // As a query, it is sent again after a failure and for each new socket, and so for each new session.
  useQuery({
    queryKey: ['device'],
    queryFn: () => registerDevice(pushDevice()).then(() => true),
    enabled: isAllowed,
    staleTime: Infinity,
  });

  useLiveMessage('announcement.new', (announcement) => {
    if (!isGuest) return;
    if (focusManager.isFocused()) {
      if (announcement.urgent) notify(t('updates.urgentNews', { title: announcement.title }));
    } else if (isAllowed) void showNotification(announcement);
  });
}
