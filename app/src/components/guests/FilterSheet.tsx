import { useTranslation } from 'react-i18next';
import { inviteStatuses, rsvpStatuses, sides } from '@wedding/contract/choices';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { useLanguage } from '../../i18n';
import { eventName } from '../../i18n/names';
import type { GuestFilter } from '../../store/guestFilter';
import { Field } from '../forms/Field';
import { Button } from '../ui/Button';
import { ChipChoice, type Choice } from '../ui/Chips';
import { Sheet } from '../ui/Sheet';
import { answerLabel, statusLabel, type FilterPart } from './guestText';

const statuses = [...inviteStatuses, 'revoked'] as const;
const answers = [...rsvpStatuses, 'noReply', 'checkedIn'] as const;

export interface FilterProps {
  filter: GuestFilter;
  events: readonly WeddingEvent[];
  shownCount: number;
  onChange: (filter: GuestFilter) => void;
}

export function FilterSheet({ filter, events, shownCount, onChange, onClose }: FilterProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();

  function group<Key extends FilterPart['key']>(key: Key, choices: Choice<GuestFilter[Key]>[], hint?: string) {
    const label = t(`guestFilter.${key}`);
    return (
      <Field label={label} hint={hint}>
        <ChipChoice<GuestFilter[Key] | undefined>
          label={label}
          choices={[{ value: undefined, label: t('guestFilter.any') }, ...choices]}
          value={filter[key]}
          onChange={(value) => onChange({ ...filter, [key]: value })}
        />
      </Field>
    );
  }

  return (
    <Sheet title={t('guestFilter.title')} onClose={onClose}>
      {group(
        'side',
        sides.map((value) => ({ value, label: t(`sides.${value}`) })),
      )}
      {group(
        'inviteStatus',
        statuses.map((value) => ({ value, label: statusLabel(value) })),
      )}
      {events.length > 0 &&
        group(
          'eventId',
          events.map((event) => ({ value: event.id, label: eventName(event, language) })),
        )}
      {group(
        'answer',
        answers.map((value) => ({ value, label: answerLabel(value) })),
        t(filter.eventId ? 'guestFilter.answerToEvent' : 'guestFilter.answerToAny'),
      )}
      <Button label={t('guestFilter.show', { count: shownCount })} onPress={onClose} />
      <Button kind="text" compact label={t('guestFilter.clear')} onPress={() => onChange({})} />
    </Sheet>
  );
}
