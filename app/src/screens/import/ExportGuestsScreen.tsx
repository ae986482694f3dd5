import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGuestExport } from '../../api/import';
import { SwitchField } from '../../components/forms/SwitchField';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Row, RowGroup } from '../../components/ui/Rows';
import { describeFailure } from '../../i18n/describeFailure';

const contents = [
  ['guests', 'people-outline'],
  ['answers', 'checkmark-done-outline'],
  ['meals', 'restaurant-outline'],
] as const;

export default function ExportGuestsScreen() {
  const { t } = useTranslation();
  const [codes, setCodes] = useState(false);
  const download = useGuestExport();
  return (
    <Screen
      title={t('export.title')}
      subtitle={t('export.intro')}
      footer={
        <>
          {download.error && <Notice message={describeFailure(download.error)} />}
          <Button
            icon="download-outline"
            label={t('export.save')}
            busy={download.isPending}
            onPress={() => download.mutate({ codes })}
          />
        </>
      }
    >
      <RowGroup>
        {contents.map(([part, icon]) => (
          <Row key={part} icon={icon} title={t(`export.${part}`)} description={t(`export.${part}Hint`)} />
        ))}
      </RowGroup>
      <Card>
        <SwitchField label={t('export.codes')} hint={t('export.codesHint')} value={codes} onChange={setCodes} />
      </Card>
      {codes && <Notice look="warning" message={t('export.codesWarning')} />}
    </Screen>
  );
}
