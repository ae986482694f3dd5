import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SongRequest } from '@wedding/contract/schemas/songs';
import { useLanguage } from '../../i18n';
import { formatMoment } from '../../i18n/dates';
import { dotted } from '../../i18n/scheduleText';
import { Card } from '../ui/Card';
import { Pill, type PillLook } from '../ui/Pill';
import { Txt } from '../ui/Txt';

const looks: Record<SongRequest['status'], PillLook> = { open: 'warning', played: 'success', rejected: 'neutral' };

interface Props {
  song: SongRequest;
  withGuestName?: boolean;
  children?: ReactNode;
}

export function SongCard({ song, withGuestName, children }: Props) {
  const { t } = useTranslation();
  const time = formatMoment(song.createdAt, useLanguage());
  return (
    <Card testID="song" className="gap-1">
      <View className="flex-row items-start gap-3">
        <Txt variant="strong" className="flex-1">
          {song.title}
        </Txt>
        <Pill look={looks[song.status]} label={t(`songs.status.${song.status}`)} />
      </View>
      {song.artist ? <Txt variant="secondary">{song.artist}</Txt> : null}
      {song.dedication ? <Txt>“{song.dedication}”</Txt> : null}
      <Txt variant="caption">{dotted(withGuestName && song.guestName, time)}</Txt>
      {children}
    </Card>
  );
}
