import { useEffect, useState } from 'react';
import { useGuestView } from '../api/wedding';

/** The time in ms, refreshed every so often. For a guest it follows the server's clock, whatever the phone's says. */
export function useNow(everyMs = 10_000): number {
  const skew = useGuestView().data?.clockSkewMs ?? 0;
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now + skew;
}
