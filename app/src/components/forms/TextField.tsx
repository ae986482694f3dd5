import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { palette } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';
import { Field, fieldBox, type FieldText } from './Field';

export interface TextFieldProps extends FieldText, TextInputProps {
  ref?: Ref<TextInput>;
  /** Shows a counter near this length. Longer text is kept, so that a paste is never cut unseen. */
  limit?: number;
}

export function TextField({ label, hint, error, limit, className = '', ...input }: TextFieldProps) {
  const length = input.value?.length ?? 0;
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.muted}
        maxFontSizeMultiplier={2}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`${fieldBox(error)} text-[1rem] text-ink ${input.multiline ? 'min-h-28' : ''} ${className}`}
        {...input}
      />
      {limit !== undefined && length > limit * 0.8 && (
        <Txt variant="caption" tone={length > limit ? 'accent' : 'muted'} className="text-right">
          {length} / {limit}
        </Txt>
      )}
    </Field>
  );
}

interface SearchProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...input }: SearchProps) {
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        clearButtonMode="while-editing"
        className={`${fieldBox()} pl-11 text-[1rem] text-ink`}
        {...input}
      />
      <View className="absolute left-4" style={{ pointerEvents: 'none' }}>
        <Icon name="search-outline" color={palette.muted} />
      </View>
    </View>
  );
}
