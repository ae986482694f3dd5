import { create } from 'zustand';
import { readSecret, writeSecret } from '../services/secrets';

const secretName = 'code-locked-until';

/** The server holds the lock. This copy lets the code screen show it, after a restart too. */
export const useCodeLock = create(() => ({ untilMs: Number(readSecret(secretName)) }));

export function lockCodeEntry(minutes: number): void {
  const untilMs = Date.now() + minutes * 60_000;
  writeSecret(secretName, String(untilMs));
  useCodeLock.setState({ untilMs });
}
