import '../../i18n/pickerText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';
import { useLanguage } from '../../i18n';
import { joinClock, splitClock, type ClockParts } from '../../utils/wallClock';
import { Button } from '../ui/Button';
import { ChipChoice } from '../ui/Chips';
import { Modal } from '../ui/Modal';
import { TextField } from './TextField';

/** A 12-hour clock face, as it is typed. */
interface Face {
  hour: string;
  minute: string;
  isPm: boolean;
}

const faceOf = ({ hours, minutes }: ClockParts): Face => ({
  hour: String(hours % 12 || 12),
  minute: String(minutes).padStart(2, '0'),
  isPm: hours >= 12,
});
const clockOn = ({ hour, minute, isPm }: Face): ClockParts => ({
  hours: (Number(hour) % 12) + (isPm ? 12 : 0),
  minutes: Number(minute),
});
const faultsOf = ({ hour, minute }: Face) => ({
  hour: !/^(0?[1-9]|1[0-2])$/.test(hour),
  minute: !/^[0-5]?\d?$/.test(minute),
});

interface FaceProps {
  face: Face;
  onChange: (face: Face) => void;
}

function Dial({ face, onChange }: FaceProps) {
  const [part, setPart] = useState<keyof ClockParts>('hours');
  return (
    <View className="-mx-5 items-center">
      <TimePicker
        {...clockOn(face)}
        locale={useLanguage()}
        use24HourClock={false}
        inputType="picker"
        inputFontSize={44}
        focused={part}
        onFocusInput={setPart}
        onChange={({ focused, ...clock }) => {
          onChange(faceOf(clock));
          if (focused) setPart(focused);
        }}
      />
    </View>
  );
}

/** In place of the picker's own typing mode, whose fields can't be emptied and which reads 12 AM as noon. */
function Digits({ face, onChange, showsFaults }: FaceProps & { showsFaults: boolean }) {
  const { t } = useTranslation();
  const faults = faultsOf(face);
  return (
    <>
      <View className="flex-row gap-3">
        {(['hour', 'minute'] as const).map((part) => (
          <View key={part} className="flex-1">
            <TextField
              label={t(`pickers.${part}`)}
              value={face[part]}
              onChangeText={(digits) => onChange({ ...face, [part]: digits })}
              error={showsFaults && faults[part] ? t(`pickers.${part}Range`) : undefined}
              inputMode="numeric"
              maxLength={2}
              selectTextOnFocus
            />
          </View>
        ))}
      </View>
      <ChipChoice
        label={t('pickers.halfOfDay')}
        choices={[
          { value: false, label: t('pickers.am') },
          { value: true, label: t('pickers.pm') },
        ]}
        value={face.isPm}
        onChange={(isPm) => onChange({ ...face, isPm })}
      />
    </>
  );
}

const leastHeightForDial = 620;

interface Props {
  title: string;
  /** HH:mm, as `onPick` gives it back. */
  initial: string;
  onPick: (clock: string) => void;
  onClose: () => void;
}

export function ClockDialog({ title, initial, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  // In a wide window the picker sets its dial beside the digits, which a dialog has no room for.
  const [dialFits] = useState(height >= width && height >= leastHeightForDial);
  const [showsDial, setShowsDial] = useState(dialFits);
  const [face, setFace] = useState(() => faceOf(splitClock(initial)));
  const [showsFaults, setShowsFaults] = useState(false);
  const ifSound = (proceed: () => void) => () =>
    Object.values(faultsOf(face)).includes(true) ? setShowsFaults(true) : proceed();

  return (
    <Modal
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common.done')} onPress={ifSound(() => onPick(joinClock(clockOn(face))))} />
          <View className="-mx-3 flex-row flex-wrap justify-around">
            {dialFits && (
              <Button
                compact
                kind="text"
                icon={showsDial ? 'keypad-outline' : 'time-outline'}
                label={t(showsDial ? 'pickers.typeTime' : 'pickers.useDial')}
                onPress={ifSound(() => setShowsDial(!showsDial))}
              />
            )}
            <Button compact kind="text" label={t('common.cancel')} onPress={onClose} />
          </View>
        </>
      }
    >
      {showsDial ? (
        <Dial face={face} onChange={setFace} />
      ) : (
        <Digits face={face} onChange={setFace} showsFaults={showsFaults} />
      )}
    </Modal>
  );
}
