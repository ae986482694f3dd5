import { MINUTE, SECOND, type Clock } from '../lib/clock';
import { Refusal } from '../lib/refusal';

/** Counts by session, since a whole venue shares one address. Each process counts for itself. */
export function requestLimit(perMinute: number, clock: Clock): (sessionId: string) => void {
  const counts = new Map<string, number>();
  let countedMinute = 0;

  return (sessionId) => {
    const now = clock.now();
    const minute = Math.floor(now / MINUTE);
    if (minute !== countedMinute) counts.clear();
    countedMinute = minute;
    const count = (counts.get(sessionId) ?? 0) + 1;
    if (count > perMinute) {
      throw new Refusal('too_many_requests', { secondsLeft: Math.ceil((MINUTE - (now % MINUTE)) / SECOND) });
    }
    counts.set(sessionId, count);
  };
}
