import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { ChipChoice, type Choice } from '../ui/Chips';
import { Modal } from '../ui/Modal';
import { Txt } from '../ui/Txt';

interface Props<Value> {
  title: string;
  hint: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Closes as soon as one is chosen. */
export function ChoiceDialog<Value>({ title, hint, choices, value, onChange, onClose }: Props<Value>) {
  const { t } = useTranslation();
  const choose = (chosen: Value) => {
    onChange(chosen);
    onClose();
  };
  return (
    <Modal
      title={title}
      onClose={onClose}
      actions={<Button compact kind="text" label={t('common.cancel')} onPress={onClose} />}
    >
      <Txt variant="secondary">{hint}</Txt>
      <ChipChoice label={title} choices={choices} value={value} onChange={choose} />
    </Modal>
  );
}
