import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { departureNameDays } from '@wedding/contract/rules/media';
import { deleteMyData } from '../../api/deletion';
import { hostedWeddingsQuery } from '../../api/wedding';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Txt } from '../../components/ui/Txt';
import { describeFailure } from '../../i18n/describeFailure';
import { confirm, notify } from '../../store/feedback';
import { useSession } from '../../store/session';

export default function DeleteDataScreen() {
  const { t } = useTranslation();
  const role = useSession((sessions) => sessions.role ?? 'guest');
  const weddings = useQuery({ ...hostedWeddingsQuery, enabled: role === 'host' }).data ?? [];
  const owned = weddings.filter((wedding) => wedding.role === 'owner').map(({ title }) => title);
  const deletion = useMutation({ mutationFn: deleteMyData, onSuccess: () => notify(t('deletion.done')) });

  const ask = async () => {
    const question = { title: t('deletion.confirmTitle'), message: t('deletion.confirmMessage') };
    if (await confirm({ ...question, confirmLabel: t('deletion.confirm') })) deletion.mutate();
  };
  return (
    <Screen title={t('settings.deleteData')}>
      <Card className="gap-3">
        <Txt>{t(`deletion.${role}.removed`)}</Txt>
        <Txt tone="muted">{t(`deletion.${role}.kept`, { days: departureNameDays })}</Txt>
      </Card>
      {owned.length > 0 && <Notice look="warning" message={t('deletion.ownerFirst', { titles: owned.join(', ') })} />}
      {deletion.error && <Notice message={describeFailure(deletion.error)} />}
      <Button
        icon="trash-outline"
        label={t('settings.deleteData')}
        disabled={owned.length > 0}
        busy={deletion.isPending}
        onPress={ask}
      />
    </Screen>
  );
}
