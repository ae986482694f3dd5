import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { pickFileSource, textSource, useListTemplate, type ListSource } from '../../api/import';
import { describeFailure } from '../../i18n/describeFailure';
import { hasAddressBook } from '../../services/addressBook';
import { notifyFailure } from '../../store/feedback';
import { TextField } from '../forms/TextField';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconDisc } from '../ui/IconDisc';
import { Modal } from '../ui/Modal';
import { Notice } from '../ui/Notice';
import { Row, RowGroup } from '../ui/Rows';
import { Txt } from '../ui/Txt';

interface Props {
  pasted: string;
  onPaste: (text: string) => void;
  onContacts: () => void;
  onSource: (source: ListSource) => void;
}

export function SourceStep({ pasted, onPaste, onContacts, onSource }: Props) {
  const { t } = useTranslation();
  const [isPasting, setPasting] = useState(false);
  const file = useMutation({
    mutationFn: pickFileSource,
    onSuccess: (source) => source && onSource(source),
    gcTime: 0,
  });
  const template = useListTemplate();

  return (
    <Screen title={t('import.title')} subtitle={t('import.intro')}>
      <Card className="items-center gap-3">
        <IconDisc icon="document-text-outline" size={64} />
        <Txt variant="section" className="text-center">
          {t('import.fileTitle')}
        </Txt>
        <Txt variant="secondary" className="text-center">
          {t('import.fileHint')}
        </Txt>
        <Button
          icon="folder-open-outline"
          label={t('import.chooseFile')}
          className="self-stretch"
          onPress={() => file.mutate()}
        />
      </Card>
      {file.error && <Notice message={describeFailure(file.error)} />}
      <RowGroup>
        <Row
          icon="clipboard-outline"
          title={t('import.paste')}
          description={t('import.pasteHint')}
          onPress={() => setPasting(true)}
        />
        {hasAddressBook && (
          <Row
            icon="call-outline"
            title={t('import.contacts')}
            description={t('import.contactsHint')}
            onPress={onContacts}
          />
        )}
        <Row
          icon="download-outline"
          title={t('import.template')}
          description={t('import.templateHint')}
          onPress={() => template.mutate(undefined, { onError: notifyFailure })}
        />
      </RowGroup>
      <Notice look="info" message={t('import.reassurance')} />

      {isPasting && (
        <Modal
          title={t('import.paste')}
          onClose={() => setPasting(false)}
          actions={
            <>
              <Button
                label={t('import.showPreview')}
                disabled={!pasted.trim()}
                onPress={() => onSource(textSource(t('import.pastedCells'), pasted))}
              />
              <Button compact kind="text" label={t('common.cancel')} onPress={() => setPasting(false)} />
            </>
          }
        >
          <TextField
            multiline
            autoFocus
            autoCorrect={false}
            numberOfLines={7}
            className="max-h-60"
            label={t('import.pasteLabel')}
            hint={t('import.pasteFieldHint')}
            placeholder={t('import.pasteExample')}
            value={pasted}
            onChangeText={onPaste}
          />
        </Modal>
      )}
    </Screen>
  );
}
