import { useState } from 'react';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Wedding } from '@wedding/contract/schemas/weddings';
import { isRefusal, Refusal } from '../api/failure';
import { useEventWrites } from '../api/hostEvents';
import { useUpdateWedding } from '../api/hostWedding';
import { changedFields } from '../utils/changedFields';
import { useServerForm } from './useServerForm';

const detailsOf = (wedding: Wedding, events: WeddingEvent[]) => ({
  partnerA: wedding.partnerA,
  partnerB: wedding.partnerB,
  title: wedding.hasOwnTitle ? wedding.title : '',
  startDate: wedding.startDate,
  endDate: wedding.endDate,
  timeZone: wedding.timeZone,
  moderationOn: wedding.moderationOn,
  city: wedding.city,
  replyBy: wedding.replyBy ?? '',
  contactName: wedding.contactName,
  contactPhone: wedding.contactPhone ?? '',
  partnerAHindi: wedding.partnerAHindi,
  partnerBHindi: wedding.partnerBHindi,
  cityHindi: wedding.cityHindi,
  mealChoices: wedding.mealChoices,
  eventNames: events.map(({ id, name, nameHindi }) => ({ id, name, nameHindi })),
});
type Details = ReturnType<typeof detailsOf>;

/** Points a refusal of one event's Hindi name at that event's field in this form. */
function markEventName(error: unknown, index: number): never {
  const problem = isRefusal(error) && error.reply.fields?.nameHindi;
  if (!problem) throw error;
  throw new Refusal(error.status, { ...error.reply, fields: { [`eventNames.${index}.nameHindi`]: problem } });
}

/** One form for the wedding and its events' Hindi names, which the server keeps apart. */
export function useWeddingDetailsForm(wedding: Wedding, events: WeddingEvent[], onSaved: () => void) {
  const [initial] = useState(() => detailsOf(wedding, events));
  const update = useUpdateWedding();
  const { changeEvent } = useEventWrites();
  // A save can stop halfway, so each part is compared with what last reached the server.
  const [stored] = useState(() => ({ ...initial, eventNames: [...initial.eventNames] }));

  async function save(details: Details) {
    const { eventNames, ...changed } = changedFields(stored, details);
    if (Object.keys(changed).length > 0) {
      await update.mutateAsync({ ...changed, replyBy: changed.replyBy === '' ? null : changed.replyBy });
      Object.assign(stored, changed);
    }
    for (const [index, spelled] of details.eventNames.entries()) {
      const { id, nameHindi } = spelled;
      if (nameHindi === stored.eventNames[index]?.nameHindi || !events.some((event) => event.id === id)) continue;
      await changeEvent(id, { nameHindi }).catch((error: unknown) => markEventName(error, index));
      stored.eventNames[index] = spelled;
    }
  }

  return { form: useServerForm<Details>({ initial, save, onSaved }), eventNames: initial.eventNames };
}
