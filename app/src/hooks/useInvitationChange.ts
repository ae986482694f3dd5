import { useTranslation } from 'react-i18next';
import type { WeddingEvent } from '@wedding/contract/schemas/events';
import type { Guest } from '@wedding/contract/schemas/guests';
import { useChangeInvitations } from '../api/guests';
import { useLanguage } from '../i18n';
import { eventName } from '../i18n/names';
import { confirm, notify, notifyFailure } from '../store/feedback';
import { rsvpFor } from '../utils/filterGuests';

/** Invites guests to an event or leaves them out. */
export function useInvitationChange() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { mutateAsync, isPending } = useChangeInvitations();

  /** Asks only when answers would stop counting. */
  async function agreesToLeaveOut(event: WeddingEvent, guests: readonly Guest[]): Promise<boolean> {
    const count = guests.filter((guest) => rsvpFor(guest, event.id)).length;
    return (
      count === 0 ||
      confirm({
        title: t('invitations.leaveOutTitle', { event: eventName(event, language) }),
        message: t('invitations.leaveOutMessage', { count }),
        confirmLabel: t('invitations.leaveOut'),
      })
    );
  }

  async function save(event: WeddingEvent, guests: readonly Guest[], invited: boolean): Promise<void> {
    if (guests.length > 0) await mutateAsync({ eventId: event.id, guestIds: guests.map(({ id }) => id), invited });
  }

  /** Asks, saves and reports, with an undo. Resolves to whether it was saved. */
  async function change(event: WeddingEvent, guests: readonly Guest[], invited: boolean): Promise<boolean> {
    const affected = guests.filter(({ eventIds }) => eventIds.includes(event.id) !== invited);
    if (!invited && !(await agreesToLeaveOut(event, affected))) return false;
    try {
      await save(event, affected, invited);
    } catch (error) {
      notifyFailure(error);
      return false;
    }
    const result = { count: affected.length, event: eventName(event, language) };
    notify(t(invited ? 'invitations.invited' : 'invitations.leftOut', result), {
      label: t('common.undo'),
      onPress: () => void save(event, affected, !invited).catch(notifyFailure),
    });
    return true;
  }

  return { agreesToLeaveOut, save, change, busy: isPending };
}
