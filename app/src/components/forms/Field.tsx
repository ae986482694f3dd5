import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { announce } from '../../services/screenReader';
import { palette } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

export interface FieldText {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above a control, with its error or hint below. */
export function Field({ label, hint, error, children }: FieldText & { children: ReactNode }) {
  useEffect(() => {
    if (error) announce(error);
  }, [error]);
  return (
    <View className="gap-1.5">
      <Txt variant="label">{label}</Txt>
      {children}
      {error ? (
        <View className="flex-row items-center gap-1.5">
          <Icon name="alert-circle" size={16} color={palette.sindoor} />
          <Txt variant="secondary" tone="accent" role="alert" className="flex-1">
            {error}
          </Txt>
        </View>
      ) : hint ? (
        <Txt variant="caption">{hint}</Txt>
      ) : null}
    </View>
  );
}

/** The box of a text field, also for a button that opens a picker. */
export const fieldBox = (error?: string) =>
  `min-h-13 rounded-card border bg-surface px-4 py-3 ${error ? 'border-sindoor' : 'border-field'}`;
