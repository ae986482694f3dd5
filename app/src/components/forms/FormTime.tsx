import '../../i18n/pickerText';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';
import { useLanguage } from '../../i18n';
import { formatClock } from '../../i18n/dates';
import { joinClock, splitClock, timeOn, type ClockParts } from '../../utils/wallClock';
import { Button } from '../ui/Button';
import { Modal } from '../ui/Modal';
import type { Bound } from './FormControls';
import { PickerField } from './PickerField';

type Part = 'hours' | 'minutes';
const anyDay = '2000-01-01';

interface DialogProps {
  title: string;
  initial: string;
  onPick: (clock: string) => void;
  onClose: () => void;
}

function ClockDialog({ title, initial, onPick, onClose }: DialogProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { width, height } = useWindowDimensions();
  const [clock, setClock] = useState(() => splitClock(initial));
  const [part, setPart] = useState<Part>('hours');
  const [wantsDial, setWantsDial] = useState(true);
  // In a wide window the picker sets its dial beside the digits, which no dialog of ours has room for.
  const dialFits = height >= width;
  const showsDial = wantsDial && dialFits;

  function change({ hours, minutes, focused }: ClockParts & { focused?: Part }) {
    // The picker reads a typed 12 as noon even under AM, so only its AM/PM switch may change the half of the day.
    const isAfternoon = (focused === 'hours' ? hours : clock.hours) >= 12;
    setClock({ hours: (hours % 12) + (isAfternoon ? 12 : 0), minutes });
    if (focused) setPart(focused);
  }

  return (
    <Modal
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common.done')} onPress={() => onPick(joinClock(clock))} />
          <View className="flex-row-reverse flex-wrap justify-between">
            <Button compact kind="text" label={t('common.cancel')} onPress={onClose} />
            {dialFits && (
              <Button
                compact
                kind="text"
                icon={showsDial ? 'keypad-outline' : 'time-outline'}
                label={t(showsDial ? 'pickers.typeTime' : 'pickers.useDial')}
                onPress={() => setWantsDial(!wantsDial)}
              />
            )}
          </View>
        </>
      }
    >
      <View className="-mx-5 items-center">
        <TimePicker
          {...clock}
          locale={language}
          use24HourClock={false}
          inputType={showsDial ? 'picker' : 'keyboard'}
          inputFontSize={44}
          focused={part}
          onFocusInput={setPart}
          onChange={change}
        />
      </View>
    </Modal>
  );
}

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
