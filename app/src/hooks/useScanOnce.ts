import { useLayoutEffect, useRef, useState } from 'react';

const outOfSightMs = 3000;

/**
 * A camera reports a QR many times a second. This passes it on once, and again only after it has been out of sight
 * or forgotten. While `handle` works, other QRs wait for their next sighting.
 */
export function useScanOnce(handle: (text: string) => unknown) {
  const latest = useRef(handle);
  useLayoutEffect(() => {
    latest.current = handle;
  });

  // Made once, since expo-camera on the web keeps the first callback that it is given.
  const [scans] = useState(() => {
    const lastSeen = new Map<string, number>();
    let busy = false;
    async function pass(text: string) {
      busy = true;
      await Promise.allSettled([latest.current(text)]);
      busy = false;
    }
    return {
      onSighting: (text: string): void => {
        const isRepeat = Date.now() - (lastSeen.get(text) ?? -Infinity) < outOfSightMs;
        if (!isRepeat && busy) return;
        lastSeen.set(text, Date.now());
        if (!isRepeat) void pass(text);
      },
      forget: (): void => lastSeen.clear(),
    };
  });
  return scans;
}
