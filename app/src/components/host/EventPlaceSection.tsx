import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '@wedding/contract/limits';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import { placeOf, type EventDraft } from '../../utils/eventDraft';
import { FormText } from '../forms/FormControls';
import { Button } from '../ui/Button';
import { FormSection } from './FormSection';

const venuesOffered = 4;

/** `events` lend their venues, since a wedding's functions mostly share a few. */
export function EventPlaceSection({ events }: { events: WeddingEvent[] }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<EventDraft>();
  const isBlank = useWatch({ control, name: ['venue', 'address', 'location'] }).every((value) => !value);
  const places = [...new Map(events.map((event) => [event.venue, placeOf(event)])).values()].slice(-venuesOffered);

  function reuse(place: ReturnType<typeof placeOf>) {
    for (const name of ['venue', 'address', 'location'] as const)
      setValue(name, place[name], { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSection title={t('eventForm.where')}>
      <FormText control={control} name="venue" limit={limits.venue} label={t('eventForm.venue')} />
      {isBlank && places.length > 0 && (
        <View className="-mt-2 flex-row flex-wrap gap-2">
          {places.map((place) => (
            <Button
              key={place.venue}
              compact
              kind="outline"
              icon="location-outline"
              label={place.venue}
              spokenLabel={t('eventForm.useVenue', { venue: place.venue })}
              onPress={() => reuse(place)}
            />
          ))}
        </View>
      )}
      <FormText control={control} name="address" limit={limits.address} label={t('eventForm.address')} />
      <FormText
        control={control}
        name="location"
        label={t('eventForm.location')}
        hint={t('eventForm.locationHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSection>
  );
}
