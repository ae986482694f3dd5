import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { sides } from '@wedding/contract/choices';
import type { EventTally, Tally } from '@wedding/contract/schemas/dashboard';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { MealChoice } from '@wedding/contract/schemas/weddings';
import { useGuestShortcuts } from '../../hooks/useGuestShortcuts';
import { useLanguage } from '../../i18n';
import { formatMoment } from '../../i18n/dates';
import { eventName, mealName } from '../../i18n/names';
import type { GuestFilter } from '../../store/guestFilter';
import { palette } from '../../theme/tokens';
import { invitesIn, peopleWithoutMeal } from '../../utils/hostProgress';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EventDisc } from '../ui/IconDisc';
import { Txt } from '../ui/Txt';
import { Legend } from './Legend';
import { SegmentedBar } from './SegmentedBar';

const answerLooks = [
  { answer: 'attending', color: palette.success, unit: 'people', invites: 'attendingInvites' },
  { answer: 'maybe', color: palette.marigoldLight, unit: 'people', invites: 'maybeInvites' },
  { answer: 'declined', color: palette.gulal, unit: 'invites', invites: 'declined' },
  { answer: 'noReply', color: palette.line, unit: 'invites', invites: 'noReply' },
] as const;

/** The bar is drawn in invites, the one unit that all four answers have. */
function Answers({ tally, subject, filter }: { tally: Tally; subject: string; filter: GuestFilter }) {
  const { t } = useTranslation();
  const { showGuests } = useGuestShortcuts();
  return (
    <View className="gap-2">
      <SegmentedBar segments={answerLooks.map(({ color, invites }) => ({ color, count: tally[invites] }))} />
      <Legend
        subject={subject}
        entries={answerLooks.map(({ answer, color, unit }) => ({
          color,
          count: tally[answer],
          label: t(`answers.${answer}`),
          unit: t(`dashboard.unit.${unit}`, { count: tally[answer] }),
          onPress: () => showGuests({ ...filter, answer }),
        }))}
      />
    </View>
  );
}

interface Props {
  event: WeddingEvent;
  tally: EventTally;
  mealChoices: MealChoice[];
}

export function EventTallyCard({ event, tally, mealChoices }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { showGuests } = useGuestShortcuts();
  const [showsSides, setShowsSides] = useState(false);
  const name = eventName(event, language);
  const eventId = event.id;
  const checkedIn = t('dashboard.checkedIn', { count: tally.checkedIn });
  const sidesToggle = t(showsSides ? 'dashboard.hideSides' : 'dashboard.bySide');
  const meals = [
    ...mealChoices.map((choice) => ({ label: mealName(choice, language), count: tally.meals[choice.id] ?? 0 })),
    { label: t('dashboard.noMeal'), count: peopleWithoutMeal(tally, mealChoices) },
  ];

  return (
    <Card flush testID="event-tally" className="gap-3 px-4 pt-4">
      <View className="flex-row items-center gap-3">
        <EventDisc type={event.type} />
        <View className="flex-1">
          <Txt variant="section" role="heading" aria-level={3}>
            {name}
          </Txt>
          <Txt variant="secondary">
            {formatMoment(event.startsAt, language)} · {t('dashboard.invites', { count: invitesIn(tally) })}
          </Txt>
        </View>
      </View>
      <Answers tally={tally} subject={name} filter={{ eventId }} />
      {event.mealsOn && mealChoices.length > 0 && (
        <View className="rounded-xl bg-page px-3 pb-1 pt-2">
          <Txt variant="tag">{t('dashboard.meals')}</Txt>
          <Legend
            subject={name}
            entries={meals.map((meal) => ({ ...meal, onPress: () => showGuests({ eventId, answer: 'attending' }) }))}
          />
        </View>
      )}
      {showsSides &&
        sides
          .filter((side) => invitesIn(tally.bySide[side]) > 0)
          .map((side) => (
            <View key={side} className="gap-2 border-t border-line pt-3">
              <Txt variant="label">{t(`sides.${side}`)}</Txt>
              <Answers
                tally={tally.bySide[side]}
                subject={`${name}, ${t(`sides.${side}`)}`}
                filter={{ eventId, side }}
              />
            </View>
          ))}
      <View className="-mx-4 flex-row flex-wrap justify-between border-t border-line p-1">
        <Button
          compact
          kind="text"
          icon="qr-code-outline"
          label={checkedIn}
          spokenLabel={`${name}, ${checkedIn}`}
          onPress={() => showGuests({ eventId, answer: 'checkedIn' })}
        />
        {invitesIn(tally) > 0 && (
          <Button
            compact
            kind="text"
            icon={showsSides ? 'chevron-up' : 'chevron-down'}
            label={sidesToggle}
            spokenLabel={`${name}, ${sidesToggle}`}
            onPress={() => setShowsSides(!showsSides)}
          />
        )}
      </View>
    </Card>
  );
}
