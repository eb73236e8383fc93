import { InTurn } from '../inTurn';
import { continuesFrom, type DeviceStore } from './deviceStore';

/** The part of expo-sqlite's database that the store uses. */
export interface SqliteDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: string[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: string[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export async function openSqliteStore(db: SqliteDatabase): Promise<DeviceStore> {
  await db.execAsync(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    create table if not exists rows (
      team_id text not null, entity text not null, id text not null, json text not null,
      primary key (team_id, entity, id)
    );
    create table if not exists cursors (team_id text primary key, cursor text not null);
    create table if not exists outbox (position integer primary key autoincrement, id text not null unique, json text not null);
  `);

  // There is one connection, so a statement from elsewhere would join whatever transaction is open.
  const turns = new InTurn();
  const run = (source: string, ...params: string[]) => db.runAsync(source, params);
  const write = (task: () => Promise<unknown>) =>
    turns.take(() => db.withTransactionAsync(async () => void (await task())));

  const readJson = async (source: string, ...params: string[]) =>
    (await db.getAllAsync<{ json: string }>(source, params)).map(({ json }) => JSON.parse(json));

  async function cursorOf(teamId: string): Promise<string | null> {
    const [found] = await db.getAllAsync<{ cursor: string }>('select cursor from cursors where team_id = ?', [
      teamId,
    ]);

    return found?.cursor ?? null;
  }

  const removeEntries = (ids: string[]) =>
    run('delete from outbox where id in (select value from json_each(?))', JSON.stringify(ids));

  return {
    readTeam: (teamId) =>
      turns.take(async () => ({
        cursor: await cursorOf(teamId),
        rows: await readJson('select json from rows where team_id = ?', teamId),
      })),

    commit: (commit) =>
      write(async () => {
        const { teamId } = commit;
        await removeEntries(commit.settledIds);
        if (!continuesFrom(await cursorOf(teamId), commit)) return;

        if (commit.from === null) await run('delete from rows where team_id = ?', teamId);
        await run(
          `insert or replace into rows select ?, value ->> 'entity', value ->> 'id', value from json_each(?)`,
          teamId,
          JSON.stringify(commit.rows),
        );
        await run('insert or replace into cursors values (?, ?)', teamId, commit.to);
      }),

    eraseRows: (teamId) =>
      write(async () => {
        for (const table of ['rows', 'cursors']) {
          await (teamId
            ? run(`delete from ${table} where team_id = ?`, teamId)
            : run(`delete from ${table}`));
        }
      }),

    readOutbox: () => turns.take(() => readJson('select json from outbox order by position')),
    append: (entry) =>
      write(() => run('insert into outbox (id, json) values (?, ?)', entry.id, JSON.stringify(entry))),
    amend: (entry) =>
      write(() => run('update outbox set json = ? where id = ?', JSON.stringify(entry), entry.id)),
    discard: (entryIds) => write(() => removeEntries(entryIds)),
    close: () => turns.take(() => db.closeAsync()),
  };
}
