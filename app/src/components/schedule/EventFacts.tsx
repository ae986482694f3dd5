import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { useLanguage } from '../../i18n';
import { formatDay, formatTimeSpan } from '../../i18n/dates';
import { mapsLink } from '../../services/mapsLink';
import { openLink } from '../../services/openLink';
import { VenueMap } from '../../services/VenueMap';
import { notify } from '../../store/feedback';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { RowGroup } from '../ui/Rows';
import { Txt } from '../ui/Txt';
import { CalendarButton } from './CalendarButton';

interface SectionProps {
  icon: IconName;
  label: string;
  main?: string;
  more?: string;
  children?: ReactNode;
}

function Section({ icon, label, main, more, children }: SectionProps) {
  return (
    <View className="gap-2.5 p-4">
      <View className="flex-row gap-3">
        <Icon name={icon} size={22} />
        <View className="flex-1">
          <Txt variant="tag" tone="muted" role="heading" aria-level={2}>
            {label}
          </Txt>
          {main ? <Txt variant="strong">{main}</Txt> : null}
          {more ? <Txt selectable>{more}</Txt> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

export function EventFacts({ event, zone }: { event: WeddingEvent; zone: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openMaps = () => openLink(mapsLink(event)).catch(() => notify(t('hostContact.noApp')));
  return (
    <RowGroup>
      <Section icon="location-outline" label={t('eventDetail.where')} main={event.venue} more={event.address}>
        <VenueMap event={event} />
        <Button kind="outline" compact icon="navigate-outline" label={t('eventDetail.openInMaps')} onPress={openMaps} />
      </Section>
      <Section
        icon="time-outline"
        label={t('time.venueTime', { zone })}
        main={formatDay(event.startsAt, 'long', language)}
        more={formatTimeSpan(event, language)}
      >
        <CalendarButton eventId={event.id} />
      </Section>
      {event.dressCode !== '' && (
        <Section icon="shirt-outline" label={t('eventDetail.dressCode')} main={event.dressCode} />
      )}
      {event.notes !== '' && (
        <Section icon="chatbox-ellipses-outline" label={t('eventDetail.notes')} more={event.notes} />
      )}
    </RowGroup>
  );
}
