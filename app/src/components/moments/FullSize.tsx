import { useEvent } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Media } from '@wedding/contract/schemas/media';
import { fileAddress } from '../../api/media';
import { Notice } from '../ui/Notice';
import { describeMoment } from './describeMoment';

const filling = { width: '100%', height: '100%' } as const;

function Unavailable() {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center px-5">
      <Notice message={t('moments.cannotOpen')} />
    </View>
  );
}

function Player({ item }: { item: Media }) {
  const player = useVideoPlayer(fileAddress(item.url));
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status === 'error') return <Unavailable />;
  return <VideoView player={player} nativeControls playsInline contentFit="contain" style={filling} />;
}

function Photo({ item }: { item: Media }) {
  const [failed, setFailed] = useState(false);
  if (failed) return <Unavailable />;
  return (
    <Image
      source={{ uri: fileAddress(item.url) }}
      accessibilityLabel={describeMoment(item)}
      contentFit="contain"
      onError={() => setFailed(true)}
      style={filling}
    />
  );
}

export function FullSize({ item }: { item: Media }) {
  return item.kind === 'video' ? <Player key={item.id} item={item} /> : <Photo key={item.id} item={item} />;
}
