import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { headcountProblem } from '@wedding/contract/rules/rsvp';
import { useAttendAll } from '../../api/rsvps';
import type { GuestSchedule } from '../../hooks/useGuestSchedule';
import { describeFailure } from '../../i18n/describeFailure';
import { buzz } from '../../services/haptics';
import { isComing, resized, usualParty } from '../../utils/guestAnswers';
import { Button } from '../ui/Button';
import { Modal } from '../ui/Modal';
import { Notice } from '../ui/Notice';
import { Txt } from '../ui/Txt';
import { AnswerSummary } from './AnswerSummary';
import { EventLine } from './EventLine';
import { Headcount } from './Headcount';
import { MealsDisclosure } from './MealsDisclosure';
import { Petals } from './Petals';

/**
 * "Attending all" while any event awaits a reply, and the summary once none does.
 * Both are one `Modal`, since iOS can't open a second while the first is closing.
 */
export function ReplyDialog({ schedule, onClose }: { schedule: GuestSchedule; onClose: () => void }) {
  const { t } = useTranslation();
  const { events, waiting, guest, wedding } = schedule;
  const attendAll = useAttendAll();
  const [party, setParty] = useState(() => usualParty(events, guest.partySizeMax));

  if (waiting.length === 0) {
    const title = t(events.some(({ rsvp }) => isComing(rsvp)) ? 'rsvp.seeYouThere' : 'rsvp.thanksForTelling');
    return (
      <Modal title={title} onClose={onClose} actions={<Button label={t('common.done')} onPress={onClose} />}>
        {attendAll.isSuccess && <Petals fall={300} />}
        <AnswerSummary events={events} />
      </Modal>
    );
  }

  const confirm = () =>
    attendAll.mutate(
      { answers: waiting.map(({ id }) => ({ eventId: id, ...party })) },
      { onSettled: (_reply, error) => buzz(!error) },
    );
  const actions = (
    <>
      {attendAll.isError && <Notice message={t('rsvp.notSaved', { reason: describeFailure(attendAll.error) })} />}
      <Button
        label={t(party.headcount > 1 ? 'rsvp.confirm' : 'rsvp.confirmAlone')}
        busy={attendAll.isPending}
        disabled={headcountProblem('attending', party.headcount, guest.partySizeMax) !== null}
        onPress={confirm}
      />
      <Button kind="text" compact label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Modal title={t('rsvp.attendAll')} onClose={onClose} actions={actions}>
      {Math.max(guest.partySizeMax, party.headcount) > 1 && (
        <View className="gap-2 rounded-card bg-page p-3">
          <Headcount
            value={party.headcount}
            partySizeMax={guest.partySizeMax}
            onChange={(headcount) => setParty(resized(party, headcount))}
          >
            <Txt variant="caption">{t('rsvp.upTo', { limit: guest.partySizeMax })}</Txt>
          </Headcount>
        </View>
      )}
      {waiting.some(({ mealsOn }) => mealsOn) && wedding.mealChoices.length > 0 && (
        <View className="border-b border-line pb-2">
          <MealsDisclosure
            choices={wedding.mealChoices}
            {...party}
            onChange={(meals) => setParty({ ...party, meals })}
          />
        </View>
      )}
      {waiting.map((event) => (
        <EventLine key={event.id} event={event} />
      ))}
      <Txt variant="caption">{t(events.some(({ rsvp }) => rsvp) ? 'rsvp.attendAllKeeps' : 'rsvp.attendAllLater')}</Txt>
    </Modal>
  );
}
