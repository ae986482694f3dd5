import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './database';

class Placeholder {
  constructor(readonly name: string | symbol) {}
}

/** A database that runs compiled queries itself, without the half-dozen promises of Kysely's executor. */
export interface Direct {
  runDirectly<Row>(sql: string, parameters: readonly unknown[]): { rows: Row[] } | Promise<{ rows: Row[] }>;
}

/**
 * A query for a hot path, built and compiled once. `build` gets placeholders in place of values,
 * so it may only pass them on as parameters, never look at them.
 */
export function prepared<Values extends object, Row>(build: (db: Db, values: Values) => Compilable<Row>) {
  const placeholders = new Proxy({} as Values, { get: (_target, name) => new Placeholder(name) });
  const compiled: Partial<Record<Db['engine'], CompiledQuery<Row>>> = {};

  return async (db: Db & Partial<Direct>, values: Values): Promise<Row[]> => {
    const query = (compiled[db.engine] ??= build(db, placeholders).compile());
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    return (await (db.runDirectly?.<Row>(query.sql, parameters) ?? db.executeQuery<Row>({ ...query, parameters })))
      .rows;
  };
}
