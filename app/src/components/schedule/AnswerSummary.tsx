import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RsvpStatus } from '@wedding/contract/choices';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { isComing } from '../../utils/guestAnswers';
import { Notice } from '../ui/Notice';
import { Pill, type PillLook } from '../ui/Pill';
import { Txt } from '../ui/Txt';
import { CalendarButton } from './CalendarButton';
import { EventLine } from './EventLine';

const looks: Record<RsvpStatus, PillLook> = { attending: 'success', maybe: 'warning', declined: 'neutral' };

export function AnswerSummary({ events }: { events: WeddingEvent[] }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice look="success" message={t('rsvp.hostsHaveIt')} />
      {events.map(({ rsvp, ...event }) => (
        <EventLine key={event.id} event={event}>
          <View className="max-w-full items-center">
            <Pill look={rsvp ? looks[rsvp.status] : 'neutral'} label={t(`answers.${rsvp?.status ?? 'noReply'}`)} />
            {isComing(rsvp) && <Txt variant="caption">{t('common.people', { count: rsvp.headcount })}</Txt>}
          </View>
        </EventLine>
      ))}
      <CalendarButton />
    </>
  );
}
