import sqlite from 'node-sqlite3-wasm';

/** Real SQLite behind the methods of expo-sqlite, whose own engine runs only on a phone. */
export function openNodeSqlite(path = ':memory:') {
  const db = new sqlite.Database(path);
  // This build has no shared memory, which a write-ahead log otherwise needs.
  db.exec('pragma locking_mode = exclusive');

  return {
    execAsync: async (source) => db.exec(source),
    runAsync: async (source, params) => db.run(source, params),
    getAllAsync: async (source, params) => db.all(source, params),
    closeAsync: async () => db.close(),
    async withTransactionAsync(task) {
      try {
        db.exec('BEGIN');
        await task();
        db.exec('COMMIT');
      } catch (error) {
        db.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
