import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { type AccountState, AccountStore } from './accountStore';
import type { Connection } from './connection';
import { useProvided } from './useProvided';

const AccountContext = createContext<AccountStore | undefined>(undefined);
const ConnectionContext = createContext<Connection | undefined>(undefined);

export function AccountProvider({ children }: { children: ReactNode }) {
  const [store] = useState(() => new AccountStore());
  useEffect(() => store.start(), [store]);

  return <AccountContext value={store}>{children}</AccountContext>;
}

export const useAccountStore = (): AccountStore => useProvided(AccountContext);

export function useAccountState(): AccountState {
  const store = useAccountStore();

  return useSyncExternalStore(store.changed.subscribe, () => store.state);
}

export function ConnectionProvider({
  connection,
  children,
}: {
  connection: Connection;
  children: ReactNode;
}) {
  return (
    <ConnectionContext value={connection}>
      <QueryClientProvider client={connection.queries}>{children}</QueryClientProvider>
    </ConnectionContext>
  );
}

export const useConnection = (): Connection => useProvided(ConnectionContext);

export function useIsOnline(): boolean {
  const { api } = useConnection().client;

  return useSyncExternalStore(api.reachability.subscribe, () => api.isReachable);
}
