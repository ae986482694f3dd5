import Sqlite from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler, type DatabaseConnection } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database, Db, Tables } from './database';
import { groupCommit } from './group-commit';

/** Kysely's own driver prepares each statement anew and queues on a mutex. This one does neither. */
function queriesOn(file: Sqlite.Database): Db {
  const statements = new LRUCache<string, Sqlite.Statement>({ max: 500, memoMethod: (text) => file.prepare(text) });
  const unsupported = () => {
    throw new Error('Transactions belong to database.write(), and streams are not supported.');
  };
  const connection: DatabaseConnection = {
    executeQuery<Row>({ sql, parameters }: { sql: string; parameters: readonly unknown[] }) {
      const statement = statements.memo(sql);
      return Promise.resolve(
        statement.reader
          ? { rows: statement.all(parameters) as Row[] }
          : { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) },
      );
    },
    streamQuery: unsupported,
  };
  const nothing = () => Promise.resolve();
  const kysely = new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createDriver: () => ({
        init: nothing,
        acquireConnection: () => Promise.resolve(connection),
        releaseConnection: nothing,
        destroy: nothing,
        beginTransaction: unsupported,
        commitTransaction: unsupported,
        rollbackTransaction: unsupported,
      }),
    },
  });
  return Object.assign(kysely, { engine: 'sqlite' as const });
}

/** Reads have a connection of their own, so they never see a write that is still open. */
export function openSqlite(path: string): Database {
  const writer = new Sqlite(path);
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  writer.pragma('foreign_keys = ON');
  // Deleted names and phones must not linger in free pages.
  writer.pragma('secure_delete = ON');
  writer.pragma('temp_store = MEMORY');
  const reader = new Sqlite(path, { readonly: true });
  const { write, drained } = groupCommit(writer, queriesOn(writer));

  return {
    read: queriesOn(reader),
    write,
    async close() {
      await drained();
      reader.close();
      writer.close();
    },
  };
}
