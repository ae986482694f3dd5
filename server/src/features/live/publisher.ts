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
    this.inviteChanged(tx, weddingId, guestId);
  }

  /** These come in their thousands, so they have a message that only the guest list and the totals follow. */
  guestProgressed(tx: Tx, weddingId: string, guestId: string): void {
    this.send(tx, weddingId, { hosts: true }, { type: 'guests.progressed', data: { guestIds: [guestId] } });
  }

  answersChanged(tx: Tx, weddingId: string, guestId: string): void {
    this.guestProgressed(tx, weddingId, guestId);
    this.inviteChanged(tx, weddingId, guestId);
  }

  private inviteChanged(tx: Tx, weddingId: string, guestId: string): void {
    this.send(tx, weddingId, { guests: [guestId] }, { type: 'invite.changed', data: {} });
  }
}
