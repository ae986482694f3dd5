import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import { useInvitationChange } from '../../hooks/useInvitationChange';
import { useLanguage } from '../../i18n';
import { eventName } from '../../i18n/names';
import { Button } from '../ui/Button';
import { EventDisc } from '../ui/IconDisc';
import { Row, RowGroup } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

interface Props {
  selected: readonly Guest[];
  events: readonly WeddingEvent[];
}

/** The selection stays after a change, since the same guests often go to a second event. */
export function SelectionBar({ selected, events }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { change, busy } = useInvitationChange();
  const [asked, setAsked] = useState<'invite' | 'leaveOut' | null>(null);
  const count = selected.length;
  const shared = { compact: true, disabled: count === 0, busy, className: 'grow basis-[8rem]' };

  const eventRow = (event: WeddingEvent) => {
    const invited = selected.filter(({ eventIds }) => eventIds.includes(event.id)).length;
    const changesNothing = invited === (asked === 'invite' ? count : 0);
    const pick = () => {
      setAsked(null);
      return change(event, selected, asked === 'invite');
    };
    return (
      <Row
        key={event.id}
        leading={<EventDisc type={event.type} />}
        title={eventName(event, language)}
        description={t('invitations.invitedOf', { invited, total: count })}
        onPress={changesNothing ? undefined : pick}
      />
    );
  };

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button {...shared} label={t('invitations.inviteTo')} onPress={() => setAsked('invite')} />
      <Button {...shared} kind="outline" label={t('invitations.leaveOutOf')} onPress={() => setAsked('leaveOut')} />
      {asked && (
        <Sheet title={t(`invitations.${asked}Many`, { count })} onClose={() => setAsked(null)}>
          {events.length > 0 ? (
            <RowGroup>{events.map(eventRow)}</RowGroup>
          ) : (
            <Txt tone="muted">{t('guestDetail.noEvents')}</Txt>
          )}
        </Sheet>
      )}
    </View>
  );
}
