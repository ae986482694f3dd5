import { Pressable, View } from 'react-native';
import { Txt } from './Txt';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, selected, onPress, role = 'checkbox' }: ChipProps) {
  const look = selected ? 'border-sindoor bg-sindoor' : 'border-outline bg-surface active:bg-gulalTint';
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full items-center justify-center rounded-hero border px-4 py-1 ${look}`}
    >
      <Txt variant="label" tone={selected ? 'light' : 'ink'}>
        {label}
      </Txt>
    </Pressable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChipChoiceProps<Value> {
  /** Read out by screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One of several, as chips that wrap. */
export function ChipChoice<Value>({ label, choices, value, onChange }: ChipChoiceProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map((choice) => (
        <Chip
          key={String(choice.value)}
          role="radio"
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}
