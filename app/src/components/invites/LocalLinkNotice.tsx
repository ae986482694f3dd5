import { useTranslation } from 'react-i18next';
import { openLink } from '../../services/openLink';
import { notifyFailure } from '../../store/feedback';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function LocalLinkNotice({ link }: { link: string }) {
  const { t } = useTranslation();
  return (
    <Notice look="warning" message={t('sending.localOnly')}>
      <Button
        compact
        kind="outline"
        icon="open-outline"
        label={t('sending.tryLink')}
        onPress={() => openLink(link).catch(notifyFailure)}
      />
    </Notice>
  );
}
