import type { Side } from '@wedding/contract/choices';
import type { EpochMs, Flag } from '../columns';

export interface MomentsTables {
  circles: { id: string; weddingId: string; name: string; code: string; requestable: Flag; createdAt: EpochMs };
  circleMembers: { circleId: string; guestId: string; status: 'requested' | 'member' | 'denied'; updatedAt: EpochMs };
  media: {
    id: string;
    weddingId: string;
    circleId: string | null;
    uploaderGuestId: string | null;
    uploaderHostId: string | null;
    side: Side | 'host';
    kind: 'photo' | 'video';
    storageKey: string;
    thumbKey: string;
    bytes: number;
    caption: string;
    status: 'pending' | 'visible' | 'hidden';
    createdAt: EpochMs;
  };
  /** `requesterId` is a guest's or a user's id. */
  deletionRequests: { id: string; requesterId: string; status: 'open' | 'done'; createdAt: EpochMs };
}
