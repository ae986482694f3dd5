import { useTranslation } from 'react-i18next';
import type { Guest } from '@wedding/contract/schemas/guests';
import { useGuests } from '../../api/guests';
import { useLanguage } from '../../i18n';
import { formatClock } from '../../i18n/dates';
import { dotted } from '../../i18n/scheduleText';
import { checkInFor, filterGuests } from '../../utils/filterGuests';
import { Button } from '../ui/Button';
import { Pill } from '../ui/Pill';
import { Row, RowGroup } from '../ui/Rows';
import { EmptyState, Loaded } from '../ui/States';
import { Txt } from '../ui/Txt';

const matchesShown = 12;

interface Props {
  eventId: string;
  search: string;
  disabled: boolean;
  onCheckIn: (guestId: string) => void;
}

function Match({ guest, eventId, disabled, onCheckIn }: Omit<Props, 'search'> & { guest: Guest }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const arrival = checkInFor(guest, eventId);
  return (
    <Row
      title={guest.name}
      description={dotted(t(`sides.${guest.side}`), guest.phoneDisplay)}
      trailing={
        arrival ? (
          <Pill look="success" label={t('checkIn.arrivedAt', { time: formatClock(arrival.checkedInAt, language) })} />
        ) : (
          <Button
            compact
            label={t('checkIn.action')}
            spokenLabel={t('checkIn.actionFor', { name: guest.name })}
            disabled={disabled}
            onPress={() => onCheckIn(guest.id)}
          />
        )
      }
    />
  );
}

/** The event's guests who match a search. With no search it shows nothing, and keeps the list ready and live. */
export function DoorSearch({ search, ...door }: Props) {
  const { t } = useTranslation();
  const guests = useGuests();
  if (!search) return null;
  return (
    <Loaded query={guests}>
      {(all) => {
        const matches = filterGuests(all, { search, eventId: door.eventId });
        if (matches.length === 0) return <EmptyState icon="search-outline" message={t('checkIn.noMatch')} />;
        return (
          <>
            <RowGroup>
              {matches.slice(0, matchesShown).map((guest) => (
                <Match key={guest.id} guest={guest} {...door} />
              ))}
            </RowGroup>
            {matches.length > matchesShown && <Txt variant="secondary">{t('checkIn.moreMatches')}</Txt>}
          </>
        );
      }}
    </Loaded>
  );
}
