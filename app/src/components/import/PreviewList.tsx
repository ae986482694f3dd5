import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { ImportResult, ImportRow } from '@wedding/contract/schemas/import';
import { Chip } from '../ui/Chips';
import { ListCell } from '../ui/ListCell';
import { Txt } from '../ui/Txt';
import { ActionTiles } from './ActionTiles';
import { MendDialog } from './MendDialog';
import { PreviewRow } from './PreviewRow';
import { needsALook, type ActionCounts, type RowAction } from './previewRows';
import { ReadingChoices } from './ReadingChoices';
import type { ImportDraft } from './useImportDraft';

interface Props {
  preview: ImportResult;
  counts: ActionCounts;
  events: WeddingEvent[];
  draft: ImportDraft;
  onMatchColumns: () => void;
}

export function PreviewList({ preview, counts, events, draft, onMatchColumns }: Props) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<RowAction | 'flagged' | null>(null);
  const [mending, setMending] = useState<ImportRow | null>(null);
  const flagged = useMemo(() => preview.rows.filter(needsALook), [preview]);
  // Mending the last row of a filter shows the whole list again.
  const filter = chosen && (chosen === 'flagged' ? flagged.length : counts[chosen]) > 0 ? chosen : null;
  const rows = useMemo(() => {
    if (filter === 'flagged') return flagged;
    return filter ? preview.rows.filter(({ action }) => action === filter) : preview.rows;
  }, [filter, flagged, preview]);

  const hasSeveralSheets = preview.sheets.length > 1;
  const placeOf = ({ sheet, line }: ImportRow) => {
    const name = hasSeveralSheets && preview.sheets.find((candidate) => candidate.sheet === sheet)?.name;
    return name ? t('import.rowOfSheet', { line, sheet: name }) : t('import.row', { line });
  };

  return (
    <>
      <FlashList
        CellRendererComponent={ListCell}
        data={rows}
        keyExtractor={({ sheet, line }) => `${sheet}:${line}`}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 20 }}
        renderItem={({ item }) => (
          <PreviewRow row={item} place={placeOf(item)} events={events} onPress={() => setMending(item)} />
        )}
        ListHeaderComponent={
          <View className="gap-3 py-1 pb-3">
            <ActionTiles
              counts={counts}
              selected={filter}
              onPress={(action) => setChosen(action === filter ? null : action)}
            />
            <ReadingChoices preview={preview} onChoose={draft.choose} onMatchColumns={onMatchColumns} />
            <View className="flex-row flex-wrap gap-2">
              <Chip label={t('import.allRows')} selected={!filter} onPress={() => setChosen(null)} />
              {flagged.length > 0 && (
                <Chip
                  label={t('import.flagged', { count: flagged.length })}
                  selected={filter === 'flagged'}
                  onPress={() => setChosen('flagged')}
                />
              )}
            </View>
            <Txt variant="caption">{t('import.tapToMend')}</Txt>
          </View>
        }
      />
      {mending && (
        <MendDialog
          row={mending}
          place={placeOf(mending)}
          events={events}
          onClose={() => setMending(null)}
          onMend={(change) => {
            draft.mend({ sheet: mending.sheet, line: mending.line, ...change });
            setMending(null);
          }}
        />
      )}
    </>
  );
}
