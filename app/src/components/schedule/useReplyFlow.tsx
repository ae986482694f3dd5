import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { GuestSchedule } from '../../hooks/useGuestSchedule';
import { useOnLeave } from '../../hooks/useOnLeave';
import { FinishedBar } from './FinishedBar';
import { ReplyDialog } from './ReplyDialog';

/** A screen's "Attending all" dialog, and the footer that greets the last answer given outside it. */
export function useReplyFlow(schedule: GuestSchedule | undefined) {
  const navigation = useNavigation();
  const [showing, setShowing] = useState<'dialog' | 'finished' | null>(null);
  const answered = schedule?.events.filter(({ rsvp }) => rsvp).length;
  const isComplete = schedule?.waiting.length === 0;

  const [answeredBefore, setAnsweredBefore] = useState(answered);
  if (answered !== answeredBefore) {
    setAnsweredBefore(answered);
    const isOneMore = answeredBefore !== undefined && answered !== undefined && answered > answeredBefore;
    if (isOneMore && isComplete && !showing && navigation.isFocused()) setShowing('finished');
  }
  useOnLeave(() => setShowing(null));

  const open = () => setShowing('dialog');
  const close = () => setShowing(null);
  return {
    open,
    dialog: schedule && showing === 'dialog' && <ReplyDialog schedule={schedule} onClose={close} />,
    footer: showing === 'finished' && isComplete && <FinishedBar onOpen={open} onClose={close} />,
  };
}
