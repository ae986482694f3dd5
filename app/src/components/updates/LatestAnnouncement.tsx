import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncements } from '../../api/announcements';
import { useCramped } from '../../hooks/useCramped';
import { useUnreadAnnouncements } from '../../hooks/useUnreadAnnouncements';
import { onNotificationTap } from '../../services/notifications';
import { palette } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconDisc } from '../ui/IconDisc';
import { Pill } from '../ui/Pill';
import { Txt } from '../ui/Txt';

/** Home's row, which leads to Updates. So does a tap on a notification, since Home stays mounted. */
export function LatestAnnouncement() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latest = useAnnouncements().data?.[0];
  const unread = useUnreadAnnouncements();
  const cramped = useCramped();
  const openUpdates = useCallback(() => navigation.navigate('GuestTabs', { screen: 'Updates' }), [navigation]);
  useEffect(() => onNotificationTap(openUpdates), [openUpdates]);

  if (!latest) return null;
  return (
    <Card onPress={openUpdates} className={cramped ? 'items-start gap-2' : 'flex-row items-center gap-3'}>
      {!cramped && <IconDisc icon="megaphone-outline" />}
      <View className={cramped ? 'w-full' : 'flex-1'}>
        <Txt variant="strong" tone={latest.urgent ? 'accent' : 'ink'} numberOfLines={2}>
          {latest.urgent ? t('updates.urgentNews', { title: latest.title }) : latest.title}
        </Txt>
        <Txt variant="secondary" numberOfLines={2}>
          {latest.body}
        </Txt>
      </View>
      {unread > 0 ? (
        <Pill look="solid" label={t('updates.unread', { count: unread })} />
      ) : (
        !cramped && <Icon name="chevron-forward" color={palette.muted} />
      )}
    </Card>
  );
}
