import type { EntityName, RowVersion } from '@teamgoals/domain';
import { Observable } from '../observable';
import type { DeviceStore } from '../storage/deviceStore';
import { CommitQueue } from './commitQueue';
import { Outbox } from './outbox';
import { Replica } from './replica';

export interface Intake {
  rows: RowVersion[];
  /** Where in the team's log the rows bring the device. Pages of a list leave it where it is. */
  cursor?: string;
  /** The rows take the place of all that the device has. */
  replace?: boolean;
  /** The commands whose results the rows include. */
  settledIds?: string[];
}

/** All that the device knows of one team. */
export class TeamState {
  readonly replica: Replica;
  readonly outbox = new Outbox();
  /** Anything that a screen shows may have changed. */
  readonly changed = new Observable();
  /** The server's log has moved on for these entities, so totals computed from them are stale. */
  readonly advanced = new Observable<EntityName[]>();
  cursor: string | null = null;
  /** Goes up when the rows are replaced, which outdates any page that was asked for before. */
  generation = 0;
  private readonly commits: CommitQueue;

  constructor(
    readonly teamId: string,
    userId: string,
    private readonly store: DeviceStore,
  ) {
    this.replica = new Replica(userId);
    this.commits = new CommitQueue(store);
  }

  async load(): Promise<void> {
    // The outbox first: a command that another tab settles in between is then in both, not in neither.
    const entries = await this.store.readOutbox();
    const { cursor, rows } = await this.store.readTeam(this.teamId);

    this.cursor = cursor;
    this.replica.confirm(rows);
    this.outbox.adopt(entries.filter((entry) => entry.teamId === this.teamId));
    this.refresh();
  }

  /** The one way in for snapshots, the feed and pages. */
  takeIn({ rows, cursor, replace = false, settledIds = [] }: Intake): void {
    const from = replace ? null : this.cursor;
    const to = cursor ?? this.cursor;
    if (to === null || (from === null && !replace)) return;

    if (replace) {
      this.replica.clear();
      this.generation += 1;
    }
    const newer = this.replica.confirm(rows);
    if (newer.length === 0 && settledIds.length === 0 && to === from) return;

    this.cursor = to;
    this.outbox.remove(settledIds);
    this.commits.add({ teamId: this.teamId, from, to, rows: newer, settledIds });
    this.refresh();

    if (to !== from) this.advanced.notify([...new Set(rows.map((row) => row.entity))]);
  }

  /** Forgets the team's rows. Its unsent commands stay for their author. */
  async erase(): Promise<void> {
    this.commits.stop();
    this.cursor = null;
    this.replica.clear();
    this.changed.notify();

    await this.store.eraseRows(this.teamId);
  }

  refresh(): void {
    this.replica.replay(this.outbox.waiting);
    this.changed.notify();
  }

  stop(): void {
    this.commits.stop();
  }
}
