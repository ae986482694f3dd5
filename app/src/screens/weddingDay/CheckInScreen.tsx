import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckIn } from '../../api/checkIns';
import { useEvents } from '../../api/wedding';
import { SearchField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { EmptyState, Loaded } from '../../components/ui/States';
import { CheckInFailure, CheckInSuccess } from '../../components/weddingDay/CheckInResult';
import { DoorSearch } from '../../components/weddingDay/DoorSearch';
import { EventPicker } from '../../components/weddingDay/EventPicker';
import { QrScanner } from '../../components/weddingDay/QrScanner';
import { useNow } from '../../hooks/useNow';
import { useScanOnce } from '../../hooks/useScanOnce';
import { eventAtDoor } from '../../utils/eventAtDoor';

function Door({ eventId, picker }: { eventId: string; picker: ReactNode }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const checkIn = useCheckIn(eventId);
  const scans = useScanOnce((qrToken) => checkIn.mutateAsync({ qrToken }));
  const scanNext = () => {
    checkIn.reset();
    scans.forget();
    setTyped('');
  };

  const result = (
    <>
      {checkIn.isPending && <Notice look="info" message={t('checkIn.checking')} />}
      {checkIn.isSuccess && <CheckInSuccess checkIn={checkIn.data} />}
      {checkIn.isError && <CheckInFailure error={checkIn.error} />}
      <Button compact kind="outline" label={t('checkIn.scanNext')} disabled={checkIn.isPending} onPress={scanNext} />
    </>
  );
  return (
    <Screen title={t('tabs.CheckIn')} footer={!checkIn.isIdle && result}>
      {picker}
      <SearchField label={t('checkIn.search')} value={typed} onChangeText={setTyped} />
      <DoorSearch
        eventId={eventId}
        search={search}
        disabled={checkIn.isPending}
        onCheckIn={(guestId) => checkIn.mutate({ guestId })}
      />
      {!search && <QrScanner onSighting={scans.onSighting} />}
    </Screen>
  );
}

export default function CheckInScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = useEvents();
  const { data: events = [] } = query;
  const now = useNow();
  const [pickedId, setPickedId] = useState<string>();
  const event = events.find(({ id }) => id === pickedId) ?? eventAtDoor(events, now);

  if (event) {
    const picker = <EventPicker title={t('checkIn.pickEvent')} events={events} picked={event} onPick={setPickedId} />;
    return <Door key={event.id} eventId={event.id} picker={picker} />;
  }
  const action = { label: t('checkIn.addEvent'), onPress: () => navigate('HostTabs', { screen: 'Events' }) };
  return (
    <Screen title={t('tabs.CheckIn')}>
      <Loaded query={query}>
        {() => <EmptyState icon="qr-code-outline" message={t('checkIn.noEvents')} action={action} />}
      </Loaded>
    </Screen>
  );
}
