import { createContext, useRef, type ComponentProps, type ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';
import { Screen } from '../layout/Screen';
import { FormSubmit } from './FormControls';

/** Scrolls the form until the given field is near the top. */
export const RevealField = createContext<((field: View) => void) | undefined>(undefined);

interface Props<Values extends FieldValues> {
  form: UseFormReturn<Values> & ComponentProps<typeof FormSubmit>['form'];
  title: string;
  subtitle?: string;
  submitLabel: string;
  children: ReactNode;
}

/** A long `useServerForm`: its sections reach it with `useFormContext`, and its button stays in view. */
export function FormScreen<Values extends FieldValues>({ form, submitLabel, children, ...title }: Props<Values>) {
  const scroll = useRef<ScrollView>(null);
  const fields = useRef<View>(null);
  function reveal(field: View) {
    if (fields.current) field.measureLayout(fields.current, (_x, y) => scroll.current?.scrollTo({ y: y - 40 }));
  }
  return (
    <FormProvider {...form}>
      <Screen {...title} scrollRef={scroll} footer={<FormSubmit form={form} label={submitLabel} />}>
        <View ref={fields} collapsable={false} className="gap-3">
          <RevealField value={reveal}>{children}</RevealField>
        </View>
      </Screen>
    </FormProvider>
  );
}
