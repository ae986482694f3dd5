/** Handles the first item at once, then whatever has gathered, with a pause after each round. */
export function batched<Item>(pauseMs: number, handle: (items: Item[]) => Promise<unknown>) {
  const waiting = new Set<Item>();
  let busy = false;

  function nextRound() {
    busy = waiting.size > 0;
    if (!busy) return;
    const items = [...waiting];
    waiting.clear();
    const pause = () => setTimeout(nextRound, pauseMs);
    handle(items).then(pause, pause);
  }

  return {
    add(item: Item): void {
      waiting.add(item);
      if (!busy) nextRound();
    },
    stop: (): void => waiting.clear(),
  };
}
