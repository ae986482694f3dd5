import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

interface Props {
  /** What is counted, for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <RoundButton
        icon="remove"
        label={t('common.fewer', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Txt variant="section" aria-live="polite" className="min-w-8 text-center">
        {value}
      </Txt>
      <RoundButton
        icon="add"
        label={t('common.more', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
