import { useMutation } from '@tanstack/react-query';
import { useLanguage } from '../i18n';
import { saveFile } from '../services/files';
import { readBytes } from './client';

/** Hands the guest a calendar file of one event, or of all theirs. */
export function useCalendarFile(eventId?: string) {
  const language = useLanguage();
  return useMutation({
    async mutationFn() {
      const bytes = await readBytes('/calendar.ics', { eventId, language });
      await saveFile({ name: 'wedding.ics', mimeType: 'text/calendar', bytes });
    },
  });
}
