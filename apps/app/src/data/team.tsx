import { type Day, dayOf, type EntityName, type Team } from '@teamgoals/domain';
import type { DeviceRow, TeamSync } from '@teamgoals/sync';
import { createContext, type ReactNode, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { onWake } from '@/platform/onWake';
import { useProvided } from './useProvided';

export interface OpenTeam {
  sync: TeamSync;
  team: Team;
  me: DeviceRow<'member'>;
  /** In the team's time zone. */
  today: Day;
}

const TeamContext = createContext<OpenTeam | undefined>(undefined);

export function TeamProvider({
  sync,
  team,
  me,
  children,
}: Omit<OpenTeam, 'today'> & { children: ReactNode }) {
  const today = useToday(team.timezone);
  const value = useMemo(() => ({ sync, team, me, today }), [sync, team, me, today]);

  return <TeamContext value={value}>{children}</TeamContext>;
}

export const useTeam = (): OpenTeam => useProvided(TeamContext);

/** `read` must give the same value until what it reads changes. */
export const useSyncValue = <Value,>(sync: TeamSync, read: () => Value): Value =>
  useSyncExternalStore(sync.state.changed.subscribe, read);

export function useRow<Entity extends EntityName>(entity: Entity, id: string | null | undefined) {
  const { sync } = useTeam();

  return useSyncValue(sync, () => (id ? sync.state.replica.get(entity, id) : undefined));
}

export function useRows<Entity extends EntityName>(entity: Entity) {
  const { sync } = useTeam();

  return useSyncValue(sync, () => sync.state.replica.all(entity));
}

/** Whether edits, to this row or to any, have been waiting for long enough to say so. */
export function useIsWaiting(rowId?: string): boolean {
  const { sync } = useTeam();

  return useSyncValue(sync, () => sync.isDelayed && (!rowId || sync.state.replica.isWaiting(rowId)));
}

const CLOCK_CHECK_MILLISECONDS = 15_000;

// It looks at the clock regularly, since a timer set for midnight would oversleep with the device.
function useToday(timezone: string): Day {
  const [today, setToday] = useState(() => dayOf(new Date().toISOString(), timezone));

  useEffect(() => {
    const check = () => setToday(dayOf(new Date().toISOString(), timezone));
    const timer = setInterval(check, CLOCK_CHECK_MILLISECONDS);
    const stopWaking = onWake(check);
    check();

    return () => {
      clearInterval(timer);
      stopWaking();
    };
  }, [timezone]);

  return today;
}
