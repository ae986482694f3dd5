import { useTranslation } from 'react-i18next';
import { Wall } from '../../components/moments/Wall';

export default function MomentsScreen() {
  const { t } = useTranslation();
  return <Wall title={t('tabs.Moments')} />;
}
