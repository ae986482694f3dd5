import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mediaStatuses, type MediaStatus } from '@wedding/contract/rules/media';
import { useFeed } from '../../api/media';
import { useWedding } from '../../api/wedding';
import { Screen } from '../../components/layout/Screen';
import { MomentActions, MomentDetails } from '../../components/moments/MomentDetails';
import { PagedList } from '../../components/moments/PagedList';
import { Thumbnail } from '../../components/moments/Thumbnail';
import { Card } from '../../components/ui/Card';
import { ChipChoice } from '../../components/ui/Chips';
import { EmptyState } from '../../components/ui/States';
import type { ScreenProps } from '../../navigation/types';

export default function ModerationScreen({ navigation }: ScreenProps<'Moderation'>) {
  const { t } = useTranslation();
  const wedding = useWedding();
  const [status, setStatus] = useState<MediaStatus>('pending');
  const choices = mediaStatuses.map((value) => ({ value, label: t(`moments.status.${value}`) }));
  return (
    <Screen
      list
      title={t('more.Moderation')}
      subtitle={wedding && t(wedding.moderationOn ? 'moderation.on' : 'moderation.off')}
    >
      <PagedList
        query={useFeed({ status })}
        header={<ChipChoice label={t('moderation.filter')} choices={choices} value={status} onChange={setStatus} />}
        empty={<EmptyState icon="shield-checkmark-outline" message={t(`moderation.empty.${status}`)} />}
      >
        {(item) => (
          <Card className="gap-3">
            <View className="flex-row gap-3">
              <View className="w-28">
                <Thumbnail item={item} onPress={() => navigation.navigate('Moment', { id: item.id, status })} />
              </View>
              <MomentDetails item={item} />
            </View>
            <MomentActions item={item} />
          </Card>
        )}
      </PagedList>
    </Screen>
  );
}
