import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { languages, sides, type Language, type Side } from '@wedding/contract/choices';
import { limits } from '@wedding/contract/limits';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { useGuests } from '../../api/guests';
import { useWedding } from '../../api/wedding';
import { useLanguage } from '../../i18n';
import { eventName } from '../../i18n/names';
import { lookalikeOf } from '../../utils/guestSearch';
import { Field } from '../forms/Field';
import { FormChoice, FormText } from '../forms/FormControls';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chips';
import { Notice } from '../ui/Notice';
import { Stepper } from '../ui/Stepper';

export interface GuestValues {
  name: string;
  phone: string;
  side: Side;
  partySizeMax: number;
  eventIds: string[];
  language: Language | null;
}

interface Props {
  control: Control<GuestValues>;
  events: readonly WeddingEvent[];
  isNew: boolean;
  onNameDone: () => void;
}

/** Namesakes and shared phones are allowed, so this only points them out. */
function Lookalike({ control }: Pick<Props, 'control'>) {
  const { t } = useTranslation();
  const [name, phone] = useWatch({ control, name: ['name', 'phone'] });
  const twin = lookalikeOf(useGuests().data ?? [], name, phone);
  if (!twin) return null;
  const who = [twin.name, twin.phoneDisplay].filter(Boolean).join(', ');
  return <Notice look="warning" message={t('guestEditor.lookalike', { who })} />;
}

export function GuestFields({ control, events, isNew, onNameDone }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const cardLanguage = useWedding()?.cardLanguage ?? 'en';
  const party = useController({ control, name: 'partySizeMax' });
  const invited = useController({ control, name: 'eventIds' });
  const eventIds = invited.field.value;

  // In the events' order, so that a tick and an untick leave the form unchanged.
  const toggle = (eventId: string) =>
    invited.field.onChange(events.map(({ id }) => id).filter((id) => eventIds.includes(id) !== (id === eventId)));

  return (
    <>
      <Card className="gap-4">
        <FormText
          control={control}
          name="name"
          label={t('guestEditor.name')}
          hint={t('guestEditor.nameHint')}
          limit={limits.name}
          autoFocus={isNew}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={onNameDone}
        />
        <FormText
          control={control}
          name="phone"
          label={t('guestEditor.phone')}
          hint={t('guestEditor.phoneHint')}
          inputMode="tel"
          autoComplete="off"
        />
        {isNew && <Lookalike control={control} />}
        <FormChoice
          control={control}
          name="side"
          label={t('guestFilter.side')}
          choices={sides.map((value) => ({ value, label: t(`sides.${value}`) }))}
        />
        <Field
          label={t('guestEditor.partySize')}
          hint={t('guestEditor.partySizeHint')}
          error={party.fieldState.error?.message}
        >
          <Stepper
            label={t('guestEditor.partySize')}
            value={party.field.value}
            min={1}
            max={limits.partySize}
            onChange={party.field.onChange}
          />
        </Field>
      </Card>
      <Card className="gap-4">
        {events.length > 0 && (
          <Field
            label={t('guestEditor.events')}
            hint={t(eventIds.length > 0 ? 'guestEditor.eventsHint' : 'guestEditor.noEventsHint')}
            error={invited.fieldState.error?.message}
          >
            <View role="group" aria-label={t('guestEditor.events')} className="flex-row flex-wrap gap-2">
              {events.map((event) => (
                <Chip
                  key={event.id}
                  label={eventName(event, language)}
                  selected={eventIds.includes(event.id)}
                  onPress={() => toggle(event.id)}
                />
              ))}
            </View>
          </Field>
        )}
        <FormChoice
          control={control}
          name="language"
          label={t('guestEditor.language')}
          choices={[
            { value: null, label: t('guestEditor.weddingLanguage', { language: t(`languages.${cardLanguage}`) }) },
            ...languages.map((value) => ({ value, label: t(`languages.${value}`) })),
          ]}
        />
      </Card>
    </>
  );
}
