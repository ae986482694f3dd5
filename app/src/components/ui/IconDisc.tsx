import { View } from 'react-native';
import type { EventType } from '@wedding/contract/choices';
import { eventTints, palette } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  size?: number;
  color?: string;
  tint?: string;
}

export function IconDisc({ icon, size = 44, color = palette.gulal, tint = palette.gulalTint }: Props) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: tint }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const eventIcons: Record<EventType, IconName> = {
  mehendi: 'leaf-outline',
  haldi: 'sunny-outline',
  sangeet: 'musical-notes-outline',
  ceremony: 'flame-outline',
  reception: 'sparkles-outline',
  other: 'flower-outline',
};

export function EventDisc({ type, size }: { type: EventType; size?: number }) {
  return <IconDisc icon={eventIcons[type]} size={size} {...eventTints[type]} />;
}
