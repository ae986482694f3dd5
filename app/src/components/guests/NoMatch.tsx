import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/States';

export function NoMatch({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      message={t('guestList.noMatch')}
      action={{ label: t('guestFilter.clear'), onPress: onClear }}
    />
  );
}
