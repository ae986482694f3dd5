import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Media } from '@wedding/contract/schemas/media';
import { fileAddress } from '../../api/media';
import { keptThumbnail } from '../../services/offlineThumbnails';
import { useIdentity } from '../../store/session';
import { palette } from '../../theme/tokens';
import { IconDisc } from '../ui/IconDisc';
import { Pill } from '../ui/Pill';
import { describeMoment } from './describeMoment';

export function StatusPill({ status }: Pick<Media, 'status'>) {
  const { t } = useTranslation();
  if (status === 'visible') return null;
  return <Pill look={status === 'pending' ? 'warning' : 'neutral'} label={t(`moments.status.${status}`)} />;
}

export function Thumbnail({ item, onPress }: { item: Media; onPress: () => void }) {
  const { t } = useTranslation();
  const identity = useIdentity() ?? '';
  const url = fileAddress(item.thumbUrl);
  // The list reuses this component for other items, so the copy says whose it is.
  const [kept, setKept] = useState<{ of: string; uri?: string }>();
  const fallBack = () => kept?.of !== url && void keptThumbnail(identity, url).then((uri) => setKept({ of: url, uri }));
  const status = item.status === 'visible' ? '' : `. ${t(`moments.status.${item.status}`)}`;
  return (
    <Pressable
      role="button"
      aria-label={describeMoment(item) + status}
      onPress={onPress}
      className="aspect-square w-full items-center justify-center overflow-hidden rounded-lg bg-sheet active:opacity-80"
    >
      <Image
        source={{ uri: (kept?.of === url && kept.uri) || url }}
        recyclingKey={item.id}
        accessibilityLabel=""
        onError={fallBack}
        style={StyleSheet.absoluteFill}
      />
      {item.kind === 'video' && <IconDisc icon="play" size={36} color={palette.ink} tint={palette.surface} />}
      <View className="absolute left-1.5 right-1.5 top-1.5 items-start">
        <StatusPill status={item.status} />
      </View>
    </Pressable>
  );
}
