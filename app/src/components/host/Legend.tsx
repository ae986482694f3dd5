import { Pressable, View } from 'react-native';
import { Txt } from '../ui/Txt';
import type { Segment } from './SegmentedBar';

export interface LegendEntry extends Segment {
  label: string;
  /** For screen readers, where the count and label alone don't say enough. */
  spokenLabel?: string;
  onPress?: () => void;
}

/** The numbers under a bar. Each may open what it counts. */
export function Legend({ entries }: { entries: LegendEntry[] }) {
  return (
    <View className="-mx-1.5 flex-row flex-wrap">
      {entries.map(({ count, color, label, spokenLabel, onPress }) => (
        <Pressable
          key={color}
          role={onPress && 'button'}
          aria-label={onPress && (spokenLabel ?? `${label}: ${count}`)}
          disabled={!onPress}
          onPress={onPress}
          className="min-h-11 min-w-11 max-w-full grow justify-center rounded-xl px-1.5 active:bg-gulalTint"
        >
          <View className="flex-row items-center gap-1.5">
            <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />
            <Txt variant="strong">{count}</Txt>
          </View>
          <Txt variant="caption">{label}</Txt>
        </Pressable>
      ))}
    </View>
  );
}
