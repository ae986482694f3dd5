const checkInLeadMs = 3 * 60 * 60 * 1000;

/** Times as the server stores them, in epoch milliseconds, or as it sends them. */
interface Span {
  startsAt: number | string;
  endsAt: number | string;
}

const msOf = (time: number | string) => new Date(time).getTime();

export const hasEnded = ({ endsAt }: Span, nowMs: number): boolean => nowMs > msOf(endsAt);

export const isInProgress = (event: Span, nowMs: number): boolean =>
  nowMs >= msOf(event.startsAt) && !hasEnded(event, nowMs);

export const isCheckInOpen = (event: Span, nowMs: number): boolean =>
  nowMs >= msOf(event.startsAt) - checkInLeadMs && !hasEnded(event, nowMs);
