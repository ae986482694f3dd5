import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScale } from '../../services/textScale';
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
  const flexBasis = 144 * useTextScale();
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {Children.map(children, (field) => (
        <View className="max-w-full grow" style={{ flexBasis }}>
          {field}
        </View>
      ))}
    </View>
  );
}
