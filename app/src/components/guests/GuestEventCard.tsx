import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { TrackedRsvp } from '@wedding/contract/schemas/rsvps';
import { useWedding } from '../../api/wedding';
import { useInvitationChange } from '../../hooks/useInvitationChange';
import { useLanguage } from '../../i18n';
import { formatMoment } from '../../i18n/dates';
import { eventName } from '../../i18n/names';
import { describeMeals } from '../../i18n/scheduleText';
import { useSession } from '../../store/session';
import { palette } from '../../theme/tokens';
import { answerFor, checkInFor, rsvpFor } from '../../utils/filterGuests';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { EventDisc } from '../ui/IconDisc';
import { Txt } from '../ui/Txt';
import { answerIcons, Fact } from './GuestMarks';
import { answerLine } from './guestText';
import { RecordAnswerSheet } from './RecordAnswerSheet';

function Recorded({ rsvp: { recordedByHost, recordedBy, updatedAt } }: { rsvp: TrackedRsvp }) {
  const { t } = useTranslation();
  const time = formatMoment(updatedAt, useLanguage());
  const ownPhone = useSession(({ host }) => host?.phone);
  if (!recordedByHost) return <Fact icon="phone-portrait-outline">{t('guestDetail.answeredByGuest', { time })}</Fact>;
  return (
    <Fact icon="call-outline">
      {recordedBy === ownPhone
        ? t('guestDetail.recordedByYou', { time })
        : t('guestDetail.recordedBy', { time, host: recordedBy ?? t('guestDetail.aHost') })}
    </Fact>
  );
}

/** Where one guest stands for one event. */
export function GuestEventCard({ guest, event }: { guest: Guest; event: WeddingEvent }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const mealChoices = useWedding()?.mealChoices ?? [];
  const { change, busy } = useInvitationChange();
  const [recording, setRecording] = useState(false);

  const name = eventName(event, language);
  const invited = guest.eventIds.includes(event.id);
  const rsvp = rsvpFor(guest, event.id);
  const checkIn = checkInFor(guest, event.id);
  const meals = event.mealsOn && describeMeals(rsvp?.meals, mealChoices, language);
  const labelled = (label: string) => ({ label, spokenLabel: `${label}: ${name}` });

  return (
    <Card testID="guest-event" className="gap-3">
      <View className="flex-row items-center gap-3">
        <EventDisc type={event.type} />
        <View className="flex-1">
          <Txt variant="strong">{name}</Txt>
          <Txt variant="secondary">{formatMoment(event.startsAt, language)}</Txt>
        </View>
      </View>
      <View className="gap-1">
        <View className="flex-row items-center gap-1.5">
          {invited ? (
            <Icon {...answerIcons[answerFor(guest, event.id)]} />
          ) : (
            <Icon name="remove-circle-outline" color={palette.muted} />
          )}
          <Txt variant="label" tone={rsvp ? 'ink' : 'muted'} className="shrink">
            {invited ? answerLine(guest, event.id) : t('guestDetail.notInvited')}
          </Txt>
        </View>
        {meals ? <Fact icon="restaurant-outline">{meals}</Fact> : null}
        {rsvp && <Recorded rsvp={rsvp} />}
        {checkIn && (
          <Fact icon="checkmark-done" color={palette.success}>
            {t('guestDetail.checkedInAt', { time: formatMoment(checkIn.checkedInAt, language) })}
          </Fact>
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-2">
        {invited && guest.codeStatus === 'active' && (
          <Button
            kind="outline"
            compact
            {...labelled(t(rsvp ? 'guestDetail.changeAnswer' : 'guestDetail.recordAnswer'))}
            onPress={() => setRecording(true)}
          />
        )}
        <Button
          kind={invited ? 'text' : 'outline'}
          compact
          busy={busy}
          {...labelled(t(invited ? 'invitations.leaveOut' : 'invitations.invite'))}
          onPress={() => change(event, [guest], !invited)}
        />
      </View>
      {recording && (
        <RecordAnswerSheet guest={guest} event={event} mealChoices={mealChoices} onClose={() => setRecording(false)} />
      )}
    </Card>
  );
}
