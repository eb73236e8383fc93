import { useEffect } from 'react';
import { useConnection } from '@/data/account';
import { teamKey } from '@/data/refreshing';
import { PAGE_INFO, type Page, usePages } from '@/data/usePages';

export type TeamSummary = { id: string; name: string; ownerId: string };

const TEAMS = `query ($after: String) { page: teams(after: $after) { nodes { id name ownerId } ${PAGE_INFO} } }`;

export function useTeams() {
  const { api } = useConnection().client;

  return usePages({
    queryKey: ['teams'],
    dependsOn: ['inbox'],
    read: async (after) => (await api.request<{ page: Page<TeamSummary> }>(TEAMS, { after })).page,
  });
}

/** Erases what the device holds of a team that the user was removed from while another was open. */
export function useForgetLostTeams(): void {
  const { client, queries } = useConnection();
  const { nodes: teams, paging } = useTeams();

  useEffect(() => {
    if (!paging.isComplete) return;

    const cachedIds = new Set(queries.getQueriesData({ queryKey: ['team'] }).map(([key]) => String(key[1])));
    for (const { id } of teams) cachedIds.delete(id);

    for (const teamId of cachedIds) {
      queries.removeQueries({ queryKey: teamKey({ teamId }), type: 'inactive' });
      // The server refuses its feed, and that erases its rows.
      client.team(teamId);
    }
  }, [teams, paging.isComplete, client, queries]);
}
