import { useTranslation } from 'react-i18next';
import { useCalendarFile } from '../../api/calendar';
import { describeFailure } from '../../i18n/describeFailure';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** For one event, or without an id for all of the guest's. */
export function CalendarButton({ eventId }: { eventId?: string }) {
  const { t } = useTranslation();
  const file = useCalendarFile(eventId);
  return (
    <>
      <Button
        kind="outline"
        compact
        icon="calendar-outline"
        label={t(eventId ? 'addToCalendar.one' : 'addToCalendar.all')}
        busy={file.isPending}
        onPress={() => file.mutate()}
      />
      {file.isError && <Notice message={describeFailure(file.error)} />}
      {file.isSuccess && <Notice look="success" message={t('addToCalendar.openIt')} />}
    </>
  );
}
