import type { TokenVault } from '@teamgoals/sync';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'refreshToken';

export const tokenVault: TokenVault = {
  read: () => getItemAsync(KEY),
  write: (token) => (token === null ? deleteItemAsync(KEY) : setItemAsync(KEY, token)),
};
