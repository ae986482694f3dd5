import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n';
import { formatClock } from '../../i18n/dates';
import { timeOn } from '../../utils/wallClock';
import { ClockDialog } from './ClockDialog';
import type { Bound } from './FormControls';
import { PickerField } from './PickerField';

const anyDay = '2000-01-01';

/** A clock time as HH:mm. While the field is empty, the picker opens at `suggested`. */
export function FormTime<Values extends FieldValues>(props: Bound<Values, string> & { suggested: string }) {
  const { control, name, suggested, ...text } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const clock: string = field.value;
  return (
    <>
      <PickerField
        ref={field.ref}
        icon="time-outline"
        shown={clock && formatClock(timeOn(anyDay, clock), language)}
        placeholder={t('pickers.pickTime')}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
        {...text}
      />
      {open && (
        <ClockDialog
          title={text.label}
          initial={clock || suggested}
          onClose={() => setOpen(false)}
          onPick={(picked) => {
            field.onChange(picked);
            setOpen(false);
          }}
        />
      )}
    </>
  );
}
