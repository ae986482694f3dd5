import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@wedding/contract/limits';
import { useSaveNote } from '../../api/rsvps';
import { useOnLeave } from '../../hooks/useOnLeave';
import { describeFailure, describeFields } from '../../i18n/describeFailure';
import { notify } from '../../store/feedback';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { Modal } from '../ui/Modal';
import { RowCard } from './RowCard';

export function HostNote({ note }: { note: string }) {
  const { t } = useTranslation();
  const saveNote = useSaveNote();
  const [open, setOpen] = useState(false);
  useOnLeave(() => setOpen(false));
  // It outlives the dialog, so that a stray tap outside loses nothing.
  const [draft, setDraft] = useState<string>();
  const { error } = saveNote;

  function finish() {
    setOpen(false);
    setDraft(undefined);
    saveNote.reset();
  }

  const save = () =>
    saveNote.mutate(draft ?? note, {
      onSuccess() {
        finish();
        notify(t('hostNote.saved'));
      },
    });

  return (
    <>
      <RowCard
        icon="create-outline"
        title={t('hostNote.title')}
        description={note || t('hostNote.prompt')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Modal
          title={t('hostNote.title')}
          onClose={() => setOpen(false)}
          actions={
            <>
              <Button label={t('common.save')} busy={saveNote.isPending} onPress={save} />
              <Button kind="text" compact label={t('common.cancel')} onPress={finish} />
            </>
          }
        >
          <TextField
            multiline
            autoFocus
            label={t('hostNote.label')}
            hint={t('hostNote.hint')}
            placeholder={t('hostNote.prompt')}
            limit={limits.guestNote}
            value={draft ?? note}
            onChangeText={setDraft}
            error={error ? (describeFields(error)[0]?.[1] ?? describeFailure(error)) : undefined}
          />
        </Modal>
      )}
    </>
  );
}
