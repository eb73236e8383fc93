import { type InfiniteData, useQuery } from '@tanstack/react-query';
import type { Alert } from '@teamgoals/domain';
import { useConnection } from '@/data/account';
import { PAGE_INFO, type Page, usePages } from '@/data/usePages';

export type InboxAlert = Omit<Alert, 'userId'> & { actorName: string | null };

const ALERTS = `query ($after: String) {
  page: alerts(after: $after) { nodes { id teamId kind refType refId actorId actorName subject read createdAt } ${PAGE_INFO} }
}`;

export function useAlerts() {
  const { api } = useConnection().client;

  return usePages({
    queryKey: ['alerts'],
    dependsOn: ['inbox'],
    read: async (after) => (await api.request<{ page: Page<InboxAlert> }>(ALERTS, { after })).page,
  });
}

export function useUnreadCount(): number {
  const { api } = useConnection().client;

  const { data = 0 } = useQuery({
    queryKey: ['unreadCount'],
    meta: { dependsOn: ['inbox'] },
    staleTime: Number.POSITIVE_INFINITY,
    queryFn: async () =>
      (await api.request<{ me: { unreadAlertCount: number } }>('{ me { unreadAlertCount } }')).me
        .unreadAlertCount,
  });

  return data;
}

/** The command goes through the outbox. Until the server has it, the cached list and count say so already. */
export function useMarkRead(): (alert: InboxAlert) => Promise<void> {
  const { client, queries } = useConnection();

  return async ({ id, teamId, read }) => {
    if (read) return;

    await client.team(teamId).dispatch('readAlerts', { alertIds: [id] });
    queries.setQueryData<number>(['unreadCount'], (count = 1) => Math.max(0, count - 1));
    queries.setQueryData<InfiniteData<Page<InboxAlert>>>(
      ['alerts'],
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            nodes: page.nodes.map((alert) => (alert.id === id ? { ...alert, read: true } : alert)),
          })),
        },
    );
  };
}
