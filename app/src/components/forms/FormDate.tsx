import '../../i18n/pickerText';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';
import { useLanguage } from '../../i18n';
import { dayAsDate, formatDay } from '../../i18n/dates';
import { dayOfDate } from '../../utils/wallClock';
import { Button } from '../ui/Button';
import { Modal } from '../ui/Modal';
import type { Bound } from './FormControls';
import { PickerField } from './PickerField';

interface Props {
  /** Days to mark with a dot. While the field is empty, the calendar opens at the first. */
  marked?: { startDate: string; endDate: string };
  /** Offers a button, with this label, that empties the field. */
  clearLabel?: string;
  onPicked?: (day: string) => void;
}

/** A day as YYYY-MM-DD, or empty. */
export function FormDate<Values extends FieldValues>(props: Bound<Values, string> & Props) {
  const { control, name, marked, clearLabel, onPicked, ...text } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const day: string = field.value;
  const firstShown = day || marked?.startDate;
  const year = (firstShown ? dayAsDate(firstShown) : new Date()).getFullYear();
  const thisYear = new Date().getFullYear();

  const close = () => setOpen(false);
  function pick(picked: string) {
    field.onChange(picked);
    onPicked?.(picked);
    close();
  }
  const isMarked = (date: Date) => marked && marked.startDate <= dayOfDate(date) && dayOfDate(date) <= marked.endDate;

  // The calendar holds a list of years, so it must stay outside the part of the dialog that scrolls.
  const calendar = (
    <>
      <View className="-mx-5 -mt-4 h-[420px]">
        <Calendar
          mode="single"
          locale={language}
          date={day ? dayAsDate(day) : undefined}
          startDate={firstShown ? dayAsDate(firstShown) : undefined}
          startYear={Math.min(year, thisYear) - 1}
          endYear={Math.max(year, thisYear + 5)}
          onChange={({ date }) => date && pick(dayOfDate(date))}
          dayContent={({ date, selected }) =>
            isMarked(date) && !selected && <View className="mb-1 h-1.5 w-1.5 rounded-full bg-marigold" />
          }
        />
      </View>
      <View className="flex-row flex-wrap justify-end">
        {clearLabel && day ? <Button compact kind="text" label={clearLabel} onPress={() => pick('')} /> : null}
        <Button compact kind="text" label={t('common.cancel')} onPress={close} />
      </View>
    </>
  );

  return (
    <>
      <PickerField
        ref={field.ref}
        icon="calendar-outline"
        shown={day && formatDay(day, 'shortWithYear', language)}
        placeholder={t('pickers.pickDate')}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
        {...text}
      />
      {open && (
        <Modal title={text.label} onClose={close} actions={calendar}>
          {null}
        </Modal>
      )}
    </>
  );
}
