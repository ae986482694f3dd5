import { View } from 'react-native';
import type { Guest } from '@wedding/contract/schemas/guests';
import { palette } from '../../theme/tokens';
import { statusOf, type answerFor } from '../../utils/filterGuests';
import { Icon, type IconName } from '../ui/Icon';
import { Pill, type PillLook } from '../ui/Pill';
import { Txt } from '../ui/Txt';
import { statusLabel } from './guestText';

const statusLooks: Record<ReturnType<typeof statusOf>, PillLook> = {
  not_sent: 'neutral',
  sent: 'accent',
  opened: 'warning',
  replied: 'success',
  revoked: 'solid',
};

export function StatusPill({ guest }: { guest: Guest }) {
  const status = statusOf(guest);
  return <Pill look={statusLooks[status]} label={statusLabel(status)} />;
}

/** Each answer has a shape of its own as well as a colour. */
export const answerIcons: Record<ReturnType<typeof answerFor>, { name: IconName; color: string }> = {
  attending: { name: 'checkmark-circle', color: palette.success },
  maybe: { name: 'help-circle', color: palette.warning },
  declined: { name: 'close-circle', color: palette.sindoor },
  noReply: { name: 'ellipse-outline', color: palette.muted },
};

export function Initial({ name }: { name: string }) {
  const letter = /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase() ?? '';
  return (
    <View aria-hidden className="h-11 w-11 items-center justify-center rounded-full bg-waveFront">
      <Txt variant="strong" tone="accent" allowFontScaling={false} style={{ fontSize: 17, lineHeight: 26 }}>
        {letter}
      </Txt>
    </View>
  );
}

export function Tick({ checked }: { checked: boolean }) {
  const look = checked ? 'border-sindoor bg-sindoor' : 'border-field bg-surface';
  return (
    <View className="h-11 w-11 items-center justify-center">
      <View className={`h-7 w-7 items-center justify-center rounded-[8px] border-2 ${look}`}>
        {checked && <Icon name="checkmark" size={18} color={palette.surface} />}
      </View>
    </View>
  );
}

interface FactProps {
  icon: IconName;
  color?: string;
  /** For a list row: smaller, and cut after two lines. */
  small?: boolean;
  children: string;
}

/** A small line behind an icon. */
export function Fact({ icon, color = palette.muted, small, children }: FactProps) {
  return (
    <View className={`max-w-full flex-row items-center ${small ? 'gap-1' : 'gap-1.5'}`}>
      <Icon name={icon} size={15} color={color} />
      <Txt variant={small ? 'caption' : 'secondary'} numberOfLines={small ? 2 : undefined} className="shrink">
        {children}
      </Txt>
    </View>
  );
}
