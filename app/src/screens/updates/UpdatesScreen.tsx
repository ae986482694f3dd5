import { useTranslation } from 'react-i18next';
import { useAnnouncements } from '../../api/announcements';
import { useWedding } from '../../api/wedding';
import { Screen } from '../../components/layout/Screen';
import { EmptyState, Loaded } from '../../components/ui/States';
import { AnnouncementCard } from '../../components/updates/AnnouncementCard';
import { NotificationOffer } from '../../components/updates/NotificationOffer';
import { useMarkAnnouncementsRead } from '../../hooks/useUnreadAnnouncements';

export function UpdatesScreen() {
  const { t } = useTranslation();
  const zone = useWedding()?.timeZoneLabel;
  const announcements = useAnnouncements();
  useMarkAnnouncementsRead(announcements.data);

  return (
    <Screen
      title={t('tabs.Updates')}
      subtitle={zone && t('time.venueTime', { zone })}
      onRefresh={announcements.refetch}
    >
      <NotificationOffer />
      <Loaded query={announcements}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon="megaphone-outline" message={t('updates.empty')} />
          ) : (
            items.map((item) => <AnnouncementCard key={item.id} announcement={item} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
