import { useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList's `CellRendererComponent`, for a list that can shrink. A row's measurement may arrive after
 * the row has moved or gone, and FlashList throws if its old index is then past the end.
 */
export function ListCell({ onLayout, ref, style, children }: ViewProps & { ref?: Ref<View> }) {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = undefined);
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => report.current?.(event)}>
      {children}
    </View>
  );
}
