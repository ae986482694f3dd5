import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import { useNow } from '../../hooks/useNow';
import { setGuestFilter, type GuestFilter } from '../../store/guestFilter';
import { filterGuests } from '../../utils/filterGuests';
import { dueInvitation, dueReminder, newRound, type Purpose } from '../../utils/sendQueue';
import { InviteProgress } from '../host/InviteProgress';
import { Button } from '../ui/Button';
import { Txt } from '../ui/Txt';

interface Props {
  guests: readonly Guest[];
  /** Those who pass the filter: the guests that a round of sending walks. */
  shown: readonly Guest[];
  events: readonly WeddingEvent[];
  filter: GuestFilter;
  /** Only the buttons, to leave room for search results above the keyboard. */
  brief: boolean;
}

export function SendingProgress({ guests, shown, events, filter, brief }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(60_000);
  const { side, eventId } = filter;

  const counts = useMemo(() => {
    const tally = { not_sent: 0, sent: 0, opened: 0, replied: 0 };
    for (const guest of filterGuests(guests, { side, eventId }))
      if (guest.codeStatus === 'active') tally[guest.inviteStatus]++;
    return tally;
  }, [guests, side, eventId]);
  const unsent = useMemo(() => dueInvitation(shown).length, [shown]);
  const unanswered = useMemo(() => dueReminder(shown, events, newRound(shown), now).length, [shown, events, now]);

  const walk = (purpose: Purpose) => () => navigation.navigate('SendQueue', { purpose });
  const remind = unanswered > 0 && (
    <Button kind="text" compact icon="notifications-outline" label={t('guestList.remind')} onPress={walk('remind')} />
  );

  if (brief) {
    return (
      <View className="-mx-3 -my-1 flex-row flex-wrap">
        {unsent > 0 && (
          <Button
            kind="text"
            compact
            icon="paper-plane-outline"
            label={t('inviteProgress.sendNext')}
            onPress={walk('invite')}
          />
        )}
        {remind}
      </View>
    );
  }
  return (
    <InviteProgress
      counts={counts}
      onSendNext={unsent > 0 ? walk('invite') : undefined}
      onPickStatus={(inviteStatus) => setGuestFilter({ side, eventId, inviteStatus })}
    >
      {remind && (
        <View className="-mx-4 -mb-2 flex-row flex-wrap items-center justify-between border-t border-line pl-4 pr-1">
          <Txt variant="secondary" className="max-w-full py-1">
            {t('guestList.stillToAnswer', { count: unanswered })}
          </Txt>
          {remind}
        </View>
      )}
    </InviteProgress>
  );
}
