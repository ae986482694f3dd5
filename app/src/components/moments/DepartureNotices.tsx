import { useTranslation } from 'react-i18next';
import { useDepartures, useDismissDeparture } from '../../api/deletion';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Tells the hosts who has left and deleted their data. */
export function DepartureNotices() {
  const { t } = useTranslation();
  const dismissal = useDismissDeparture();
  return useDepartures().data?.map(({ id, name }) => (
    <Notice
      key={id}
      look="info"
      icon="exit-outline"
      message={name === null ? t('deletion.someoneLeft') : t('deletion.guestLeft', { name })}
    >
      <Button
        kind="text"
        compact
        className="self-end"
        label={t('deletion.dismiss')}
        busy={dismissal.isPending && dismissal.variables === id}
        onPress={() => dismissal.mutate(id)}
      />
    </Notice>
  ));
}
