import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import type { Wish } from '@wedding/contract/schemas/wishes';
import { randomId } from '../services/randomId';
import { filePart } from '../services/uploadFiles';
import { pagesOf } from './paged';
import { sendForm } from './sendForm';

const wishesKey = ['wishes'] as const;

export interface WishDraft {
  text: string;
  /** The address of a compressed photo on this device, or empty. */
  photo: string;
}

export const useWishes = () =>
  useInfiniteQuery({
    queryKey: wishesKey,
    ...pagesOf<Wish>('/wishes'),
    meta: { refreshOn: ['wish.new', 'guests.changed'] },
  });

/** Sending the same draft again after a lost reply makes no second wish. */
export function useSendWish(): (draft: WishDraft) => Promise<void> {
  const client = useQueryClient();
  const unanswered = useRef<WishDraft & { key: string }>(null);

  return async ({ text, photo }) => {
    const earlier = unanswered.current;
    const key = earlier?.text === text && earlier.photo === photo ? earlier.key : randomId();
    unanswered.current = { text, photo, key };
    const form = new FormData();
    form.append('text', text);
    if (photo) form.append('photo', await filePart(photo));
    await sendForm('/wishes', form, { headers: { 'Idempotency-Key': key } });
    unanswered.current = null;
    await client.invalidateQueries({ queryKey: wishesKey });
  };
}
