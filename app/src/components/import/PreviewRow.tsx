import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { ImportRow, InviteFields } from '@wedding/contract/schemas/import';
import { useLanguage } from '../../i18n';
import { eventName } from '../../i18n/names';
import { palette } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pill, type PillLook } from '../ui/Pill';
import { Txt } from '../ui/Txt';
import { needsALook, type RowAction } from './previewRows';

const looks: Record<RowAction, PillLook> = { add: 'success', update: 'warning', unchanged: 'neutral', skip: 'accent' };

export function RowProblems({ row }: { row: ImportRow }) {
  const { t } = useTranslation();
  const isWarning = needsALook(row);
  return row.problems.map(({ code, value }, index) => (
    <View
      key={index}
      className={`mt-1.5 flex-row items-center gap-2 rounded-lg px-2.5 py-1.5 ${isWarning ? 'bg-warningTint' : 'bg-sheet'}`}
    >
      <Icon
        name={isWarning ? 'alert-circle-outline' : 'information-circle-outline'}
        size={16}
        color={isWarning ? palette.warning : palette.muted}
      />
      <Txt variant="secondary" tone={isWarning ? 'warning' : 'muted'} className="flex-1">
        {t(`import.problems.${code}`, { value })}
      </Txt>
    </View>
  ));
}

interface Props {
  row: ImportRow;
  place: string;
  events: WeddingEvent[];
  onPress: () => void;
}

export function PreviewRow({ row, place, events, onPress }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();

  const describeEvents = (eventIds: string[]) => {
    if (eventIds.length === 0) return t('import.noEvents');
    if (eventIds.length === events.length) return t('import.allEvents');
    return events.flatMap((event) => (eventIds.includes(event.id) ? eventName(event, language) : [])).join(', ');
  };
  const describe = ({ name, phone, side, partySizeMax, eventIds }: Partial<InviteFields>) =>
    [
      name,
      phone === null ? t('import.noPhone') : phone,
      side && t(`sides.${side}`),
      partySizeMax && t('import.upTo', { size: partySizeMax }),
      eventIds && events.length > 0 && describeEvents(eventIds),
    ]
      .filter(Boolean)
      .join(' · ');

  const { side, partySizeMax, eventIds } = row;
  return (
    <Card flush onPress={onPress} className="mb-2.5 px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Txt variant="strong" tone={row.action === 'skip' ? 'muted' : 'ink'} className="max-w-full">
          {row.name || t('import.noName')}
        </Txt>
        <Pill label={t(`import.actions.${row.action}`)} look={looks[row.action]} />
      </View>
      <Txt variant="secondary">{`${place} · ${describe({ phone: row.phoneDisplay ?? null })}`}</Txt>
      {row.action !== 'skip' && <Txt variant="secondary">{describe({ side, partySizeMax, eventIds })}</Txt>}
      {row.before && (
        <Txt variant="secondary" tone="warning">
          {t('import.before', { values: describe(row.before) })}
        </Txt>
      )}
      <RowProblems row={row} />
    </Card>
  );
}
