import Sqlite from 'better-sqlite3';
import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database, Db, Tables } from './database';
import { groupCommit } from './group-commit';
import { groupReads } from './group-reads';
import type { Direct } from './prepared';

type Run = (sql: string, parameters: readonly unknown[]) => QueryResult<never> | Promise<QueryResult<never>>;

type Statements = LRUCache<string, Sqlite.Statement>;

function connectionTo(file: Sqlite.Database) {
  const statements: Statements = new LRUCache({ max: 500, memoMethod: (text) => file.prepare(text) });
  return {
    statements,
    inTransaction: file.transaction((reads: (statements: Statements) => void) => reads(statements)),
  };
}

const execute = (statement: Sqlite.Statement, parameters: readonly unknown[]): QueryResult<never> =>
  statement.reader
    ? { rows: statement.all(parameters) as never[] }
    : { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };

/** Kysely's own driver prepares each statement anew and queues on a mutex. This one does neither. */
function queriesThrough(run: Run): Db & Direct {
  const unsupported = () => {
    throw new Error('Transactions belong to database.write(), and streams are not supported.');
  };
  const connection: DatabaseConnection = {
    executeQuery: ({ sql, parameters }) => Promise.resolve(run(sql, parameters)),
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
  return Object.assign(kysely, { engine: 'sqlite' as const, runDirectly: run });
}

export function openSqlite(path: string): Database {
  const writer = new Sqlite(path);
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  writer.pragma('foreign_keys = ON');
  // Four times the default, so that a page which changes often is copied back to the file less often.
  writer.pragma('wal_autocheckpoint = 4000');
  // In kB, taken only as needed. A dashboard of 5,000 guests reads more than the default 16 MB holds.
  writer.pragma('cache_size = -64000');
  // Deleted names and phones must not linger in free pages.
  writer.pragma('secure_delete = ON');
  writer.pragma('temp_store = MEMORY');
  const reader = new Sqlite(path, { readonly: true });
  const [onWriter, onReader] = [connectionTo(writer), connectionTo(reader)];
  const { write, drained } = groupCommit(
    writer,
    queriesThrough((sql, parameters) => execute(onWriter.statements.memo(sql), parameters)),
  );

  // A read must not see a write that is still open. Between writes it borrows the writer's connection,
  // because each commit empties the page cache of every other.
  const read = groupReads<Statements>((reads) => (writer.inTransaction ? onReader : onWriter).inTransaction(reads));

  return {
    read: queriesThrough((sql, parameters) =>
      read((statements) => {
        const statement = statements.memo(sql);
        if (!statement.readonly) throw new Error('Writes belong to database.write().');
        return execute(statement, parameters);
      }),
    ),
    write,
    async close() {
      await drained();
      reader.close();
      writer.close();
    },
  };
}
