import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { announce } from '../../services/screenReader';
import { palette } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Txt, type Tone } from './Txt';

const looks = {
  error: { background: 'bg-gulalTint', tone: 'accent', icon: 'alert-circle', color: palette.sindoor },
  warning: { background: 'bg-warningTint', tone: 'warning', icon: 'alert-circle-outline', color: palette.warning },
  success: { background: 'bg-successTint', tone: 'success', icon: 'checkmark-circle', color: palette.success },
  info: { background: 'bg-sheet', tone: 'ink', icon: 'information-circle-outline', color: palette.muted },
} satisfies Record<string, { background: string; tone: Tone; icon: IconName; color: string }>;

interface Props {
  message: string;
  look?: keyof typeof looks;
  icon?: IconName;
  /** An action under the message. */
  children?: ReactNode;
}

/** A message in the page. Errors and successes are read out when they appear. */
export function Notice({ message, look = 'error', icon, children }: Props) {
  const style = looks[look];
  const isResult = look === 'error' || look === 'success';
  useEffect(() => {
    if (isResult) announce(message);
  }, [isResult, message]);
  return (
    <View className={`gap-2 rounded-card px-4 py-3 ${style.background}`}>
      <View className="flex-row items-center gap-2">
        <Icon name={icon ?? style.icon} color={style.color} />
        <Txt variant="secondary" tone={style.tone} role={isResult ? 'alert' : undefined} className="flex-1">
          {message}
        </Txt>
      </View>
      {children}
    </View>
  );
}
