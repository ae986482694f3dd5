import { Pressable } from 'react-native';
import { palette, shadows } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  /** Read out by screen readers. */
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
}

export function RoundButton({ icon, label, onPress, disabled }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={shadows.row}
      className={`h-11 w-11 items-center justify-center rounded-full border border-line bg-surface active:bg-gulalTint ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={22} color={palette.ink} />
    </Pressable>
  );
}
