import { useTranslation } from 'react-i18next';
import type { Guest } from '@wedding/contract/schemas/guests';
import { useGuest } from '../../api/guests';
import { useEvents } from '../../api/wedding';
import { GuestAccessRows } from '../../components/guests/GuestAccessRows';
import { GuestCodeCard } from '../../components/guests/GuestCodeCard';
import { GuestEventCard } from '../../components/guests/GuestEventCard';
import { GuestGone } from '../../components/guests/GuestGone';
import { partyLine } from '../../components/guests/guestText';
import { Screen } from '../../components/layout/Screen';
import { RoundButton } from '../../components/ui/RoundButton';
import { Row, RowGroup, SectionTitle } from '../../components/ui/Rows';
import { Loaded } from '../../components/ui/States';
import { Txt } from '../../components/ui/Txt';
import type { ScreenProps } from '../../navigation/types';
import { openLink } from '../../services/openLink';
import { notify } from '../../store/feedback';

function GuestDetails({ guest, onEdit }: { guest: Guest; onEdit: () => void }) {
  const { t } = useTranslation();
  const events = useEvents();
  const call = () => openLink(`tel:${guest.phone}`).catch(() => notify(t('guestDetail.cannotCall')));
  return (
    <>
      <GuestCodeCard guest={guest} />
      <RowGroup>
        {guest.phoneDisplay ? (
          <Row icon="call-outline" title={t('guestDetail.call')} description={guest.phoneDisplay} onPress={call} />
        ) : (
          <Row icon="call-outline" title={t('guestDetail.addPhone')} onPress={onEdit} />
        )}
        {guest.note ? (
          <Row icon="chatbubble-ellipses-outline" title={t('guestDetail.note')} description={guest.note} />
        ) : null}
      </RowGroup>
      <SectionTitle>{t('tabs.Events')}</SectionTitle>
      <Loaded query={events}>
        {(all) =>
          all.length > 0 ? (
            all.map((event) => <GuestEventCard key={event.id} guest={guest} event={event} />)
          ) : (
            <Txt tone="muted">{t('guestDetail.noEvents')}</Txt>
          )
        }
      </Loaded>
      <SectionTitle>{t('guestAccess.title')}</SectionTitle>
      <GuestAccessRows guest={guest} />
    </>
  );
}

export default function GuestDetailScreen({ route, navigation }: ScreenProps<'GuestDetail'>) {
  const { t } = useTranslation();
  const { guestId } = route.params;
  const query = useGuest(guestId);
  const guest = query.data ?? undefined;
  const edit = () => navigation.navigate('GuestEditor', { guestId });
  return (
    <Screen
      title={guest?.name}
      subtitle={guest && partyLine(guest)}
      right={guest && <RoundButton icon="create-outline" label={t('guestEditor.editTitle')} onPress={edit} />}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(found) => (found ? <GuestDetails guest={found} onEdit={edit} /> : <GuestGone />)}</Loaded>
    </Screen>
  );
}
