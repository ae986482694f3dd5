import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/States';

export function GuestGone() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toList = () => navigation.navigate('HostTabs', { screen: 'Guests' }, { pop: true });
  return (
    <EmptyState
      icon="person-outline"
      message={t('guestDetail.gone')}
      action={{ label: t('guestDetail.toList'), onPress: toList }}
    />
  );
}
