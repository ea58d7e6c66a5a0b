interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** One query state for `QueryContent`, which has data once all `queries` have. */
export function combineQueries<DataByName extends object>(queries: {
  [Name in keyof DataByName]: QueryState<DataByName[Name]>;
}): QueryState<DataByName> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const missingQueries = entries
    .map(([, query]) => query)
    .filter(query => query.data === undefined);
  const dataByName = Object.fromEntries(
    entries.map(([name, query]) => [name, query.data]),
  );
  return {
    data: missingQueries.length === 0 ? (dataByName as DataByName) : undefined,
    error: missingQueries.find(query => query.error)?.error ?? null,
    refetch: () => Promise.all(entries.map(([, query]) => query.refetch())),
  };
}
