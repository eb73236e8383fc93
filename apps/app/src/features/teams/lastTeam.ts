import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Account } from '@/data/connection';

// A convenience: without it, the app opens on the team picker.

const keyFor = ({ userId }: Account) => `lastTeam-${userId}`;

export const rememberTeam = (account: Account, teamId: string | null): void =>
  void AsyncStorage.setItem(keyFor(account), teamId ?? '').catch(() => {});

export const lastTeam = (account: Account): Promise<string | null> =>
  AsyncStorage.getItem(keyFor(account)).catch(() => null);
