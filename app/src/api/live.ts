import { useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { type LiveMessage, type LivePayloads, type LiveType } from '@wedding/contract/live';
import { keepSocketOpen } from '../services/liveSocket';
import { currentAccess, useSession } from '../store/session';
import { batched } from '../utils/batched';
import { guestViewQuery, hostedWeddingsQuery } from './wedding';

const sessionKeys: unknown[] = [...guestViewQuery.queryKey, ...hostedWeddingsQuery.queryKey];

const subscribers = new Set<(message: LiveMessage) => void>();

/** For the few cases that need more than a query's `meta.refreshOn`. */
export function useLiveMessage<Type extends LiveType>(type: Type, handle: (data: LivePayloads[Type]) => void): void {
  const onMessage = useEffectEvent((message: LiveMessage) => {
    if (message.type === type) handle(message.data as LivePayloads[Type]);
  });
  useEffect(() => {
    const subscriber = (message: LiveMessage) => onMessage(message);
    subscribers.add(subscriber);
    return () => void subscribers.delete(subscriber);
  }, []);
}

/** A read that is already under way may have started before the change, so it is read again once it ends. */
async function refresh(client: QueryClient, predicate: (query: Query) => boolean): Promise<void> {
  const underWay = client.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' });
  await Promise.allSettled(underWay.flatMap((query) => query.promise ?? []));
  await client.invalidateQueries({ predicate });
}

/** Keeps the queries of whoever is on screen up to date. */
export function useLiveUpdates(): void {
  const client = useQueryClient();
  const token = useSession(() => currentAccess()?.token);
  const weddingId = useSession(() => currentAccess()?.weddingId);

  useEffect(() => {
    if (!token || !weddingId) return;
    const changes = batched<LiveType>(1000, (types) =>
      refresh(client, (query) => types.some((type) => query.meta?.refreshOn?.includes(type))),
    );
    const closeSocket = keepSocketOpen(
      { token, weddingId },
      {
        onOpen: () => void refresh(client, () => true),
        // A socket can't say why it was refused. One small read does: it ends the session, or shows the offline banner.
        onClose: () => void refresh(client, ({ queryKey }) => sessionKeys.includes(queryKey[0])),
        onMessage(message) {
          changes.add(message.type);
          subscribers.forEach((subscriber) => subscriber(message));
        },
      },
    );
    return () => {
      closeSocket();
      changes.stop();
    };
  }, [client, token, weddingId]);
}
