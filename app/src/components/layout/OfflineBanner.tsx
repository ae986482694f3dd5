import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConnection } from '../../store/connection';
import { palette } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (!useConnection((connection) => connection.offline)) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="my-1 flex-row items-center justify-center gap-2 bg-warningTint px-5 py-1.5"
    >
      <Icon name="cloud-offline-outline" size={16} color={palette.warning} />
      <Txt variant="label" tone="warning" className="shrink">
        {t('common.offlineBanner')}
      </Txt>
    </View>
  );
}
