import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mealsThatFit } from '@wedding/contract/rules/rsvp';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { RsvpAnswer } from '@wedding/contract/schemas/rsvps';
import type { MealChoice } from '@wedding/contract/schemas/weddings';
import { useRecordAnswer } from '../../api/guests';
import { useLanguage } from '../../i18n';
import { describeFailure } from '../../i18n/describeFailure';
import { eventName } from '../../i18n/names';
import { notify } from '../../store/feedback';
import { rsvpFor } from '../../utils/filterGuests';
import { Field } from '../forms/Field';
import { AnswerChoice } from '../schedule/AnswerChoice';
import { MealSplit } from '../schedule/MealSplit';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Stepper } from '../ui/Stepper';
import { Txt } from '../ui/Txt';

interface Props {
  guest: Guest;
  event: WeddingEvent;
  mealChoices: MealChoice[];
  onClose: () => void;
}

/** For an answer that came by phone or in person. */
export function RecordAnswerSheet({ guest, event, mealChoices, onClose }: Props) {
  const { t } = useTranslation();
  const name = eventName(event, useLanguage());
  const record = useRecordAnswer(guest.id, event.id);
  const stored = rsvpFor(guest, event.id);
  // A household mostly comes in the same number to each event.
  const likely = stored?.headcount ? stored : guest.rsvps.find((rsvp) => rsvp.headcount > 0);
  const [status, setStatus] = useState(stored?.status ?? 'attending');
  const [headcount, setHeadcount] = useState(likely?.headcount ?? guest.partySizeMax);
  const [split, setSplit] = useState(likely?.meals ?? {});

  const isComing = status !== 'declined';
  const asksMeals = isComing && event.mealsOn && mealChoices.length > 0;
  const meals = mealsThatFit(split, headcount);

  const save = (answer: RsvpAnswer | null) =>
    record.mutate(answer, {
      onSuccess() {
        onClose();
        notify(t(answer ? 'recordAnswer.saved' : 'recordAnswer.cleared'));
      },
    });

  return (
    <Sheet title={t('recordAnswer.title', { event: name })} onClose={onClose}>
      <Txt tone="muted">{t('recordAnswer.intro', { name: guest.name })}</Txt>
      <AnswerChoice label={name} value={status} onChange={setStatus} />
      {isComing && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="max-w-full">
            <Txt variant="strong">{t('recordAnswer.headcount')}</Txt>
            <Txt variant="caption">{t('recordAnswer.limit', { limit: guest.partySizeMax })}</Txt>
          </View>
          <Stepper
            label={t('recordAnswer.headcount')}
            value={headcount}
            min={1}
            max={guest.partySizeMax}
            onChange={setHeadcount}
          />
        </View>
      )}
      {asksMeals && (
        <Field label={t('recordAnswer.meals')}>
          <MealSplit choices={mealChoices} headcount={headcount} meals={meals} onChange={setSplit} />
        </Field>
      )}
      {record.error && <Notice message={describeFailure(record.error)} />}
      <Button
        label={t('recordAnswer.save')}
        busy={record.isPending}
        onPress={() => save({ status, headcount, meals: asksMeals ? meals : undefined })}
      />
      {stored && (
        <Button
          kind="text"
          compact
          label={t('recordAnswer.clear')}
          disabled={record.isPending}
          onPress={() => save(null)}
        />
      )}
    </Sheet>
  );
}
