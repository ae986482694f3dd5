import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../ui/Button';
import { ChipChoice, type Choice } from '../ui/Chips';
import { Notice } from '../ui/Notice';
import { Field } from './Field';
import { SwitchField } from './SwitchField';
import { TextField, type TextFieldProps } from './TextField';

/** Ties a control to one value of a `useServerForm`. */
export interface Bound<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

export function FormText<Values extends FieldValues>({
  control,
  name,
  ...input
}: Bound<Values, string> & TextFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...input}
    />
  );
}

export function FormSwitch<Values extends FieldValues>({ control, name, ...text }: Bound<Values, boolean>) {
  const { field } = useController({ control, name });
  return <SwitchField value={field.value} onChange={field.onChange} {...text} />;
}

export function FormChoice<Values extends FieldValues, Value extends string | null>(
  props: Bound<Values, string | null> & { choices: readonly Choice<Value>[] },
) {
  const { control, name, choices, ...text } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field error={fieldState.error?.message} {...text}>
      <ChipChoice<Value> label={text.label} choices={choices} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

interface SubmitProps {
  label: string;
  form: { submit: () => Promise<void>; busy: boolean; failure: string | undefined };
}

/** The save button, under whatever went wrong that belongs to no one field. */
export function FormSubmit({ label, form }: SubmitProps) {
  return (
    <View className="gap-2">
      {form.failure ? <Notice message={form.failure} /> : null}
      <Button label={label} busy={form.busy} onPress={form.submit} />
    </View>
  );
}
