import type { CommandName, Instant, RefusalCode, RowVersion } from '@teamgoals/domain';

export interface OutboxEntry {
  id: string;
  teamId: string;
  name: CommandName;
  input: Record<string, unknown>;
  queuedAt: Instant;
  /** Why the server said no. The entry then stays until its author retries or discards it. */
  refusal?: { code: RefusalCode; message: string } | undefined;
}

/** Rows, cursor and the commands that they settle, which are stored together or not at all. */
export interface Commit {
  teamId: string;
  /** The cursor that the rows build on. With none, they replace all of the team's rows. */
  from: string | null;
  to: string;
  rows: RowVersion[];
  settledIds: string[];
}

/** What a device keeps for one user of one server. Several tabs may share it. */
export interface DeviceStore {
  readTeam(teamId: string): Promise<{ cursor: string | null; rows: RowVersion[] }>;
  commit(commit: Commit): Promise<void>;
  /** Of one team, or of all. The outbox stays. */
  eraseRows(teamId?: string): Promise<void>;
  /** In the order they were appended. */
  readOutbox(): Promise<OutboxEntry[]>;
  append(entry: OutboxEntry): Promise<void>;
  /** Keeps the entry's place, and does nothing if it is gone. */
  amend(entry: OutboxEntry): Promise<void>;
  discard(entryIds: string[]): Promise<void>;
  /** Calls back when another tab has changed the outbox. */
  watchOutbox?(callback: () => void): void;
  close(): Promise<void>;
}

/** A tab that is behind the stored rows, or out of step with them, must not write over them. */
export function continuesFrom(storedCursor: string | null, { from, to }: Commit): boolean {
  if (from === null) return true;
  if (storedCursor === null) return false;

  const stored = Number.parseInt(storedCursor, 10);

  return Number.parseInt(from, 10) <= stored && stored <= Number.parseInt(to, 10);
}
