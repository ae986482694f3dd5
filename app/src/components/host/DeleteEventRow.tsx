import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../api/failure';
import { useEventWrites } from '../../api/hostEvents';
import { confirm, notify, notifyFailure } from '../../store/feedback';
import { Row } from '../ui/Rows';

export function DeleteEventRow({ eventId, name, onDeleted }: { eventId: string; name: string; onDeleted: () => void }) {
  const { t } = useTranslation();
  const { deleteEvent } = useEventWrites();

  async function remove(withAnswers: boolean): Promise<void> {
    try {
      await deleteEvent(eventId, { withAnswers });
      notify(t('events.deleted', { name }));
      onDeleted();
    } catch (error) {
      if (!isRefusal(error, 'event_has_answers')) return notifyFailure(error);
      const agreed = await confirm({
        title: t('events.hasAnswers', { count: error.reply.count ?? 0 }),
        message: t('events.hasAnswersConsequence', { name }),
        confirmLabel: t('events.deleteWithAnswers'),
      });
      if (agreed) await remove(true);
    }
  }

  async function ask() {
    const agreed = await confirm({
      title: t('events.deleteQuestion', { name }),
      message: t('events.deleteConsequence'),
      confirmLabel: t('common.delete'),
    });
    if (agreed) await remove(false);
  }

  return <Row destructive icon="trash-outline" title={t('events.delete')} onPress={ask} />;
}
