import { useTranslation } from 'react-i18next';
import { limits } from '@wedding/contract/limits';
import type { LineupItem } from '@wedding/contract/schemas/lineup';
import { useLineup, useLineupWrites } from '../../api/lineup';
import { FormSubmit, FormText } from '../../components/forms/FormControls';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState, Loaded } from '../../components/ui/States';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/types';
import { confirm, notify, notifyFailure } from '../../store/feedback';

interface FormProps {
  eventId: string;
  item?: LineupItem;
  onDone: () => void;
}

function PerformanceForm({ eventId, item, onDone }: FormProps) {
  const { t } = useTranslation();
  const writes = useLineupWrites(eventId);
  const { title = '', performers = '', song = '', durationMin = 5 } = item ?? {};
  const form = useServerForm<Record<'title' | 'performers' | 'song' | 'durationMin', string>>({
    initial: { title, performers, song, durationMin: String(durationMin) },
    save(typed) {
      const performance = { ...typed, durationMin: Number(typed.durationMin) };
      return item ? writes.change(item.id, performance) : writes.add(performance);
    },
    onSaved() {
      notify(t('common.saved'));
      onDone();
    },
  });
  const { control } = form;

  async function askAndDelete(id: string) {
    const agreed = await confirm({
      title: t('lineupEditor.deleteQuestion'),
      message: t('lineupEditor.deleteConsequence', { title }),
      confirmLabel: t('common.delete'),
    });
    if (agreed) await writes.remove(id).then(() => form.leaveWith(onDone), notifyFailure);
  }

  return (
    <Card className="gap-3">
      <FormText control={control} name="title" label={t('lineupEditor.name')} limit={limits.title} />
      <FormText control={control} name="performers" label={t('lineupEditor.performers')} />
      <FormText control={control} name="song" label={t('lineupEditor.song')} limit={limits.songText} />
      <FormText control={control} name="durationMin" label={t('lineupEditor.duration')} keyboardType="number-pad" />
      <FormSubmit label={t('common.save')} form={form} />
      {item && (
        <Button kind="text" icon="trash-outline" label={t('common.delete')} onPress={() => askAndDelete(item.id)} />
      )}
    </Card>
  );
}

export default function PerformanceScreen({ navigation, route }: ScreenProps<'Performance'>) {
  const { t } = useTranslation();
  const { eventId, itemId } = route.params;
  const lineup = useLineup(eventId);
  const onDone = () => navigation.popTo('Lineup', { eventId });
  return (
    <Screen title={t(itemId ? 'lineupEditor.editTitle' : 'lineupEditor.add')}>
      <Loaded query={lineup}>
        {(items) => {
          const item = items.find(({ id }) => id === itemId);
          return itemId && !item ? (
            <EmptyState icon="musical-notes-outline" message={t('errors.not_found')} />
          ) : (
            <PerformanceForm eventId={eventId} item={item} onDone={onDone} />
          );
        }}
      </Loaded>
    </Screen>
  );
}
