import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { rsvpStatuses, type RsvpStatus } from '@wedding/contract/choices';
import { palette } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

const chosenLooks: Record<RsvpStatus, string> = { attending: 'bg-sindoor', maybe: 'bg-warning', declined: 'bg-muted' };

/** A row taller than this is squeezing large text, so the three answers are stacked. */
const tallestRow = 56;

interface Props {
  /** What is being answered, for screen readers. */
  label: string;
  value: RsvpStatus | null;
  onChange: (status: RsvpStatus) => void;
  disabled?: boolean;
}

export function AnswerChoice({ label, value, onChange, disabled }: Props) {
  const { t } = useTranslation();
  const [stacked, setStacked] = useState(false);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > tallestRow && setStacked(true)}
      className={`overflow-hidden rounded-hero border border-outline bg-surface ${stacked ? '' : 'flex-row'} ${disabled ? 'opacity-50' : ''}`}
    >
      {rsvpStatuses.map((status, index) => {
        const chosen = status === value;
        const shape = stacked ? (index > 0 ? 'border-t border-line' : '') : 'shrink grow rounded-hero';
        return (
          <Pressable
            key={status}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(status)}
            className={`min-h-11 flex-row items-center justify-center gap-1 px-1 py-1 ${shape} ${chosen ? chosenLooks[status] : 'active:bg-gulalTint'}`}
          >
            {chosen && <Icon name="checkmark" size={14} color={palette.surface} />}
            <Txt variant="label" tone={chosen ? 'light' : 'ink'} className="shrink text-center">
              {t(`answers.${status}`)}
            </Txt>
          </Pressable>
        );
      })}
    </View>
  );
}
