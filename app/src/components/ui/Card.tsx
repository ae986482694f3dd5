import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { shadows } from '../../theme/tokens';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  /** No padding: for rows that bring their own. */
  flush?: boolean;
  className?: string;
  testID?: string;
}

export function Card({ onPress, flush, className = '', ...card }: Props) {
  const look = `rounded-card border border-line bg-surface ${flush ? 'overflow-hidden' : 'p-4'} ${className}`;
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      style={shadows.card}
      className={`${look} active:bg-gulalTint`}
      {...card}
    />
  ) : (
    <View style={shadows.card} className={look} {...card} />
  );
}
