import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import { isRefusal } from '../../api/failure';
import { useAddGuest, useGuest, useUpdateGuest } from '../../api/guests';
import { useEvents } from '../../api/wedding';
import { FormSubmit } from '../../components/forms/FormControls';
import { GuestFields, type GuestValues } from '../../components/guests/GuestFields';
import { GuestGone } from '../../components/guests/GuestGone';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/States';
import { useInvitationChange } from '../../hooks/useInvitationChange';
import { useServerForm } from '../../hooks/useServerForm';
import type { ScreenProps } from '../../navigation/types';
import { confirm, notify } from '../../store/feedback';
import { useGuestFilter } from '../../store/guestFilter';
import { changedFields } from '../../utils/changedFields';

function NewGuestForm({ events }: { events: WeddingEvent[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const add = useAddGuest();
  const { side = 'bride' } = useGuestFilter();
  const scroll = useRef<ScrollView>(null);
  const addsAnother = useRef(false);
  // New fields for each guest, so that the name takes the focus again.
  const [added, setAdded] = useState(0);
  const eventIds = events.filter(({ audience }) => audience === 'everyone').map(({ id }) => id);

  const form = useServerForm<GuestValues, Guest>({
    initial: { name: '', phone: '', side, partySizeMax: 1, eventIds, language: null },
    save: add.mutateAsync,
    onSaved({ id: guestId, name }) {
      const sendNow = { label: t('guestDetail.send'), onPress: () => navigation.navigate('SendInvite', { guestId }) };
      notify(t('guestEditor.added', { name }), addsAnother.current ? undefined : sendNow);
      if (!addsAnother.current) return navigation.goBack();
      // Guests are mostly entered family by family, so the side, events and language stay.
      form.reset({ ...form.getValues(), name: '', phone: '', partySizeMax: 1 });
      scroll.current?.scrollTo({ y: 0 });
      setAdded(added + 1);
    },
  });
  const submit = (another: boolean) => {
    addsAnother.current = another;
    return form.submit();
  };

  return (
    <Screen
      title={t('guestEditor.addTitle')}
      scrollRef={scroll}
      footer={<FormSubmit label={t('guestEditor.save')} form={{ ...form, submit: () => submit(false) }} />}
    >
      <GuestFields key={added} isNew control={form.control} events={events} onNameDone={() => form.setFocus('phone')} />
      <Button
        kind="outline"
        icon="person-add-outline"
        label={t('guestEditor.saveAndAdd')}
        disabled={form.busy}
        onPress={() => submit(true)}
      />
    </Screen>
  );
}

function EditGuestForm({ guest, events }: { guest: Guest; events: WeddingEvent[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const update = useUpdateGuest();
  const { agreesToLeaveOut } = useInvitationChange();
  const { id: guestId, name, phoneDisplay, side, partySizeMax, eventIds, language } = guest;
  const [initial] = useState({ name, phone: phoneDisplay ?? '', side, partySizeMax, eventIds, language });

  async function save(values: GuestValues): Promise<Guest | false> {
    const change = changedFields(initial, values);
    for (const event of events) {
      if (change.eventIds?.includes(event.id) === false && !(await agreesToLeaveOut(event, [guest]))) return false;
    }
    try {
      return await update.mutateAsync({ guestId, change });
    } catch (error) {
      if (!isRefusal(error, 'party_size_below_rsvp')) throw error;
      const lowered = (error.reply.lowered ?? []).map(({ eventName, headcount }) =>
        t('guestEditor.loweredLine', { event: eventName, from: headcount, to: values.partySizeMax }),
      );
      const agreed = await confirm({
        title: t('guestEditor.lowerTitle'),
        message: t('guestEditor.lowerMessage', { lowered: lowered.join('\n') }),
        confirmLabel: t('guestEditor.lower'),
      });
      return agreed && update.mutateAsync({ guestId, change, confirm: true });
    }
  }

  const form = useServerForm<GuestValues, Guest>({
    initial,
    save,
    onSaved() {
      notify(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen title={t('guestEditor.editTitle')} footer={<FormSubmit label={t('guestEditor.save')} form={form} />}>
      <GuestFields isNew={false} control={form.control} events={events} onNameDone={() => form.setFocus('phone')} />
    </Screen>
  );
}

function EditGuest({ guestId, events }: { guestId: string; events: WeddingEvent[] }) {
  const query = useGuest(guestId);
  if (query.data) return <EditGuestForm guest={query.data} events={events} />;
  return (
    <Screen>
      <Loaded query={query}>{() => <GuestGone />}</Loaded>
    </Screen>
  );
}

export default function GuestEditorScreen({ route }: ScreenProps<'GuestEditor'>) {
  const guestId = route.params?.guestId;
  const events = useEvents();
  if (events.data)
    return guestId ? <EditGuest guestId={guestId} events={events.data} /> : <NewGuestForm events={events.data} />;
  return (
    <Screen>
      <Loaded query={events}>{() => null}</Loaded>
    </Screen>
  );
}
