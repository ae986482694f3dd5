import { useMutation } from '@tanstack/react-query';
import type { CheckIn, NewCheckIn } from '@wedding/contract/schemas/check-ins';
import { buzz } from '../services/haptics';
import { create } from './client';

export const useCheckIn = (eventId: string) =>
  useMutation({
    mutationFn: (guest: Omit<NewCheckIn, 'eventId'>) => create<CheckIn>('/check-ins', { eventId, ...guest }),
    onSettled: (checkIn) => buzz(checkIn !== undefined),
  });
