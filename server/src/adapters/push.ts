export type PushPriority = 'normal' | 'high';

export interface PushPayload {
  title: string;
  body: string;
}

export interface PushChannel {
  /** Gives the id under which the channel knows this device. */
  register(token: string): Promise<string>;
  send(ownerIds: string[], payload: PushPayload, priority: PushPriority): Promise<void>;
}

const SENDS_KEPT = 100;

/** Keeps the latest sends and delivers none, so nothing reaches a closed app. */
export class RecordingPush implements PushChannel {
  readonly sent: { ownerIds: string[]; payload: PushPayload; priority: PushPriority }[] = [];

  register(token: string): Promise<string> {
    return Promise.resolve(token);
  }

  send(ownerIds: string[], payload: PushPayload, priority: PushPriority): Promise<void> {
    if (this.sent.push({ ownerIds, payload, priority }) > SENDS_KEPT) this.sent.shift();
    return Promise.resolve();
  }
}
