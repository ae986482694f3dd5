import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Guest } from '@wedding/contract/schemas/guests';
import { onBackButton } from '../services/backButton';

/** `ids` is null outside selecting. A selection outlives a change of filter, so it can be gathered search by search. */
export function useGuestSelection() {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const selecting = ids !== null;

  const mark = useCallback((guests: readonly Guest[], selected: boolean) => {
    setIds((before) => {
      const after = new Set(before);
      for (const { id } of guests) after[selected ? 'add' : 'delete'](id);
      return after;
    });
  }, []);
  const stop = useCallback(() => setIds(null), []);
  useFocusEffect(useCallback(() => (selecting ? onBackButton(stop) : undefined), [selecting, stop]));

  return { ids, mark, start: () => setIds(new Set()), stop };
}
