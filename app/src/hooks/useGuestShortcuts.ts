import { useNavigation } from '@react-navigation/native';
import { setGuestFilter, type GuestFilter } from '../store/guestFilter';

/** The ways from a number on the dashboard to the guests that it counts. */
export function useGuestShortcuts() {
  const { navigate } = useNavigation();
  return {
    showGuests: (filter: GuestFilter) => {
      setGuestFilter(filter);
      navigate('HostTabs', { screen: 'Guests' });
    },
    sendToAll: (purpose: 'invite' | 'remind') => {
      // The queue follows the guest list's filter, which can't be seen from here.
      setGuestFilter({});
      navigate('SendQueue', { purpose });
    },
  };
}
