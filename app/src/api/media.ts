import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import type { MediaStatus } from '@wedding/contract/rules/media';
import type { Media, MediaChange } from '@wedding/contract/schemas/media';
import { serverUrl } from '../config/serverUrl';
import { mediaKey } from '../hooks/useUploadRunner';
import { notifyFailure } from '../store/feedback';
import { send } from './client';
import { pagesOf } from './paged';

export interface Feed {
  side?: 'bride' | 'groom';
  circleId?: string;
  status?: MediaStatus;
}

/** The server writes its public address, which needn't be the one by which this app reaches it. */
export const fileAddress = (url: string): string => url.replace(/^https?:\/\/[^/]+/, serverUrl);

export const useFeed = ({ side, circleId, status }: Feed) =>
  useInfiniteQuery({
    queryKey: [...mediaKey, { side, circleId, status }],
    ...pagesOf<Media>('/media', { side, circleId, status }),
    // Every upload makes it stale, so a tab that is out of sight waits until it is opened again.
    subscribed: useIsFocused(),
    // A circle's wall isn't kept, since the copy would outlast the membership.
    ...(circleId && { gcTime: 10_000 }),
    meta: { saved: !circleId && !status, refreshOn: ['media.status', 'circle.status'] },
  });

export function useMediaDecision() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: ({ id, status }: { id: string; status: MediaChange['status'] | 'deleted' }) =>
      status === 'deleted' ? send('DELETE', `/media/${id}`) : send('PATCH', `/media/${id}`, { status }),
    onError: notifyFailure,
    onSettled: () => client.invalidateQueries({ queryKey: mediaKey }),
  });
}
