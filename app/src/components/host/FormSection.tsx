import { Children, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../ui/Card';
import { Txt } from '../ui/Txt';

/** A titled card of fields. */
export function FormSection({ title, hint, children }: { title: string; hint?: string; children: ReactNode }) {
  return (
    <Card className="gap-4">
      <View>
        <Txt variant="section" role="heading" aria-level={2}>
          {title}
        </Txt>
        {hint ? <Txt variant="secondary">{hint}</Txt> : null}
      </View>
      {children}
    </Card>
  );
}

/** Two short fields side by side, or one above the other where the text leaves no room. */
export function FieldPair({ children }: { children: ReactNode }) {
  // A browser enlarges rem, and a phone reports its text size as fontScale.
  const isLargeText = useWindowDimensions().fontScale > 1.2;
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {Children.map(children, (field) => (
        <View className={`max-w-full grow ${isLargeText ? 'basis-full' : 'basis-[9rem]'}`}>{field}</View>
      ))}
    </View>
  );
}
