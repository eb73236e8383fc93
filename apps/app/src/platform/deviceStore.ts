import type { DeviceStore } from '@teamgoals/sync';
import { openSqliteStore } from '@teamgoals/sync/sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

export const openDeviceStore = async (name: string): Promise<DeviceStore> =>
  openSqliteStore(await openDatabaseAsync(`${name}.db`));
