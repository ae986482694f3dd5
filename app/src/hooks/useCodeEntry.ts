import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inviteCodeLength, isInviteCode } from '@wedding/contract/rules/invite-code';
import { isOffline, isRefusal } from '../api/failure';
import { redeemCode } from '../api/sessions';
import { describeFailure } from '../i18n/describeFailure';
import { useCodeLock } from '../store/codeLock';
import { useInviteLink } from '../store/inviteLink';
import { useSession } from '../store/session';
import { codeAfterEdit } from '../utils/codeTyping';
import { useNow } from './useNow';

type Problem = 'entry.incomplete' | 'entry.noCodeInText' | 'errors.invite_revoked' | { error: unknown };

export function useCodeEntry(onSignedIn: () => void) {
  const { t } = useTranslation();
  const [refused] = useState(useInviteLink.getState().refused);
  const [code, setCode] = useState(refused?.code ?? '');
  const [problem, setProblem] = useState<Problem | null>(
    refused ?? (useSession.getState().inviteEnded ? 'errors.invite_revoked' : null),
  );
  const [busy, setBusy] = useState(false);
  // Only the first full code is sent by itself, so that corrections spend no tries.
  const sentOnce = useRef(Boolean(refused));
  useEffect(() => {
    useInviteLink.setState({ refused: null });
    useSession.setState({ inviteEnded: false });
  }, []);

  useNow(1000);
  const minutesLocked = Math.max(0, Math.ceil((useCodeLock().untilMs - Date.now()) / 60_000));

  async function submit(entered = code) {
    if (busy) return;
    if (entered.length < inviteCodeLength) return setProblem('entry.incomplete');
    sentOnce.current = true;
    setProblem(null);
    setBusy(true);
    try {
      if (await redeemCode(entered)) onSignedIn();
    } catch (error) {
      setProblem({ error });
    } finally {
      setBusy(false);
    }
  }

  function edit(text: string) {
    const next = codeAfterEdit(code, text);
    setProblem(next === null ? 'entry.noCodeInText' : null);
    if (next === null) return;
    setCode(next);
    if (isInviteCode(next) && !sentOnce.current) void submit(next);
  }

  function explain(): string | undefined {
    if (minutesLocked > 0) return t('entry.locked', { count: minutesLocked });
    if (!problem) return /[0O1I]/.test(code) ? t('entry.lookalikes') : undefined;
    if (typeof problem === 'string') return t(problem);
    if (isRefusal(problem.error, 'locked')) return undefined;
    return isOffline(problem.error) ? t('entry.offline') : describeFailure(problem.error);
  }

  return { code, edit, submit: () => submit(), busy, locked: minutesLocked > 0, error: explain() };
}
