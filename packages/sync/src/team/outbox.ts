import type { OutboxEntry } from '../storage/deviceStore';

/** A command that the server refused, with the later ones that cannot go without it. */
export interface Parked {
  entry: OutboxEntry;
  dependents: OutboxEntry[];
}

/** One team's queue, in memory. */
export class Outbox {
  /** In order. Those that the server has acknowledged stay until their result has arrived too. */
  waiting: OutboxEntry[] = [];
  parked: Parked[] = [];
  private entries: OutboxEntry[] = [];
  private readonly acknowledged = new Set<string>();
  /** The disk learns of these a moment later, and reading it meanwhile must not bring them back. */
  private readonly removed = new Set<string>();

  get next(): OutboxEntry | undefined {
    return this.waiting.find((entry) => !this.acknowledged.has(entry.id));
  }

  get acknowledgedIds(): string[] {
    return [...this.acknowledged];
  }

  find(id: string): OutboxEntry | undefined {
    return this.entries.find((entry) => entry.id === id);
  }

  add(entry: OutboxEntry): void {
    this.arrange([...this.entries, entry]);
  }

  amend(amended: OutboxEntry): void {
    this.arrange(this.entries.map((entry) => (entry.id === amended.id ? amended : entry)));
  }

  acknowledge(id: string): void {
    if (this.find(id)) this.acknowledged.add(id);
  }

  /** The entry itself and the acknowledged ones before it: the feed is in order, so theirs came earlier. */
  settledBy(commandId: string): string[] {
    const position = this.entries.findIndex((entry) => entry.id === commandId);
    if (position < 0) return [];

    const earlier = this.entries.slice(0, position).filter((entry) => this.acknowledged.has(entry.id));

    return [...earlier.map((entry) => entry.id), commandId];
  }

  remove(ids: string[]): void {
    for (const id of ids) {
      this.removed.add(id);
      this.acknowledged.delete(id);
    }
    if (ids.length > 0) this.arrange(this.entries);
  }

  /** Takes what is on disk. What another tab has settled stays in view until its result arrives here too. */
  adopt(stored: OutboxEntry[]): void {
    const storedIds = new Set(stored.map((entry) => entry.id));
    const settledElsewhere = this.waiting.filter((entry) => !storedIds.has(entry.id));

    for (const { id } of settledElsewhere) this.acknowledged.add(id);
    this.arrange([...settledElsewhere, ...stored]);
  }

  private arrange(entries: OutboxEntry[]): void {
    const parkedByRowId = new Map<unknown, Parked>();
    this.entries = entries.filter((entry) => !this.removed.has(entry.id));
    this.waiting = [];
    const parked: Parked[] = [];

    for (const entry of this.entries) {
      const blocker = Object.values(entry.input)
        .map((value) => parkedByRowId.get(value))
        .find(Boolean);
      const group = blocker ?? (entry.refusal && { entry, dependents: [] });

      if (!group) this.waiting.push(entry);
      else if (blocker) blocker.dependents.push(entry);
      else parked.push(group);

      // The id of the row that the command would have made, if it makes one.
      if (group) parkedByRowId.set(entry.input.id ?? entry.id, group);
    }

    if (parked.length > 0 || this.parked.length > 0) this.parked = parked;
  }
}
