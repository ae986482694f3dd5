import { t } from 'i18next';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import type { Language } from '@wedding/contract/choices';
import { spaceCode } from '@wedding/contract/rules/invite-code';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import type { MealChoice } from '@wedding/contract/schemas/weddings';
import { eventName } from '../../i18n/names';
import { palette, shadows } from '../../theme/tokens';
import { answerFor, checkInFor, rsvpFor } from '../../utils/filterGuests';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';
import { answerIcons, Fact, Initial, StatusPill, Tick } from './GuestMarks';
import { answerLine, mealsSummary, partyLine } from './guestText';

function EventMark({ guest, eventId, name }: { guest: Guest; eventId: string; name: string }) {
  const headcount = rsvpFor(guest, eventId)?.headcount;
  const arrived = checkInFor(guest, eventId) ? ` · ${t('guestList.checkedIn')}` : '';
  return (
    <View
      role="img"
      aria-label={`${name}: ${answerLine(guest, eventId)}${arrived}`}
      className="max-w-full flex-row items-center gap-1"
    >
      <Icon size={15} {...answerIcons[answerFor(guest, eventId)]} />
      <Txt variant="caption" className="shrink">
        {headcount ? `${name} ×${headcount}` : name}
        {arrived ? (
          <Txt variant="tag" tone="success">
            {arrived}
          </Txt>
        ) : null}
      </Txt>
    </View>
  );
}

interface Props {
  guest: Guest;
  /** Those to show, if the guest is invited to them. */
  events: readonly WeddingEvent[];
  mealChoices?: readonly MealChoice[];
  language: Language;
  /** Lays the row out in columns, with the phone and code. */
  wide?: boolean;
  /** Makes the row a checkbox. */
  checked?: boolean;
  onPress: (guest: Guest) => void;
  onLongPress?: (guest: Guest) => void;
}

export const GuestRow = memo(function GuestRow(props: Props) {
  const { guest, events, mealChoices = [], language, wide, checked, onPress, onLongPress } = props;
  const invitedTo = events.filter(({ id }) => guest.eventIds.includes(id));
  const meals = mealsSummary(guest, invitedTo, mealChoices, language);
  const party = partyLine(guest);

  const name = (
    <Txt
      testID="guest-name"
      variant="strong"
      tone={guest.codeStatus === 'revoked' ? 'muted' : 'ink'}
      className={wide ? '' : 'min-w-0 max-w-full shrink grow basis-[7rem]'}
    >
      {guest.name}
    </Txt>
  );
  const replies = (
    <>
      {invitedTo.length > 0 && (
        <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
          {invitedTo.map((event, place) => (
            // Keyed by place, so that a recycled row keeps its views.
            <EventMark key={place} guest={guest} eventId={event.id} name={eventName(event, language)} />
          ))}
        </View>
      )}
      {events.length > 0 && guest.eventIds.length === 0 && (
        <Fact small icon="alert-circle-outline" color={palette.warning}>
          {t('guestList.noEvents')}
        </Fact>
      )}
      {meals ? (
        <Fact small icon="restaurant-outline">
          {meals}
        </Fact>
      ) : null}
      {guest.note ? (
        <Fact small icon="chatbubble-ellipses-outline">
          {guest.note}
        </Fact>
      ) : null}
    </>
  );

  return (
    <Pressable
      testID="guest-row"
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={() => onPress(guest)}
      onLongPress={onLongPress && (() => onLongPress(guest))}
      style={shadows.row}
      className={`mx-5 mb-2.5 flex-row items-center gap-3 rounded-card border bg-surface px-3.5 py-3 active:bg-gulalTint ${checked ? 'border-sindoor' : 'border-line'}`}
    >
      {checked === undefined ? <Initial name={guest.name} /> : <Tick checked={checked} />}
      {wide ? (
        <>
          <View className="flex-[4]">
            {name}
            <Txt variant="secondary">{party}</Txt>
          </View>
          <View className="flex-[2]">
            <Txt variant="secondary" tone={guest.phone ? 'ink' : 'muted'}>
              {guest.phoneDisplay ?? t('guestList.noPhone')}
            </Txt>
            <Txt variant="caption">{spaceCode(guest.inviteCode)}</Txt>
          </View>
          <View className="flex-[5] gap-1">{replies}</View>
          <View className="flex-[1.2] items-end">
            <StatusPill guest={guest} />
          </View>
        </>
      ) : (
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-start justify-between gap-x-2">
            {name}
            <StatusPill guest={guest} />
          </View>
          <Txt variant="secondary">{party}</Txt>
          {replies}
        </View>
      )}
    </Pressable>
  );
});
