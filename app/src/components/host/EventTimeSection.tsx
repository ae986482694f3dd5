import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EventType } from '@wedding/contract/choices';
import type { Wedding } from '@wedding/contract/schemas/weddings';
import { useLanguage } from '../../i18n';
import { formatDateRange, formatDay, formatTimeSpan } from '../../i18n/dates';
import { timesOf, type EventDraft } from '../../utils/eventDraft';
import { dayAfter, hoursAfter } from '../../utils/wallClock';
import { FormDate } from '../forms/FormDate';
import { FormTime } from '../forms/FormTime';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { FieldPair, FormSection } from './FormSection';

/** Where the clock opens. Nothing is filled in until the host agrees. */
const usualStart: Record<EventType, string> = {
  mehendi: '16:00',
  haldi: '10:00',
  sangeet: '19:00',
  ceremony: '19:00',
  reception: '19:00',
  other: '12:00',
};
const usualHours = 4;

export function EventTimeSection({ wedding }: { wedding: Wedding }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, setValue } = useFormContext<EventDraft>();
  const [type, day, startsAt, endsAt, lastDay] = useWatch({
    control,
    name: ['type', 'day', 'startsAt', 'endsAt', 'lastDay'],
  });
  const times = timesOf({ day, startsAt, endsAt, lastDay });
  const dates = formatDateRange(wedding.startDate, wedding.endDate, 'long', language);

  return (
    <FormSection title={t('eventForm.when')} hint={t('time.venueTime', { zone: wedding.timeZoneLabel })}>
      <FormDate control={control} name="day" label={t('eventForm.day')} marked={wedding} />
      {(day < wedding.startDate || day > wedding.endDate) && (
        <Notice look="warning" message={t('eventForm.outsideDates', { dates })} />
      )}
      <FieldPair>
        <FormTime control={control} name="startsAt" label={t('eventForm.starts')} suggested={usualStart[type]} />
        <FormTime
          control={control}
          name="endsAt"
          label={t('eventForm.ends')}
          suggested={hoursAfter(startsAt || usualStart[type], usualHours)}
        />
      </FieldPair>
      {lastDay ? (
        <FormDate
          control={control}
          name="lastDay"
          label={t('eventForm.lastDay')}
          marked={wedding}
          clearLabel={t('common.remove')}
        />
      ) : null}
      {startsAt && times.startsAt < times.endsAt ? (
        <Notice
          look="info"
          icon={times.endsAt.startsWith(day) ? 'time-outline' : 'moon-outline'}
          message={`${formatDay(day, 'short', language)}, ${formatTimeSpan(times, language)}`}
        />
      ) : null}
      {lastDay ? null : (
        <Button
          compact
          kind="text"
          className="-mx-3 -my-2 self-start"
          label={t('eventForm.runsLonger')}
          onPress={() => setValue('lastDay', dayAfter(day), { shouldDirty: true })}
        />
      )}
    </FormSection>
  );
}
