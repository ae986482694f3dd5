import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { ColumnMeaning, FieldMeaning, ImportSheet } from '@wedding/contract/schemas/import';
import { useLanguage } from '../../i18n';
import { describeFailure } from '../../i18n/describeFailure';
import { eventName } from '../../i18n/names';
import { SwitchField } from '../forms/SwitchField';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipChoice, type Choice } from '../ui/Chips';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Row, RowGroup } from '../ui/Rows';
import { Stepper } from '../ui/Stepper';
import { Txt } from '../ui/Txt';
import { ChoiceDialog } from './ChoiceDialog';
import type { ImportDraft } from './useImportDraft';

const fields: FieldMeaning[] = [
  'ignore',
  'name',
  'phone',
  'side',
  'size',
  'party',
  'firstName',
  'middleName',
  'lastName',
  'countryCode',
  'adults',
  'children',
  'plusOnes',
  'events',
  'guestId',
];
const lastHeaderLine = 200;

interface Props {
  sheets: ImportSheet[];
  events: WeddingEvent[];
  draft: ImportDraft;
  /** No names were found, and the meanings are only suggestions. */
  isUnmatched: boolean;
  failure: Error | null;
  busy: boolean;
  onDone: () => void;
}

export function ColumnsStep({ sheets, events, draft, isUnmatched, failure, busy, onDone }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [shownSheet, showSheet] = useState(sheets.find(({ used }) => used)?.sheet);
  const [openColumn, setOpenColumn] = useState<number | null>(null);
  const found = sheets.find(({ sheet }) => sheet === shownSheet) ?? sheets[0];
  if (!found) return null;

  const { sheet, columns } = found;
  const choice = draft.options.sheets?.find((candidate) => candidate.sheet === sheet);
  const headerLine = choice?.headerLine ?? found.headerLine;
  const meanings = choice?.meanings ?? columns.map(({ meaning }) => meaning);
  const choices: Choice<ColumnMeaning>[] = [
    ...fields.map((value) => ({ value, label: t(`import.meanings.${value}`) })),
    ...events.map((event) => ({
      value: `event:${event.id}` as const,
      label: t('import.eventColumn', { event: eventName(event, language) }),
    })),
  ];
  const titleOf = (at: number) => columns[at]?.title || t('import.column', { number: at + 1 });
  const samplesOf = (at: number) => columns[at]?.samples.join(', ') ?? '';
  const setHeaderLine = (line: number) => draft.chooseForSheet({ sheet, headerLine: line, meanings: undefined });

  const finish = () => {
    if (isUnmatched) draft.chooseForSheet({ sheet, meanings, used: true });
    onDone();
  };

  return (
    <Screen
      title={t('import.columnsTitle')}
      subtitle={t('import.columnsIntro')}
      footer={<Button label={t('import.showPreview')} busy={busy} onPress={finish} />}
    >
      {isUnmatched && (
        <Notice
          look="warning"
          message={t(choice?.meanings ? 'import.nameColumnNeeded' : 'errors.import_columns_needed')}
        />
      )}
      {failure && <Notice message={describeFailure(failure)} />}
      {sheets.length > 1 && (
        <ChipChoice
          label={t('import.sheet')}
          choices={sheets.map((each) => ({ value: each.sheet, label: each.name }))}
          value={sheet}
          onChange={showSheet}
        />
      )}
      <Card className="gap-2">
        {sheets.length > 1 && (
          <SwitchField
            label={t('import.useSheet')}
            value={choice?.used ?? found.used}
            onChange={(used) => draft.chooseForSheet({ sheet, meanings, used })}
          />
        )}
        <SwitchField
          label={t('import.hasHeadings')}
          value={headerLine > 0}
          onChange={(has) => setHeaderLine(has ? found.firstLine : 0)}
        />
        {headerLine > 0 && (
          <View className="flex-row flex-wrap items-center justify-between gap-2">
            <Txt>{t('import.headingsRow')}</Txt>
            <Stepper
              label={t('import.headingsRow')}
              min={1}
              max={lastHeaderLine}
              value={headerLine}
              onChange={setHeaderLine}
            />
          </View>
        )}
      </Card>
      <RowGroup>
        {meanings.map(
          (meaning, at) =>
            (meaning !== 'ignore' || samplesOf(at) !== '') && (
              <Row
                key={at}
                title={titleOf(at)}
                description={samplesOf(at)}
                onPress={() => setOpenColumn(at)}
                trailing={
                  <View className="max-w-[45%]">
                    <Pill
                      look={meaning === 'ignore' ? 'neutral' : 'success'}
                      label={choices.find(({ value }) => value === meaning)?.label ?? ''}
                    />
                  </View>
                }
              />
            ),
        )}
      </RowGroup>
      {openColumn !== null && (
        <ChoiceDialog
          title={titleOf(openColumn)}
          hint={samplesOf(openColumn)}
          choices={choices}
          value={meanings[openColumn] ?? 'ignore'}
          onChange={(chosen) =>
            draft.chooseForSheet({
              sheet,
              meanings: meanings.map((meaning, at) => (at === openColumn ? chosen : meaning)),
            })
          }
          onClose={() => setOpenColumn(null)}
        />
      )}
    </Screen>
  );
}
