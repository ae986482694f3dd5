import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { useWedding } from '../../api/wedding';
import { useCramped } from '../../hooks/useCramped';
import { useLanguage } from '../../i18n';
import { formatMoment } from '../../i18n/dates';
import { eventName } from '../../i18n/names';
import { EventDisc } from '../ui/IconDisc';
import { Txt } from '../ui/Txt';

/** An event in brief, with something beside it. */
export function EventLine({ event, children }: { event: WeddingEvent; children?: ReactNode }) {
  const language = useLanguage();
  const cramped = useCramped();
  const zone = useWedding()?.timeZoneLabel;
  return (
    <View className={cramped ? 'items-start gap-1' : 'flex-row items-center gap-3'}>
      {!cramped && <EventDisc type={event.type} size={36} />}
      <View className={cramped ? 'max-w-full' : 'flex-1'}>
        <Txt variant="strong">{eventName(event, language)}</Txt>
        <Txt variant="caption">
          {formatMoment(event.startsAt, language)} {zone}
        </Txt>
      </View>
      {children}
    </View>
  );
}
