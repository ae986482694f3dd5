import { Icon, type IconName } from './Icon';

const iconForPaperName: Record<string, IconName> = {
  'arrow-left': 'arrow-back',
  calendar: 'calendar-outline',
  'calendar-blank': 'calendar-outline',
  check: 'checkmark',
  'chevron-down': 'chevron-down',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'chevron-up': 'chevron-up',
  'clock-outline': 'time-outline',
  close: 'close',
  'keyboard-outline': 'keypad-outline',
  'menu-down': 'caret-down',
  'menu-up': 'caret-up',
  pencil: 'create-outline',
  'pencil-outline': 'create-outline',
};

/** Both bundlers hand this to Paper in place of its Material icon font. */
export default function PaperIcon({ name, size, color }: { name: string; size: number; color: string }) {
  return <Icon name={iconForPaperName[name] ?? 'ellipse-outline'} size={size} color={color} />;
}
