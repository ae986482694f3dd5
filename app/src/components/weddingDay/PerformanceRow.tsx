import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LineupItem } from '@wedding/contract/schemas/lineup';
import { dotted } from '../../i18n/scheduleText';
import { Row } from '../ui/Rows';
import { Txt } from '../ui/Txt';

interface Props {
  item: LineupItem;
  /** From 1. */
  place: number;
  trailing?: ReactNode;
}

export function PerformanceRow({ item, place, trailing }: Props) {
  const { t } = useTranslation();
  const duration = t('lineup.minutes', { minutes: item.durationMin }).replace(' ', '\u00a0');
  return (
    <Row
      title={item.title}
      description={dotted(item.performers, item.song, duration)}
      trailing={trailing}
      leading={
        <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-gulalTint px-1">
          <Txt variant="label" tone="accent">
            {place}
          </Txt>
        </View>
      }
    />
  );
}
