import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RoundButton } from '../ui/RoundButton';

export function MyQrButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <RoundButton icon="qr-code-outline" label={t('myQr.title')} onPress={() => navigation.navigate('MyQr')} />;
}
