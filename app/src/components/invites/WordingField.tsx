import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '@wedding/contract/limits';
import { placeholders, unknownPlaceholders } from '../../utils/inviteMessage';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';

interface Props {
  wording: string;
  onChange: (wording: string) => void;
  error?: string;
}

export function WordingField({ wording, onChange, error }: Props) {
  const { t } = useTranslation();
  const selection = useRef<{ start: number; end: number }>(undefined);
  const [unknown] = unknownPlaceholders(wording);

  const insert = (placeholder: string) => {
    const { start, end } = selection.current ?? { start: wording.length, end: wording.length };
    onChange(wording.slice(0, start) + placeholder + wording.slice(end));
    selection.current = { start: start + placeholder.length, end: start + placeholder.length };
  };

  return (
    <View className="gap-2">
      <TextField
        multiline
        className="h-64"
        label={t('cardDesign.wording')}
        hint={t('cardDesign.wordingHint')}
        error={error ?? (unknown && t('cardDesign.unknownPlaceholder', { placeholder: unknown }))}
        limit={limits.inviteMessage}
        value={wording}
        onChangeText={onChange}
        onSelectionChange={({ nativeEvent }) => (selection.current = nativeEvent.selection)}
      />
      <View className="flex-row flex-wrap gap-2">
        {placeholders.map((name) => (
          <Button
            key={name}
            compact
            kind="outline"
            icon="add"
            label={t(`cardDesign.placeholders.${name}`)}
            onPress={() => insert(`{${name}}`)}
          />
        ))}
      </View>
    </View>
  );
}
