import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@wedding/contract/limits';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Wedding } from '@wedding/contract/schemas/weddings';
import { useEventWrites } from '../../api/hostEvents';
import { useEvents, useHostedWedding } from '../../api/wedding';
import { FormSwitch, FormText } from '../../components/forms/FormControls';
import { FormScreen } from '../../components/forms/FormScreen';
import { DeleteEventRow } from '../../components/host/DeleteEventRow';
import { EventAudienceSection } from '../../components/host/EventAudienceSection';
import { EventNameSection } from '../../components/host/EventNameSection';
import { EventPlaceSection } from '../../components/host/EventPlaceSection';
import { EventTimeSection } from '../../components/host/EventTimeSection';
import { FormSection } from '../../components/host/FormSection';
import { Screen } from '../../components/layout/Screen';
import { Row, RowGroup } from '../../components/ui/Rows';
import { EmptyState, Loaded } from '../../components/ui/States';
import { useServerForm } from '../../hooks/useServerForm';
import { useLanguage } from '../../i18n';
import { venueDay } from '../../i18n/dates';
import { eventName, mealName } from '../../i18n/names';
import type { ScreenProps } from '../../navigation/types';
import { notify } from '../../store/feedback';
import { allQueries } from '../../utils/allQueries';
import { changedFields } from '../../utils/changedFields';
import { blankDraft, draftOf, eventFromDraft, type EventDraft } from '../../utils/eventDraft';

type Props = ScreenProps<'EventEditor'>;

function EventForm({ route, navigation, wedding, events }: Props & { wedding: Wedding; events: WeddingEvent[] }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { addEvent, changeEvent } = useEventWrites();
  const { eventId, copyOf } = route.params ?? {};
  // Held from the start, so that a co-host's edit or deletion never wipes what is being typed.
  const [source] = useState(() => events.find(({ id }) => id === (eventId ?? copyOf)));
  const [initial] = useState(() =>
    source ? draftOf(source) : blankDraft(venueDay(events.at(-1)?.startsAt ?? wedding.startDate)),
  );

  const form = useServerForm<EventDraft, WeddingEvent>({
    initial,
    save: (draft) =>
      eventId
        ? changeEvent(eventId, changedFields(eventFromDraft(initial), eventFromDraft(draft)))
        : addEvent({ ...eventFromDraft(draft), copyGuestsFrom: source?.id }),
    onSaved(saved) {
      notify(t('events.saved', { name: eventName(saved, language) }));
      const needsGuests = saved.audience === 'selected' && initial.audience !== 'selected';
      if (needsGuests) navigation.replace('EventGuests', { eventId: saved.id });
      else navigation.goBack();
    },
  });
  const { control } = form;
  const meals = wedding.mealChoices.map((choice) => mealName(choice, language)).join(', ');

  if (eventId && !source) {
    return (
      <Screen title={t('eventForm.editTitle')}>
        <EmptyState icon="calendar-outline" message={t('errors.not_found')} />
      </Screen>
    );
  }
  return (
    <FormScreen
      form={form}
      title={t(eventId ? 'eventForm.editTitle' : source ? 'eventForm.copyTitle' : 'eventForm.newTitle')}
      subtitle={eventId && t('eventForm.editHint')}
      submitLabel={t('eventForm.save')}
    >
      <EventNameSection />
      <EventTimeSection wedding={wedding} />
      <EventPlaceSection events={events} />
      <FormSection title={t('eventForm.details')}>
        <FormText control={control} name="dressCode" limit={limits.dressCode} label={t('eventForm.dressCode')} />
        <FormText control={control} name="notes" multiline limit={limits.eventNotes} label={t('eventForm.notes')} />
        <FormSwitch
          control={control}
          name="mealsOn"
          label={t('eventForm.mealsOn')}
          hint={meals || t('eventForm.noMealChoices')}
        />
      </FormSection>
      <EventAudienceSection eventId={eventId} before={source?.audience} />
      {eventId && source && (
        <RowGroup>
          {source.type === 'sangeet' && (
            <Row
              icon="list-outline"
              title={t('more.Lineup')}
              description={t('more.LineupHint')}
              onPress={() => navigation.navigate('Lineup', { eventId })}
            />
          )}
          <DeleteEventRow
            eventId={eventId}
            name={eventName(source, language)}
            onDeleted={() => form.leaveWith(() => navigation.goBack())}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}

export default function EventEditorScreen(props: Props) {
  const needed = allQueries({ wedding: useHostedWedding(), events: useEvents() });
  if (needed.data) return <EventForm {...props} {...needed.data} />;
  return (
    <Screen>
      <Loaded query={needed}>{() => null}</Loaded>
    </Screen>
  );
}
