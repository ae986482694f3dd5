import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { useCramped } from '../../hooks/useCramped';
import { useLanguage } from '../../i18n';
import { formatMoment } from '../../i18n/dates';
import { eventName } from '../../i18n/names';
import { mandala } from '../../theme/ornament';
import { eventTints } from '../../theme/tokens';
import { Drawing } from '../art/Drawing';
import { EventDisc } from '../ui/IconDisc';
import { Txt } from '../ui/Txt';

interface Props {
  event: WeddingEvent;
  zone: string;
  /** Pills under the name. */
  children: ReactNode;
}

/** The event's name in its own colour, with a line for guests who are new to the custom. */
export function EventBanner({ event, zone, children }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { color, tint } = eventTints[event.type];
  const ornament = useMemo(() => mandala([120, 30], 100, color, 0.2), [color]);
  const name = eventName(event, language);
  const kind = t(`eventTypes.${event.type}`);
  return (
    <View className="mt-1 gap-1 overflow-hidden rounded-hero p-5" style={{ backgroundColor: tint }}>
      <Drawing
        shapes={ornament}
        box={[150, 140]}
        style={{ position: 'absolute', top: 0, right: 0, width: 150, height: 140 }}
      />
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="rounded-full border-4 border-surface">
          <EventDisc type={event.type} />
        </View>
        {event.type !== 'other' && !name.includes(kind) && <Txt variant="label">{kind}</Txt>}
        {children}
      </View>
      <Txt variant={useCramped() ? 'heading' : 'title'} role="heading" aria-level={1}>
        {name}
      </Txt>
      <Txt variant="label">{`${formatMoment(event.startsAt, language)} ${zone}`}</Txt>
      {event.type !== 'other' && (
        <Txt variant="secondary" className="mt-1">
          {t(`eventDetail.about.${event.type}`)}
        </Txt>
      )}
    </View>
  );
}
