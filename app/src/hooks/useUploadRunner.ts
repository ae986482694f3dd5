import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
// Loaded from the start, so that any sign-out empties the picture cache.
import '../services/offlineThumbnails';
import { runUploads } from '../services/uploadRunner';
import { currentAccess, useIdentity, useSession } from '../store/session';

export const mediaKey = ['media'] as const;

/** Sends the queued uploads of whoever is on screen, and nobody else's. */
export function useUploadRunner(): void {
  const client = useQueryClient();
  const identity = useIdentity();
  const access = useSession(currentAccess);
  useEffect(() => {
    if (identity && access) return runUploads(identity, access, () => client.invalidateQueries({ queryKey: mediaKey }));
  }, [client, identity, access]);
}
