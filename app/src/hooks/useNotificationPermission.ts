import { useQuery, useQueryClient } from '@tanstack/react-query';
import { askToNotify, notificationPermission } from '../services/notifications';
import { useSession } from '../store/session';

const queryKey = ['notification-permission'];

/** It is read again on each return to the app, since it can be changed in the phone's settings. Hosts have none. */
export function useNotificationPermission() {
  const client = useQueryClient();
  const isGuest = useSession(({ role }) => role === 'guest');
  const { data } = useQuery({ queryKey, queryFn: notificationPermission, staleTime: 0, enabled: isGuest });
  return { permission: data, ask: async () => void client.setQueryData(queryKey, await askToNotify()) };
}
