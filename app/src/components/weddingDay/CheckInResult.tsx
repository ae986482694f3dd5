import { useTranslation } from 'react-i18next';
import type { CheckIn } from '@wedding/contract/schemas/check-ins';
import { isRefusal } from '../../api/failure';
import { useLanguage } from '../../i18n';
import { formatClock } from '../../i18n/dates';
import { describeFailure } from '../../i18n/describeFailure';
import { describeAnswer } from '../../i18n/scheduleText';
import { Notice } from '../ui/Notice';
import { Txt } from '../ui/Txt';

export function CheckInSuccess({ checkIn: { guestName, rsvp } }: { checkIn: CheckIn }) {
  const { t } = useTranslation();
  return (
    <Notice look="success" message={t('checkIn.done', { name: guestName })}>
      {rsvp && rsvp.status !== 'declined' ? (
        <Txt variant="label" tone="success">
          {describeAnswer(rsvp)}
        </Txt>
      ) : (
        <Txt variant="label" tone="warning">
          {t(rsvp ? 'checkIn.declinedNote' : 'checkIn.noReplyNote')}
        </Txt>
      )}
    </Notice>
  );
}

export function CheckInFailure({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const earlier = isRefusal(error, 'already_checked_in') ? error.reply : undefined;
  if (!earlier?.checkedInAt) return <Notice message={describeFailure(error)} />;
  return (
    <Notice message={t('checkIn.already', { time: formatClock(earlier.checkedInAt, language) })}>
      <Txt variant="label">{String(earlier.guestName)}</Txt>
    </Notice>
  );
}
