import { useQueryClient } from '@tanstack/react-query';
import type { EventChange, NewEvent, WeddingEvent } from '@wedding/contract/schemas/events';
import { create, send } from './client';
import { eventsQuery } from './wedding';

/** Each write resolves once the list of events shows it. */
export function useEventWrites() {
  const client = useQueryClient();
  async function thenReread<Reply>(write: Promise<Reply>): Promise<Reply> {
    const reply = await write;
    await client.invalidateQueries(eventsQuery);
    return reply;
  }
  return {
    addEvent: (event: NewEvent) => thenReread(create<WeddingEvent>('/events', event)),
    changeEvent: (id: string, change: EventChange) => thenReread(send<WeddingEvent>('PATCH', `/events/${id}`, change)),
    deleteEvent: (id: string, { withAnswers }: { withAnswers: boolean }) =>
      thenReread(send('DELETE', `/events/${id}`, undefined, { params: { confirm: withAnswers } })),
  };
}
