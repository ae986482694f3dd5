import type { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { isRefusal } from '../api/failure';
import { keepAnswers, putAnswer, rereadInvitation } from '../api/rsvps';
import { isSameAnswer, type Answer } from '../utils/guestAnswers';

export interface Tap {
  answer: Answer;
  sequence: number;
  state: 'saving' | 'saved' | 'failed';
  error?: unknown;
}

/**
 * The latest tap on each event. Taps stay out of the query cache, so that no refetch can overwrite one in flight
 * and none is written to the device before the server has it.
 */
const useTaps = create<Record<string, Tap>>(() => ({}));

interface Seat {
  guestId: string;
  eventId: string;
}

const keyOf = ({ guestId, eventId }: Seat) => `${guestId}:${eventId}`;

export const useLatestTap = (seat: Seat): Tap | undefined => useTaps((taps) => taps[keyOf(seat)]);

/** For a tap whose reply was lost, once the server is seen to hold it. */
export const markSaved = (seat: Seat, tap: Tap): void =>
  useTaps.setState((taps) => (taps[keyOf(seat)] === tap ? { [keyOf(seat)]: { ...tap, state: 'saved' } } : taps));

let lastSequence = 0;

export async function tapAnswer(client: QueryClient, seat: Seat, answer: Answer): Promise<void> {
  // Taken from the clock, so that it still grows after a restart.
  const sequence = (lastSequence = Math.max(lastSequence + 1, Date.now()));
  const latest = () => useTaps.getState()[keyOf(seat)];
  const isLatest = () => latest()?.sequence === sequence;
  const show = (state: Tap['state'], error?: unknown) =>
    useTaps.setState({ [keyOf(seat)]: { answer, sequence, state, error } });

  show('saving');
  try {
    let rsvp = await putAnswer(seat.eventId, answer, sequence);
    // The server took the newest tap for a late one: the phone's clock was set back since the last answer.
    if (isLatest() && !isSameAnswer(rsvp, answer)) rsvp = await putAnswer(seat.eventId, answer);
    if (!isLatest() && latest()?.state === 'saved') return;
    await keepAnswers(client, (event) => (event.id === seat.eventId ? rsvp : event.rsvp));
    if (isLatest()) show('saved');
  } catch (error) {
    if (isLatest()) show('failed', error);
    if (isRefusal(error)) rereadInvitation(client);
  }
}
