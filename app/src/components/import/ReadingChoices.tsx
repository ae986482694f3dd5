import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { sides } from '@wedding/contract/choices';
import type { ImportOptions, ImportResult } from '@wedding/contract/schemas/import';
import { palette } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { RowGroup } from '../ui/Rows';
import { Txt } from '../ui/Txt';
import { ChoiceDialog } from './ChoiceDialog';

const countries = ['IN', 'US', 'CA', 'GB', 'AE', 'SG', 'AU', 'NZ', 'NP', 'MY', 'SA', 'QA', 'ZA', 'KE', 'DE'] as const;

interface LineProps {
  label: string;
  value: string;
  note?: string;
  onPress: () => void;
}

function ChoiceLine({ label, value, note, onPress }: LineProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-2 px-4 py-2 active:bg-gulalTint"
    >
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Txt variant="secondary">{label}</Txt>
          <Txt variant="label">{value}</Txt>
        </View>
        {note ? (
          <Txt variant="caption" tone="warning" numberOfLines={2}>
            {note}
          </Txt>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={16} color={palette.muted} />
    </Pressable>
  );
}

interface Props {
  preview: ImportResult;
  onChoose: (change: ImportOptions) => void;
  onMatchColumns: () => void;
}

/** How the list was read, with a way to change each part. */
export function ReadingChoices({ preview: { sheets, country, defaultSide }, onChoose, onMatchColumns }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<'country' | 'side' | null>(null);
  const close = () => setOpen(null);
  const countryChoices = countries.map((code) => ({ value: code, label: t(`import.countries.${code}`) }));

  const filled = sheets
    .flatMap(({ used, columns }) => (used ? columns : []))
    .filter(({ samples }) => samples.length > 0);
  const ignored = filled.filter(({ meaning }) => meaning === 'ignore');
  const unread = new Set([
    ...sheets.filter(({ used }) => !used).map(({ name }) => name),
    ...ignored.map(({ title, samples }) => title || samples[0]),
  ]);

  return (
    <>
      <RowGroup>
        <ChoiceLine
          label={t('import.columns')}
          value={t('import.columnsRead', { read: filled.length - ignored.length, total: filled.length })}
          note={unread.size > 0 ? t('import.notRead', { names: [...unread].join(', ') }) : undefined}
          onPress={onMatchColumns}
        />
        <ChoiceLine
          label={t('import.country')}
          value={countryChoices.find(({ value }) => value === country)?.label ?? country}
          onPress={() => setOpen('country')}
        />
        <ChoiceLine label={t('import.defaultSide')} value={t(`sides.${defaultSide}`)} onPress={() => setOpen('side')} />
      </RowGroup>
      {open === 'country' && (
        <ChoiceDialog
          title={t('import.country')}
          hint={t('import.countryHint')}
          choices={countryChoices}
          value={country}
          onChange={(code) => onChoose({ country: code })}
          onClose={close}
        />
      )}
      {open === 'side' && (
        <ChoiceDialog
          title={t('import.defaultSide')}
          hint={t('import.defaultSideHint')}
          choices={sides.map((side) => ({ value: side, label: t(`sides.${side}`) }))}
          value={defaultSide}
          onChange={(side) => onChoose({ defaultSide: side })}
          onClose={close}
        />
      )}
    </>
  );
}
