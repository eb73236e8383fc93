import type { Query, QueryClient } from '@tanstack/react-query';
import type { EntityName } from '@teamgoals/domain';
import type { TeamSync } from '@teamgoals/sync';

declare module '@tanstack/react-query' {
  interface Register {
    /** What the server computed the answer from. */
    queryMeta: { dependsOn?: Source[] };
  }
}

/** A kind of row, the team's date, or the user's own alerts and list of teams. */
export type Source = EntityName | 'day' | 'inbox';

const PAUSE_MILLISECONDS = 400;

/** Gives a function that refetches what depends on some sources: one round at a time, however fast they change. */
export function createRefresher(queries: QueryClient, queryKey: unknown[]): (sources: Source[]) => void {
  const stale = new Set<Source>();
  let isRunning = false;

  async function run() {
    isRunning = true;

    while (stale.size > 0) {
      const sources = new Set(stale);
      const filter = {
        queryKey,
        predicate: (query: Query) => !!query.meta?.dependsOn?.some((source) => sources.has(source)),
      };
      stale.clear();

      // An answer that is on its way may be from before the change.
      await queries.cancelQueries(filter);
      await queries.invalidateQueries(filter);
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MILLISECONDS));
    }

    isRunning = false;
  }

  return (sources) => {
    for (const source of sources) stale.add(source);
    if (!isRunning) void run();
  };
}

export const teamKey = ({ teamId }: Pick<TeamSync, 'teamId'>, ...rest: unknown[]) => [
  'team',
  teamId,
  ...rest,
];
