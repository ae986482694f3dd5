import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { rsvpStatuses, type RsvpStatus } from '@wedding/contract/choices';
import { useCramped } from '../../hooks/useCramped';
import { palette } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

const chosenLooks: Record<RsvpStatus, string> = { attending: 'bg-sindoor', maybe: 'bg-warning', declined: 'bg-muted' };

interface Props {
  /** What is being answered, for screen readers. */
  label: string;
  value: RsvpStatus | null;
  onChange: (status: RsvpStatus) => void;
  disabled?: boolean;
}

export function AnswerChoice({ label, value, onChange, disabled }: Props) {
  const { t } = useTranslation();
  const stacked = useCramped();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`overflow-hidden rounded-hero border border-outline bg-surface ${stacked ? '' : 'flex-row'} ${disabled ? 'opacity-50' : ''}`}
    >
      {rsvpStatuses.map((status, index) => {
        const chosen = status === value;
        const inStack = `py-2.5 ${index > 0 ? 'border-t border-line' : ''}`;
        // Only the last answer has two words to wrap.
        const inRow = `grow rounded-hero py-0.5 ${status === 'declined' ? 'shrink' : ''}`;
        return (
          <Pressable
            key={status}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(status)}
            className={`min-h-11 flex-row items-center justify-center gap-1 px-1.5 ${stacked ? inStack : inRow} ${chosen ? chosenLooks[status] : 'active:bg-gulalTint'}`}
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
