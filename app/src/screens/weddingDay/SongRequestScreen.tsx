import { useTranslation } from 'react-i18next';
import { limits } from '@wedding/contract/limits';
import { isInProgress } from '@wedding/contract/rules/event-windows';
import { useSongRequests, useSongWrites } from '../../api/songs';
import { useEvents } from '../../api/wedding';
import { FormSubmit, FormText } from '../../components/forms/FormControls';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/Rows';
import { EmptyState, Loaded } from '../../components/ui/States';
import { SongCard } from '../../components/weddingDay/SongCard';
import { useNow } from '../../hooks/useNow';
import { useServerForm } from '../../hooks/useServerForm';
import { notify } from '../../store/feedback';

function RequestForm() {
  const { t } = useTranslation();
  const now = useNow();
  // Until the schedule is known the form stays, and the server decides.
  const isClosed = useEvents().data?.every((event) => !isInProgress(event, now));
  const form = useServerForm<{ title: string; artist: string; dedication: string }>({
    initial: { title: '', artist: '', dedication: '' },
    save: useSongWrites().request,
    onSaved: () => notify(t('songs.sent')),
    clearOnSave: true,
  });
  const { control } = form;

  if (isClosed) return <Notice look="info" icon="time-outline" message={t('errors.requests_closed')} />;
  return (
    <Card className="gap-3">
      <FormText control={control} name="title" label={t('songs.title')} limit={limits.songText} />
      <FormText control={control} name="artist" label={t('songs.artist')} limit={limits.songText} />
      <FormText control={control} name="dedication" label={t('songs.dedication')} limit={limits.dedication} />
      <FormSubmit label={t('songs.send')} form={form} />
    </Card>
  );
}

export default function SongRequestScreen() {
  const { t } = useTranslation();
  const songs = useSongRequests();
  return (
    <Screen title={t('songs.requestTitle')} onRefresh={songs.refetch}>
      <RequestForm />
      <SectionTitle>{t('songs.mine')}</SectionTitle>
      <Loaded query={songs}>
        {(mine) =>
          mine.length === 0 ? (
            <EmptyState icon="musical-notes-outline" message={t('songs.noneOfMine')} />
          ) : (
            mine.map((song) => <SongCard key={song.id} song={song} />).reverse()
          )
        }
      </Loaded>
    </Screen>
  );
}
