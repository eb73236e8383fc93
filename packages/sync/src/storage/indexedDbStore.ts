import type { RowVersion } from '@teamgoals/domain';
import { type DBSchema, openDB } from 'idb';
import { continuesFrom, type DeviceStore, type OutboxEntry } from './deviceStore';

interface Schema extends DBSchema {
  rows: { key: string[]; value: RowVersion };
  cursors: { key: string; value: string };
  outbox: { key: number; value: OutboxEntry; indexes: { id: string } };
}

// An array sorts after every string.
const rowsOf = (teamId: string) => IDBKeyRange.bound([teamId], [teamId, []]);

export async function openIndexedDbStore(name: string): Promise<DeviceStore> {
  const db = await openDB<Schema>(name, 1, {
    upgrade(empty) {
      empty.createObjectStore('rows');
      empty.createObjectStore('cursors');
      empty.createObjectStore('outbox', { autoIncrement: true }).createIndex('id', 'id', { unique: true });
    },
    // A newer version of the app, in another tab, is waiting to upgrade.
    blocking: () => db.close(),
  });
  const otherTabs = new BroadcastChannel(name);

  async function changeOutbox(entryIds: string[], entry?: OutboxEntry): Promise<void> {
    const { store, done } = db.transaction('outbox', 'readwrite');
    const changes = entryIds.map(async (id) => {
      const key = await store.index('id').getKey(id);
      if (key !== undefined) await (entry ? store.put(entry, key) : store.delete(key));
    });

    await Promise.all([...changes, done]);
    otherTabs.postMessage(null);
  }

  return {
    async readTeam(teamId) {
      const transaction = db.transaction(['rows', 'cursors']);
      const [rows, cursor = null] = await Promise.all([
        transaction.objectStore('rows').getAll(rowsOf(teamId)),
        transaction.objectStore('cursors').get(teamId),
      ]);

      return { rows, cursor };
    },

    async commit(commit) {
      const { teamId } = commit;
      const transaction = db.transaction(['rows', 'cursors', 'outbox'], 'readwrite');
      const rows = transaction.objectStore('rows');
      const cursors = transaction.objectStore('cursors');
      const outbox = transaction.objectStore('outbox');

      async function writeRows() {
        if (!continuesFrom((await cursors.get(teamId)) ?? null, commit)) return;

        await Promise.all([
          commit.from === null && rows.delete(rowsOf(teamId)),
          ...commit.rows.map((row) => rows.put(row, [teamId, row.entity, row.id])),
          cursors.put(commit.to, teamId),
        ]);
      }

      async function settle(id: string) {
        const key = await outbox.index('id').getKey(id);
        if (key !== undefined) await outbox.delete(key);
      }

      await Promise.all([writeRows(), ...commit.settledIds.map(settle), transaction.done]);
      if (commit.settledIds.length > 0) otherTabs.postMessage(null);
    },

    async eraseRows(teamId) {
      const transaction = db.transaction(['rows', 'cursors'], 'readwrite');
      const rows = transaction.objectStore('rows');
      const cursors = transaction.objectStore('cursors');
      const erasures = teamId
        ? [rows.delete(rowsOf(teamId)), cursors.delete(teamId)]
        : [rows.clear(), cursors.clear()];

      await Promise.all([...erasures, transaction.done]);
    },

    readOutbox: () => db.getAll('outbox'),

    async append(entry) {
      // Browsers otherwise report success before the disk has it.
      const { store, done } = db.transaction('outbox', 'readwrite', { durability: 'strict' });

      await Promise.all([store.add(entry), done]);
      otherTabs.postMessage(null);
    },

    amend: (entry) => changeOutbox([entry.id], entry),

    discard: (entryIds) => changeOutbox(entryIds),

    watchOutbox(callback) {
      otherTabs.onmessage = callback;
    },

    async close() {
      otherTabs.close();
      db.close();
    },
  };
}
