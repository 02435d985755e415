import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from './kysely.cjs';

const WRITE_QUERY_KINDS = ['InsertQueryNode', 'UpdateQueryNode', 'DeleteQueryNode'];

// SQLite can roll back schema changes. Declaring it makes the Migrator use one transaction.
class TransactionalDdlAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

function createConnection(sqliteDatabase) {
  return {
    async executeQuery({ sql, parameters, query }) {
      if (WRITE_QUERY_KINDS.includes(query.kind) && !query.returning) {
        const { changes } = await sqliteDatabase.runAsync(sql, parameters);
        return { rows: [], numAffectedRows: BigInt(changes) };
      }
      return { rows: await sqliteDatabase.getAllAsync(sql, parameters) };
    },
  };
}

/** One connection behind a mutex, so that no query runs inside another caller's transaction. */
function createDriver(sqliteDatabase) {
  const connection = createConnection(sqliteDatabase);
  const executeSql = (sql) => connection.executeQuery(CompiledQuery.raw(sql));
  const waitQueue = [];
  let isLocked = false;

  async function acquireConnection() {
    if (isLocked) {
      await new Promise((resolve) => waitQueue.push(resolve));
    }
    isLocked = true;
    return connection;
  }

  async function releaseConnection() {
    const resumeNextCaller = waitQueue.shift();
    isLocked = resumeNextCaller !== undefined;
    resumeNextCaller?.();
  }

  return {
    acquireConnection,
    releaseConnection,
    init: async () => {},
    beginTransaction: () => executeSql('begin immediate'),
    commitTransaction: () => executeSql('commit'),
    rollbackTransaction: () => executeSql('rollback'),
    async destroy() {
      await acquireConnection();
      await sqliteDatabase.closeAsync().finally(releaseConnection);
    },
  };
}

/** A Kysely dialect over the asynchronous API of an expo-sqlite database. */
export function createDialect(sqliteDatabase) {
  return {
    createAdapter: () => new TransactionalDdlAdapter(),
    createDriver: () => createDriver(sqliteDatabase),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
