import AsyncStorage from '@react-native-async-storage/async-storage';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Guest } from '@wedding/contract/schemas/guests';
import { useIdentity } from '../store/session';
import { newRound, type Purpose, type Round } from '../utils/sendQueue';

const keepRoundMs = 12 * 60 * 60_000;

/** The queue's round. It outlives a reload or a closed app, and ends when the host goes back or leaves it overnight. */
export function useSendRound(purpose: Purpose, guests: readonly Guest[]) {
  const key = `${useIdentity()}send-round:${purpose}`;
  const navigation = useNavigation();
  const [round, setRound] = useState<Round>();
  const begin = useEffectEvent((saved?: Round) => setRound(saved ?? newRound(guests)));

  useEffect(() => {
    void AsyncStorage.getItem(key)
      .then((text) => JSON.parse(text ?? 'null') as { round: Round; savedAt: number } | null)
      .catch(() => null)
      .then((saved) => begin(saved && saved.savedAt > Date.now() - keepRoundMs ? saved.round : undefined));
    return navigation.addListener('beforeRemove', () => void AsyncStorage.removeItem(key));
  }, [key, navigation]);

  useEffect(() => {
    // On a full disk the round still holds until the app closes.
    if (round) AsyncStorage.setItem(key, JSON.stringify({ round, savedAt: Date.now() })).catch(() => undefined);
  }, [key, round]);

  const change = (next: (before: Round) => Partial<Round>) =>
    setRound((before) => before && { ...before, ...next(before) });
  const without = (ids: string[], guestId: string) => ids.filter((id) => id !== guestId);
  return {
    round,
    noteSent: (guestId: string) => change(({ sent }) => ({ sent: [...without(sent, guestId), guestId] })),
    skip: (guestId: string) => change(({ skipped }) => ({ skipped: [...skipped, guestId] })),
    bringBack: (front: string) =>
      change(({ sent, skipped }) => ({ front, sent: without(sent, front), skipped: without(skipped, front) })),
    revisitSkipped: () => change(() => ({ skipped: [] })),
  };
}
