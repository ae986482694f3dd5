import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { codeKeyboard } from '../../services/keyboard';
import { Field, type FieldText } from '../forms/Field';
import { Txt } from '../ui/Txt';

interface Props extends FieldText, TextInputProps {
  value: string;
  length: number;
}

// One real field lies over the boxes, so paste, autofill and screen readers all work.
// Its unseen text is squeezed to the left, so a tap anywhere puts the cursor at the end.
const unseenInput = { color: 'transparent', opacity: 0.02, fontSize: 16, letterSpacing: -9, padding: 0 };

export function CodeBoxes({ label, hint, error, length, ...input }: Props) {
  const [focused, setFocused] = useState(false);
  const current = focused ? Math.min(input.value.length, length - 1) : -1;
  return (
    <Field label={label} hint={hint} error={error}>
      <View className={input.editable === false ? 'opacity-40' : ''}>
        <View aria-hidden className="flex-row gap-1">
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              className={`h-14 flex-1 items-center justify-center rounded-[10px] ${index === length / 2 ? 'ml-2' : ''} ${
                index === current ? 'border-2 bg-gulalTint' : 'border'
              } ${index === current || error ? 'border-sindoor' : 'border-field'}`}
            >
              <Txt variant="figure" allowFontScaling={false} style={{ fontSize: 26, lineHeight: 36 }}>
                {input.value[index]}
              </Txt>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoFocus
          keyboardType={codeKeyboard}
          caretHidden
          autoCorrect={false}
          spellCheck={false}
          submitBehavior="submit"
          blurOnSubmit={false}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[StyleSheet.absoluteFill, unseenInput]}
          {...input}
        />
      </View>
    </Field>
  );
}
