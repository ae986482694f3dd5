import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** The phone asks its question only once or twice, so it waits for this tap, where its purpose is plain. */
export function NotificationOffer() {
  const { t } = useTranslation();
  const { permission, ask } = useNotificationPermission();
  if (permission !== 'unasked') return null;
  return (
    <Notice look="info" icon="notifications-outline" message={t('updates.offer')}>
      <Button compact label={t('updates.turnOn')} onPress={ask} />
    </Notice>
  );
}
