import type { LiveMessage } from '@wedding/contract/live';
import type { LiveAudience, LiveBus, LiveEnding } from '../../adapters/live-bus';
import type { Tx } from '../../db/database';

/** Each call takes the write that it reports, and goes out only once that has been committed. */
export class LivePublisher {
  constructor(private readonly bus: LiveBus) {}

  send(tx: Tx, weddingId: string, to: LiveAudience, message: LiveMessage): void {
    this.bus.publish(tx, { weddingId, to, message });
  }

  /** Closes sockets with `accessEndedCloseCode`: in one wedding, or in all. */
  end(tx: Tx, end: LiveEnding, weddingId?: string): void {
    this.bus.publish(tx, { weddingId, end });
  }

  /** Tells the hosts and the guest's own phones. */
  guestChanged(tx: Tx, weddingId: string, guestId: string): void {
    this.send(tx, weddingId, { hosts: true }, { type: 'guests.changed', data: { guestIds: [guestId] } });
    this.send(tx, weddingId, { guests: [guestId] }, { type: 'invite.changed', data: {} });
  }
}
