import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { CircleMember, GuestCircle, HostCircle, NewCircle } from '@wedding/contract/schemas/circles';
import { create, readAll, send } from './client';

const circlesKey = ['circles'] as const;

/** A guest gets GuestCircles, a host HostCircles. */
export const useCircles = <Circle extends GuestCircle | HostCircle>() =>
  useQuery({
    queryKey: circlesKey,
    queryFn: ({ signal }) => readAll<Circle>('/circles', { signal }),
    meta: { refreshOn: ['circle.status', 'guests.changed'] },
  });

export const useCircleMembers = (circleId: string) =>
  useQuery({
    queryKey: [...circlesKey, circleId],
    queryFn: ({ signal }) => readAll<CircleMember>(`/circles/${circleId}/members`, { signal }),
    meta: { refreshOn: ['circle.status', 'guests.changed'] },
  });

function useCircleWrite<Input, Reply>(mutationFn: (input: Input) => Promise<Reply>) {
  const client = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => client.invalidateQueries({ queryKey: circlesKey }) });
}

export const useJoinCircle = () =>
  useCircleWrite((code: string) => send<GuestCircle>('POST', '/circles/join', { code }));
export const useRequestAccess = (id: string) =>
  useCircleWrite<void, void>(() => send('POST', `/circles/${id}/request`));

export const useCreateCircle = () => useCircleWrite((circle: NewCircle) => create<HostCircle>('/circles', circle));
export const useNewCircleCode = (id: string) =>
  useCircleWrite<void, void>(() => send('POST', `/circles/${id}/regenerate`));
export const useDeleteCircle = (id: string) => useCircleWrite<void, void>(() => send('DELETE', `/circles/${id}`));

export const useMemberDecision = ({ circleId, guestId }: CircleMember) =>
  useCircleWrite((status: 'member' | 'denied' | 'removed') => {
    const url = `/circles/${circleId}/members/${guestId}`;
    return status === 'removed' ? send('DELETE', url) : send('PATCH', url, { status });
  });
