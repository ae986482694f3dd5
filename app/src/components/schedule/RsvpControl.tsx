import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { headcountProblem } from '@wedding/contract/rules/rsvp';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { isPassingFailure } from '../../api/failure';
import type { GuestSchedule } from '../../hooks/useGuestSchedule';
import { useRsvp } from '../../hooks/useRsvp';
import { useLanguage } from '../../i18n';
import { describeFailure } from '../../i18n/describeFailure';
import { eventName } from '../../i18n/names';
import { describeAnswer } from '../../i18n/scheduleText';
import { palette } from '../../theme/tokens';
import { isComing, resized, type Answer } from '../../utils/guestAnswers';
import { phaseOf } from '../../utils/guestSchedule';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Txt } from '../ui/Txt';
import { AnswerChoice } from './AnswerChoice';
import { Headcount } from './Headcount';
import { MealsDisclosure } from './MealsDisclosure';
import { SaveStatus } from './SaveStatus';

function ClosedAnswer({ answer }: { answer: Answer | null }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-sheet px-4 py-2">
      <Icon name="lock-closed-outline" size={18} color={palette.muted} />
      <View className="flex-1">
        <Txt variant="label">{describeAnswer(answer)}</Txt>
        <Txt variant="caption">{t('errors.rsvp_closed')}</Txt>
      </View>
    </View>
  );
}

export function RsvpControl({ event, schedule }: { event: WeddingEvent; schedule: GuestSchedule }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { guest, wedding, now } = schedule;
  const { answer, saving, failed, recordedByHost, save, choose } = useRsvp(event, guest);
  // A headcount above the party size is shown with its error, and never sent.
  const [refusedCount, setRefusedCount] = useState(0);
  const isOverLimit = refusedCount > guest.partySizeMax;
  const isOpen = phaseOf(event, now) === 'upcoming';

  function changeHeadcount(current: Answer, headcount: number) {
    const problem = headcountProblem(current.status, headcount, guest.partySizeMax);
    setRefusedCount(problem ? headcount : 0);
    if (!problem) save({ status: current.status, ...resized(current, headcount) });
  }

  const failure = failed && (
    <Notice message={t('rsvp.notSaved', { reason: describeFailure(failed.error) })}>
      {isOpen && isPassingFailure(failed.error) && (
        <Button kind="outline" compact label={t('common.retry')} onPress={() => save(failed.answer)} />
      )}
    </Notice>
  );
  const status = (limit?: number) =>
    !failed && <SaveStatus saving={saving} recordedByHost={recordedByHost} limit={limit} />;

  if (!isOpen) {
    return (
      <View className="gap-2.5">
        <ClosedAnswer answer={answer} />
        {failure}
      </View>
    );
  }
  return (
    <View className="gap-2.5">
      <AnswerChoice
        label={t('rsvp.answerFor', { name: eventName(event, language) })}
        value={answer?.status ?? null}
        onChange={(chosen) => {
          setRefusedCount(0);
          choose(chosen);
        }}
      />
      {isComing(answer) && guest.partySizeMax > 1 ? (
        <Headcount
          value={isOverLimit ? refusedCount : answer.headcount}
          partySizeMax={guest.partySizeMax}
          onChange={(headcount) => changeHeadcount(answer, headcount)}
        >
          {isOverLimit ? (
            <Txt variant="caption">{t('rsvp.answerStays', { headcount: answer.headcount })}</Txt>
          ) : (
            status(guest.partySizeMax)
          )}
        </Headcount>
      ) : (
        answer && status()
      )}
      {failure}
      {isComing(answer) && event.mealsOn && (
        <MealsDisclosure
          choices={wedding.mealChoices}
          headcount={answer.headcount}
          meals={answer.meals}
          onChange={(meals) => save({ status: answer.status, headcount: answer.headcount, meals })}
        />
      )}
    </View>
  );
}
