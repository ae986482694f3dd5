import { SECOND } from '../lib/clock';

export interface SmsSender {
  /** Rejects if the message was not accepted for delivery. */
  send(to: string, text: string): Promise<void>;
}

export const loggingSms = (writeLine: (line: string) => void): SmsSender => ({
  send: (to, text) => Promise.resolve(writeLine(`SMS to ${to}: ${text}\n`)),
});

export const gatewaySms = ({ url, token }: { url: string; token?: string }, timeoutMs = 8 * SECOND): SmsSender => ({
  async send(to, text) {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify({ to, text }),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}.`);
  },
});
