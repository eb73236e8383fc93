import { entityNames } from '@teamgoals/domain';
import type { Api } from '../api/api';
import { type Batch, CHANGES, type RowSet, SNAPSHOT, TEAM_FEED, versionsOf } from '../api/documents';
import type { Live } from '../api/live';
import { RetriedTask } from '../retriedTask';
import type { OutboxEntry } from '../storage/deviceStore';
import type { TeamState } from './teamState';

interface FeedListener {
  onFailure(error: unknown): void;
  /** The server applied this command to a row that someone else had changed first. */
  onOvertaken(entry: OutboxEntry): void;
}

type SnapshotPage = { snapshot: { cursor: string; next: string | null; rows: RowSet } };
type ChangesPage = { changes: { reset: boolean; hasMore: boolean; batches: Batch[] } };

/** Keeps a team's confirmed rows up with the server's log. */
export class Feed {
  private readonly pulling: RetriedTask;
  private readonly fillingIn = new RetriedTask(() => this.fillIn());
  private stopFollowing = () => {};
  private isStopped = false;

  constructor(
    private readonly state: TeamState,
    private readonly api: Api,
    private readonly live: Live,
    private readonly listener: FeedListener,
  ) {
    this.pulling = new RetriedTask(() => this.pull(), listener.onFailure);
  }

  start(): void {
    this.catchUp();
    this.stopFollowing = this.live.follow<{ teamFeed: Batch[] }>(
      TEAM_FEED,
      { teamId: this.state.teamId },
      {
        poll: () => this.catchUp(),
        // The empty first event says that the subscription stands: what came before it must be pulled.
        onEvent: ({ teamFeed }) => (teamFeed.length > 0 && this.follow(teamFeed)) || this.catchUp(),
      },
    );
  }

  catchUp(): void {
    this.pulling.request();
  }

  stop(): void {
    this.isStopped = true;
    this.pulling.stop();
    this.fillingIn.stop();
    this.stopFollowing();
  }

  private async pull(): Promise<void> {
    // Whatever the server had acknowledged before we ask is in its answer, or changed nothing.
    const settledIds = this.state.outbox.acknowledgedIds;
    let hasMore = true;

    while (hasMore && !this.isStopped) {
      const { teamId, cursor: after } = this.state;
      const changes = after && (await this.api.request<ChangesPage>(CHANGES, { teamId, after })).changes;

      if (!changes || changes.reset) await this.replaceRows();
      else {
        this.follow(changes.batches);
        hasMore = changes.hasMore;
      }
    }

    this.state.takeIn({ rows: [], settledIds });
  }

  /** Takes the batches that carry on from the cursor. Says whether that reached the last of them. */
  private follow(batches: Batch[]): boolean {
    const { outbox, cursor } = this.state;
    const first = batches.findIndex((batch) => batch.previousCursor === cursor);
    const last = batches.at(-1);
    if (!last || first < 0) return last?.cursor === cursor;

    const fresh = batches.slice(first);
    const overtaken = fresh.flatMap((batch) => (batch.overtaken && outbox.find(batch.commandId)) || []);

    this.state.takeIn({
      cursor: last.cursor,
      settledIds: [...new Set(fresh.flatMap((batch) => outbox.settledBy(batch.commandId)))],
      rows: fresh.flatMap(({ rows, deletions }) => [
        ...versionsOf(rows),
        // A newer server may know more kinds of rows than this app.
        ...deletions
          .filter(({ entity }) => entityNames.includes(entity))
          .map((deletion) => ({ ...deletion, row: null })),
      ]),
    });
    for (const entry of overtaken) this.listener.onOvertaken(entry);

    return true;
  }

  private async replaceRows(): Promise<void> {
    const { teamId } = this.state;
    const first = await this.api.request<SnapshotPage>(SNAPSHOT, { teamId });
    const pages = [first.snapshot];

    for (let after = first.snapshot.next; after; after = pages.at(-1)?.next ?? null) {
      pages.push((await this.api.request<SnapshotPage>(SNAPSHOT, { teamId, after })).snapshot);
    }
    if (this.isStopped) return;

    this.state.takeIn({
      replace: true,
      cursor: first.snapshot.cursor,
      rows: pages.flatMap((page) => versionsOf(page.rows)),
    });
    this.fillingIn.request();
  }

  /** Brings teammates' work in the background, so that a team of ordinary size is wholly on the device. */
  private async fillIn(): Promise<void> {
    const { teamId, generation } = this.state;
    const { snapshot } = await this.api.request<SnapshotPage>(SNAPSHOT, { teamId, teammates: true });

    if (generation === this.state.generation) this.state.takeIn({ rows: versionsOf(snapshot.rows) });
  }
}
