import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { useCramped } from '../../hooks/useCramped';
import { useLanguage } from '../../i18n';
import { formatTimeSpan } from '../../i18n/dates';
import { eventName } from '../../i18n/names';
import { palette } from '../../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { EventDisc } from '../ui/IconDisc';
import { Txt } from '../ui/Txt';

export function Fact({ icon, text }: { icon: IconName; text: string }) {
  if (!text) return null;
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={15} />
      <Txt variant="secondary" className="flex-1">
        {text}
      </Txt>
    </View>
  );
}

interface Props {
  event: WeddingEvent;
  /** Beside the name. */
  pills?: ReactNode;
  /** Says what a tap on the card does. */
  cue: IconName;
  /** Further facts. */
  children?: ReactNode;
}

/** The top of an event's card, for guests and hosts alike. */
export function EventSummary({ event, pills, cue, children }: Props) {
  const language = useLanguage();
  const cramped = useCramped();
  return (
    <View className="flex-row gap-3">
      {!cramped && <EventDisc type={event.type} />}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
            <Txt variant="section" className="max-w-full">
              {eventName(event, language)}
            </Txt>
            {pills}
          </View>
          <Icon name={cue} color={palette.muted} />
        </View>
        <Fact icon="time-outline" text={formatTimeSpan(event, language)} />
        <Fact icon="location-outline" text={event.venue} />
        <Fact icon="shirt-outline" text={event.dressCode} />
        {children}
      </View>
    </View>
  );
}
