import { ActivityIndicator, Pressable, View } from 'react-native';
import { palette } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

const kinds = {
  primary: 'bg-sindoor active:bg-sindoorDeep',
  outline: 'border border-outline bg-surface active:bg-gulalTint',
  text: 'active:bg-gulalTint',
};

interface Props {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof kinds;
  /** 44 high in place of 56. */
  compact?: boolean;
  icon?: IconName;
  /** Sits at the far edge, like the arrow of an entry screen's button. */
  endIcon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone doesn't say enough. */
  spokenLabel?: string;
  className?: string;
}

export function Button(props: Props) {
  const {
    label,
    onPress,
    kind = 'primary',
    compact,
    icon,
    endIcon,
    busy,
    disabled,
    spokenLabel,
    className = '',
  } = props;
  const color = kind === 'primary' ? palette.surface : palette.sindoor;
  const size = compact ? 'min-h-11 px-3' : `min-h-14 ${endIcon ? 'px-12' : 'px-4'}`;
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-card py-2 ${size} ${kinds[kind]} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} color={color} />}
      <Txt
        variant={compact ? 'label' : 'strong'}
        tone={kind === 'primary' ? 'light' : 'accent'}
        className="shrink text-center"
      >
        {label}
      </Txt>
      {endIcon && (
        <View className="absolute right-5">
          <Icon name={endIcon} size={22} color={color} />
        </View>
      )}
    </Pressable>
  );
}
