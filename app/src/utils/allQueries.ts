interface Readable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Several queries as one, for `<Loaded>`: it has data once they all have. */
export function allQueries<Data extends object>(queries: {
  [Name in keyof Data]: Readable<Data[Name]>;
}): Readable<Data> {
  const named = Object.entries<Readable<unknown>>(queries);
  const missing = named.map(([, query]) => query).filter(({ data }) => data === undefined);
  return {
    data: missing.length > 0 ? undefined : (Object.fromEntries(named.map(([name, { data }]) => [name, data])) as Data),
    error: missing.find(({ error }) => error)?.error,
    refetch: () => Promise.all(named.map(([, query]) => query.refetch())),
  };
}
