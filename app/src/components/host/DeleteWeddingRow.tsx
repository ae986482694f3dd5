import { useTranslation } from 'react-i18next';
import type { Wedding } from '@wedding/contract/schemas/weddings';
import { useDeleteWedding } from '../../api/hostWedding';
import { confirm, notify, notifyFailure } from '../../store/feedback';
import { Row } from '../ui/Rows';

export function DeleteWeddingRow({ wedding: { id, title } }: { wedding: Wedding }) {
  const { t } = useTranslation();
  const { mutateAsync } = useDeleteWedding();
  async function ask() {
    const agreed = await confirm({
      title: t('weddings.deleteQuestion', { title }),
      message: t('weddings.deleteConsequence'),
      confirmLabel: t('weddings.deleteForGood'),
    });
    if (agreed) await mutateAsync(id).then(() => notify(t('weddings.deleted', { title })), notifyFailure);
  }
  return <Row destructive icon="trash-outline" title={t('weddings.delete')} onPress={ask} />;
}
