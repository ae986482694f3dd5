import type { Side } from '@wedding/contract/choices';
import type { CircleStatus, MediaKind, MediaStatus } from '@wedding/contract/rules/media';
import type { Generated } from 'kysely';
import type { EpochMs, Flag } from '../columns';

export interface MomentsTables {
  circles: { id: string; weddingId: string; name: string; code: string; requestable: Flag; createdAt: EpochMs };
  circleMembers: {
    circleId: string;
    guestId: string;
    status: CircleStatus;
    /** Set from a removal until a host approves again. Meanwhile the circle's code only makes a request. */
    needsApproval: Generated<Flag>;
    updatedAt: EpochMs;
  };
  media: {
    id: string;
    weddingId: string;
    circleId: string | null;
    uploaderGuestId: string | null;
    uploaderHostId: string | null;
    side: Side | 'host';
    kind: MediaKind;
    storageKey: string;
    thumbKey: string;
    caption: string;
    status: MediaStatus;
    createdAt: EpochMs;
  };
  /**
   * One row for each folder in the media store, made before the folder and removed after it. It outlives its item,
   * wish and wedding, so however those go, the sweep finds the files: see features/media/uploads.ts.
   */
  uploads: {
    id: string;
    weddingId: string;
    mediaId: string | null;
    wishId: string | null;
    bytes: Generated<number>;
    /** Protects an upload that is still arriving. */
    heldUntil: EpochMs;
  };
  departures: { id: string; weddingId: string; name: string | null; leftAt: EpochMs };
  /** `requesterId` is a guest's or a user's id until the request is done. */
  deletionRequests: { id: string; requesterId: string | null; status: 'open' | 'done'; createdAt: EpochMs };
}
