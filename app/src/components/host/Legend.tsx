import { Pressable, View } from 'react-native';
import { Txt } from '../ui/Txt';

export interface LegendEntry {
  count: number;
  label: string;
  /** Of its segment in the bar. */
  color?: string;
  /** What the count counts, such as "people". */
  unit?: string;
  onPress?: () => void;
}

/** A row of numbers, each of which may open what it counts. `subject` tells screen readers whose they are. */
export function Legend({ entries, subject }: { entries: LegendEntry[]; subject?: string }) {
  return (
    <View className="-mx-1 flex-row flex-wrap">
      {entries.map(({ count, color, label, unit, onPress }, index) => (
        <Pressable
          key={index}
          role={onPress && 'button'}
          aria-label={onPress && `${subject ? `${subject}, ` : ''}${label}: ${count}${unit ? ` ${unit}` : ''}`}
          disabled={!onPress}
          onPress={onPress}
          className="min-h-11 min-w-11 max-w-full grow justify-center rounded-xl px-1 active:bg-gulalTint"
        >
          <Txt variant="caption" tone={unit ? 'ink' : 'muted'}>
            {label}
          </Txt>
          <View className="flex-row items-center gap-1.5">
            {color && <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />}
            <Txt variant="strong">{count}</Txt>
          </View>
          {unit && <Txt variant="caption">{unit}</Txt>}
        </Pressable>
      ))}
    </View>
  );
}
