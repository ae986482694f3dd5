import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sides } from '@wedding/contract/choices';
import { limits } from '@wedding/contract/limits';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { ImportRow, RowMend } from '@wedding/contract/schemas/import';
import { useLanguage } from '../../i18n';
import { eventName } from '../../i18n/names';
import { Field } from '../forms/Field';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { Chip, ChipChoice } from '../ui/Chips';
import { Modal } from '../ui/Modal';
import { Stepper } from '../ui/Stepper';
import { Txt } from '../ui/Txt';
import { RowProblems } from './PreviewRow';

type Change = Omit<RowMend, 'sheet' | 'line'>;

interface Props {
  row: ImportRow;
  place: string;
  events: WeddingEvent[];
  onMend: (change: Change) => void;
  onClose: () => void;
}

/** The fields that are in question start as changes, so that confirming them clears their flags. */
function openQuestions({ action, problems, name, phoneDisplay, side, partySizeMax, eventIds }: ImportRow): Change {
  const has = (pattern: RegExp) => problems.some(({ code }) => pattern.test(code));
  const mistyped = problems.find(({ code }) => code === 'phone_unreadable')?.value?.slice(0, longestPhone);
  return {
    leaveOut: false,
    ...(action === 'skip' && { name }),
    ...(has(/^phone_/) && { phone: phoneDisplay ?? mistyped ?? '' }),
    ...(has(/^side_/) && { side }),
    ...(has(/^size_/) && { partySizeMax }),
    ...(has(/^event_/) && { eventIds }),
  };
}

const longestPhone = 40;

export function MendDialog({ row, place, events, onMend, onClose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [change, setChange] = useState(() => openQuestions(row));
  const [hasTried, setTried] = useState(false);
  const edit = (edited: Change) => setChange({ ...change, ...edited });
  const { name, phone, side, partySizeMax, eventIds } = { ...row, phone: row.phoneDisplay ?? '', ...change };

  const isTooLong = name.trim().length > limits.name;
  const nameError = isTooLong ? t('forms.too_long', { limit: limits.name }) : !name.trim() && t('forms.required');
  const toggleEvent = (id: string) =>
    edit({ eventIds: eventIds.includes(id) ? eventIds.filter((other) => other !== id) : [...eventIds, id] });

  return (
    <Modal
      title={place}
      onClose={onClose}
      actions={
        <>
          <Button label={t('import.useRow')} onPress={() => (nameError ? setTried(true) : onMend(change))} />
          <View className="flex-row flex-wrap justify-around">
            {row.action !== 'skip' && (
              <Button compact kind="text" label={t('import.leaveOut')} onPress={() => onMend({ leaveOut: true })} />
            )}
            <Button compact kind="text" label={t('common.cancel')} onPress={onClose} />
          </View>
        </>
      }
    >
      {row.problems.length > 0 && (
        <View>
          <RowProblems row={row} />
        </View>
      )}
      <TextField
        label={t('import.meanings.name')}
        autoCapitalize="words"
        autoCorrect={false}
        value={name}
        error={(hasTried && nameError) || undefined}
        onChangeText={(typed) => edit({ name: typed })}
      />
      <TextField
        label={t('import.meanings.phone')}
        keyboardType="phone-pad"
        maxLength={longestPhone}
        value={phone}
        onChangeText={(typed) => edit({ phone: typed })}
      />
      <Field label={t('import.meanings.side')}>
        <ChipChoice
          label={t('import.meanings.side')}
          choices={sides.map((value) => ({ value, label: t(`sides.${value}`) }))}
          value={side}
          onChange={(chosen) => edit({ side: chosen })}
        />
      </Field>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Txt variant="label">{t('import.meanings.size')}</Txt>
        <Stepper
          label={t('import.meanings.size')}
          min={1}
          max={limits.partySize}
          value={partySizeMax}
          onChange={(size) => edit({ partySizeMax: size })}
        />
      </View>
      {events.length > 0 && (
        <Field label={t('import.invitedTo')}>
          <View className="flex-row flex-wrap gap-2">
            {events.map((event) => (
              <Chip
                key={event.id}
                label={eventName(event, language)}
                selected={eventIds.includes(event.id)}
                onPress={() => toggleEvent(event.id)}
              />
            ))}
          </View>
        </Field>
      )}
    </Modal>
  );
}
