import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hostedWeddingsQuery } from '../api/wedding';
import { forgetIdentity } from '../services/identityStorage';
import { openWedding, useIdentity, useSession } from '../store/session';

/** Moves a host on when the open wedding was deleted or is no longer theirs. */
export function useLeaveLostWedding(): void {
  const identity = useIdentity();
  const weddingId = useSession(({ role, host }) => (role === 'host' ? host?.weddingId : null));
  const { data, isFetchedAfterMount, isSuccess } = useQuery({
    ...hostedWeddingsQuery,
    enabled: Boolean(weddingId),
    notifyOnChangeProps: 'all',
  });

  useEffect(() => {
    if (!identity || !weddingId || !isSuccess || !isFetchedAfterMount || data.some(({ id }) => id === weddingId))
      return;
    openWedding(data[0]?.id ?? null);
    void forgetIdentity(identity);
  }, [data, identity, isFetchedAfterMount, isSuccess, weddingId]);
}
