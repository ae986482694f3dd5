import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** For closing a dialog when its screen is left. useIsFocused would redraw the caller on every change of tab. */
export function useOnLeave(act: () => void): void {
  const navigation = useNavigation();
  const onLeave = useEffectEvent(act);
  useEffect(() => navigation.addListener('blur', () => onLeave()), [navigation]);
}
