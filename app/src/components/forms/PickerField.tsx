import { use, useImperativeHandle, useRef, type Ref } from 'react';
import { Keyboard, Pressable, type View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Txt } from '../ui/Txt';
import { Field, fieldBox, type FieldText } from './Field';
import { RevealField } from './FormScreen';

interface Props extends FieldText {
  ref: Ref<{ focus: () => void }>;
  icon: IconName;
  /** The value in words, or empty. */
  shown: string;
  placeholder: string;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({ ref, icon, shown, placeholder, onPress, ...text }: Props) {
  const box = useRef<View>(null);
  const reveal = use(RevealField);
  // A form focuses its first faulty field, but a phone scrolls only to a focused text input.
  useImperativeHandle(ref, () => ({
    focus() {
      box.current?.focus();
      if (box.current) reveal?.(box.current);
    },
  }));
  return (
    <Field {...text}>
      <Pressable
        ref={box}
        role="button"
        aria-label={`${text.label}: ${shown || placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={`${fieldBox(text.error)} flex-row items-center gap-2 active:bg-gulalTint`}
      >
        <Icon name={icon} />
        <Txt tone={shown ? 'ink' : 'muted'} className="flex-1">
          {shown || placeholder}
        </Txt>
      </Pressable>
    </Field>
  );
}
