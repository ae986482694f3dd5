import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Txt } from '../ui/Txt';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchField({ label, hint, value, onChange }: Props) {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1">
        <Txt variant="strong" onPress={() => onChange(!value)} suppressHighlighting accessibilityRole="text">
          {label}
        </Txt>
        {hint ? <Txt variant="secondary">{hint}</Txt> : null}
      </View>
      <Switch aria-label={label} value={value} onValueChange={onChange} hitSlop={12} />
    </View>
  );
}
