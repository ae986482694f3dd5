import { View } from 'react-native';
import { Txt, type Tone } from './Txt';

const looks = {
  neutral: ['bg-sheet', 'muted'],
  success: ['bg-successTint', 'success'],
  warning: ['bg-warningTint', 'warning'],
  accent: ['bg-gulalTint', 'accent'],
  solid: ['bg-sindoor', 'light'],
} satisfies Record<string, [string, Tone]>;

export type PillLook = keyof typeof looks;

export function Pill({ label, look = 'neutral' }: { label: string; look?: PillLook }) {
  const [background, tone] = looks[look];
  return (
    <View className={`max-w-full rounded-full px-2.5 py-0.5 ${background}`}>
      <Txt variant="tag" tone={tone}>
        {label}
      </Txt>
    </View>
  );
}
