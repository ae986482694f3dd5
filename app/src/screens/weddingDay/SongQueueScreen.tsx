import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SongRequest } from '@wedding/contract/schemas/songs';
import { useSongRequests, useSongWrites } from '../../api/songs';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { ListCell } from '../../components/ui/ListCell';
import { EmptyState, Loaded } from '../../components/ui/States';
import { SongCard } from '../../components/weddingDay/SongCard';
import { notifyFailure } from '../../store/feedback';

const isOpen = ({ status }: SongRequest) => status === 'open';

function QueuedSong({ song }: { song: SongRequest }) {
  const { t } = useTranslation();
  const { decide } = useSongWrites();
  return (
    <View className="px-5 pb-3">
      <SongCard song={song} withGuestName>
        {isOpen(song) && (
          <View className="mt-2 flex-row gap-2">
            {(['played', 'rejected'] as const).map((status) => (
              <Button
                key={status}
                compact
                kind={status === 'played' ? 'primary' : 'outline'}
                className="flex-1"
                label={t(`songs.mark.${status}`)}
                onPress={() => decide(song.id, { status }).catch(notifyFailure)}
              />
            ))}
          </View>
        )}
      </SongCard>
    </View>
  );
}

export default function SongQueueScreen() {
  const { t } = useTranslation();
  const songs = useSongRequests();
  const open = songs.data?.filter(isOpen);
  return (
    <Screen list title={t('songs.queueTitle')} count={open?.length}>
      <Loaded query={songs}>
        {(all) => (
          <FlashList
            data={[...(open ?? []), ...all.filter((song) => !isOpen(song)).reverse()]}
            CellRendererComponent={ListCell}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <QueuedSong song={item} />}
            // It would otherwise follow a decided request down the list.
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={<EmptyState icon="musical-notes-outline" message={t('songs.queueEmpty')} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
