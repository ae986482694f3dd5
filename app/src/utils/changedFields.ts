/** Only what differs, so that a save leaves alone whatever a co-host changed in the meantime. */
export function changedFields<Fields extends object>(before: Fields, after: Fields): Partial<Fields> {
  const differing = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Fields]),
  );
  return Object.fromEntries(differing) as Partial<Fields>;
}
