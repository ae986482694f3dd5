import { setImmediate } from 'node:timers/promises';

const itemsPerTurn = 250;

/** Lets other requests run between slices of a long list. */
export async function visitPaced<Item>(items: Iterable<Item>, visit: (item: Item) => void): Promise<void> {
  let visited = 0;
  for (const item of items) {
    visit(item);
    if (++visited % itemsPerTurn === 0) await setImmediate();
  }
}
