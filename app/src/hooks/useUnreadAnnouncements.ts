import { useFocusEffect } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Announcement } from '@wedding/contract/schemas/announcements';
import { useAnnouncements } from '../api/announcements';

// The ids that were read live in the saved cache, so they are restored and wiped together with the announcements.
const queryKey = ['announcements-read'];

export function useUnreadAnnouncements(): number {
  const { data: announcements = [] } = useAnnouncements();
  const readIds = new Set(useQuery<string[]>({ queryKey, queryFn: skipToken, meta: { saved: true } }).data);
  return announcements.filter(({ id }) => !readIds.has(id)).length;
}

/** Counts these as read while the calling screen is in front. */
export function useMarkAnnouncementsRead(shown: Announcement[] | undefined): void {
  const client = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      const ids = shown?.map(({ id }) => id);
      if (ids) client.setQueryData(queryKey, ids);
    }, [client, shown]),
  );
}
