import { useNavigation } from '@react-navigation/native';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { audiences, type Audience } from '@wedding/contract/choices';
import type { EventDraft } from '../../utils/eventDraft';
import { FormChoice } from '../forms/FormControls';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { FormSection } from './FormSection';

interface Props {
  /** The saved event that is being edited. */
  eventId?: string;
  /** The audience of that event, or of the one being copied. */
  before?: Audience;
}

export function EventAudienceSection({ eventId, before }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { control } = useFormContext<EventDraft>();
  const audience = useWatch({ control, name: 'audience' });
  const isKept = audience === before;
  return (
    <FormSection title={t('eventForm.who')}>
      <FormChoice
        control={control}
        name="audience"
        label={t('eventForm.audience')}
        hint={t(`eventForm.audienceHint.${audience}`)}
        choices={audiences.map((value) => ({ value, label: t(`events.audience.${value}`) }))}
      />
      {eventId && isKept && (
        <Button
          compact
          kind="outline"
          icon="people-outline"
          label={t('events.chooseGuests')}
          onPress={() => navigate('EventGuests', { eventId })}
        />
      )}
      {eventId && !isKept && <Notice look="warning" message={t(`eventForm.audienceChange.${audience}`)} />}
      {!eventId && isKept && <Notice look="info" message={t('eventForm.sameGuests')} />}
      {!eventId && !isKept && audience === 'selected' && <Notice look="info" message={t('eventForm.chooseNext')} />}
    </FormSection>
  );
}
