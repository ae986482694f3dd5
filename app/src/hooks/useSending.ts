import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Guest } from '@wedding/contract/schemas/guests';
import { isPassingFailure } from '../api/failure';
import { useMarkReminded, useMarkSent, useUnmarkReminded, useUnmarkSent } from '../api/invites';
import { describeFailure } from '../i18n/describeFailure';
import { tick } from '../services/haptics';
import type { Handover } from '../services/inviteSharing';
import type { Purpose } from '../utils/sendQueue';

/** What came of the last tap. It names its guest, since the screen may show the next one by now. */
export interface SendReport {
  look: 'success' | 'info' | 'error';
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export type Outcome = Handover | 'copied';

interface Listener {
  onMarked?: (guestId: string) => void;
  onUndone?: (guestId: string) => void;
}

/** Runs a share for one guest, and marks that same guest once it has been handed over. */
export function useSending(purpose: Purpose, { onMarked, onUndone }: Listener = {}) {
  const { t } = useTranslation();
  const [markSent, unmarkSent] = [useMarkSent(), useUnmarkSent()];
  const [markReminded, unmarkReminded] = [useMarkReminded(), useUnmarkReminded()];
  const [report, setReport] = useState<SendReport>();
  const [isBusy, setBusy] = useState(false);
  // A second tap can land before the render that disables the buttons.
  const isRunning = useRef(false);

  async function alone(work: () => Promise<void>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    await work();
    isRunning.current = false;
    setBusy(false);
  }

  const action = (label: string, work: () => Promise<void>) => ({ label, onPress: () => alone(work) });

  async function undo(guest: Guest): Promise<void> {
    try {
      await (purpose === 'invite' ? unmarkSent.mutateAsync(guest.id) : unmarkReminded.mutateAsync(guest));
      onUndone?.(guest.id);
      setReport(undefined);
    } catch (error) {
      setReport({
        look: 'error',
        message: describeFailure(error),
        action: action(t('common.undo'), () => undo(guest)),
      });
    }
  }

  async function mark(guest: Guest, advice = ''): Promise<void> {
    const { name } = guest;
    try {
      await (purpose === 'invite' ? markSent : markReminded).mutateAsync(guest);
      tick();
      onMarked?.(guest.id);
      // Undoing a second sending would wipe out the first.
      const canUndo = purpose === 'remind' || guest.inviteStatus === 'not_sent';
      setReport({
        look: 'success',
        message: `${t(`sending.${purpose}.marked`, { name })} ${advice}`.trim(),
        action: canUndo ? action(t('common.undo'), () => undo(guest)) : undefined,
      });
    } catch (error) {
      setReport({
        look: 'error',
        message: t('sending.notMarked', { name, reason: describeFailure(error) }),
        action: isPassingFailure(error) ? action(t('sending.mark'), () => mark(guest)) : undefined,
      });
    }
  }

  /** `share` starts at once, while a browser still counts the tap. */
  const send = (guest: Guest, share: () => Promise<Outcome>) =>
    alone(async () => {
      const outcome = await share().catch(() => 'failed' as const);
      if (outcome === 'handedOver') return mark(guest);
      if (outcome === 'savedCard') return mark(guest, t('sending.attachCard'));
      if (outcome === 'cancelled') return setReport(undefined);
      const message = t(`sending.outcomes.${outcome}`, { name: guest.name });
      if (outcome === 'noApp' || outcome === 'failed') return setReport({ look: 'error', message });
      setReport({ look: 'info', message, action: action(t('sending.mark'), () => mark(guest)) });
    });

  return { purpose, send, isBusy, report, setReport };
}

export type Sending = ReturnType<typeof useSending>;
