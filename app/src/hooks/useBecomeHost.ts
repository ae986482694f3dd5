import { useNavigation } from '@react-navigation/native';
import { switchRole, useSession } from '../store/session';

/** Opens the host's side, by way of sign-in unless this phone holds a host's session. */
export function useBecomeHost(): () => void {
  const navigation = useNavigation();
  return () => (useSession.getState().host ? switchRole('host') : navigation.navigate('HostSignIn'));
}
