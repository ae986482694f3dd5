import { View } from 'react-native';

interface Segment {
  count: number;
  color: string;
}

/** Shares of a whole. It only illustrates: the numbers must stand in text beside it. */
export function SegmentedBar({ segments }: { segments: Segment[] }) {
  return (
    <View aria-hidden className="h-2.5 flex-row overflow-hidden rounded-full bg-line">
      {segments.map(
        ({ count, color }) =>
          count > 0 && <View key={color} style={{ flexGrow: count, minWidth: 4, backgroundColor: color }} />,
      )}
    </View>
  );
}
