import { act, renderHook, waitFor } from '@testing-library/react-native';
import { setGuestFilter, useGuestFilter } from '../src/store/guestFilter';
import { beginHostSession, openWedding } from '../src/store/session';

test('each wedding keeps a filter of its own', async () => {
  beginHostSession({ token: 'token', userId: 'planner', phone: '+919876543210', weddingId: 'first' });
  const { result } = renderHook(useGuestFilter);
  act(() => setGuestFilter({ side: 'groom', search: 'Rao' }));

  act(() => openWedding('second'));
  expect(result.current).toEqual({});

  act(() => openWedding('first'));
  await waitFor(() => expect(result.current).toEqual({ side: 'groom', search: 'Rao' }));
});
