import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Announcement } from '@wedding/contract/schemas/announcements';
import { useLanguage } from '../../i18n';
import { formatMoment } from '../../i18n/dates';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Txt } from '../ui/Txt';

export function AnnouncementCard({ announcement, action }: { announcement: Announcement; action?: ReactNode }) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card testID="announcement" className="gap-1">
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            {announcement.urgent && <Pill look="solid" label={t('updates.urgent')} />}
            <Txt variant="caption">{formatMoment(announcement.sentAt, language)}</Txt>
          </View>
          <Txt variant="strong">{announcement.title}</Txt>
        </View>
        {action}
      </View>
      <Txt selectable>{announcement.body}</Txt>
    </Card>
  );
}
