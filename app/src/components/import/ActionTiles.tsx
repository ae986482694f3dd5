import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { shadows } from '../../theme/tokens';
import { Txt, type Tone } from '../ui/Txt';
import { rowActions, type ActionCounts, type RowAction } from './previewRows';

const tones: Record<RowAction, Tone> = { add: 'success', update: 'warning', unchanged: 'ink', skip: 'accent' };

interface Props {
  counts: ActionCounts;
  selected: string | null;
  onPress: (action: RowAction) => void;
}

/** How many rows meet each fate. A tile narrows the list to its rows. */
export function ActionTiles({ counts, selected, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {rowActions.map((action) => (
        <Pressable
          key={action}
          role="checkbox"
          aria-checked={action === selected}
          aria-label={`${t(`import.counts.${action}`)}: ${counts[action]}`}
          disabled={counts[action] === 0}
          onPress={() => onPress(action)}
          style={shadows.row}
          className={`min-w-14 grow items-center rounded-card border px-1.5 py-2 active:bg-gulalTint ${action === selected ? 'border-sindoor bg-gulalTint' : 'border-line bg-surface'}`}
        >
          <Txt variant="figure" tone={counts[action] > 0 ? tones[action] : 'muted'}>
            {counts[action]}
          </Txt>
          <Txt variant="caption">{t(`import.counts.${action}`)}</Txt>
        </Pressable>
      ))}
    </View>
  );
}
