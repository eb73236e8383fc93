import {
  type CommandInput,
  type CommandName,
  commands,
  type Instant,
  parseOrRefuse,
  Refusal,
} from '@teamgoals/domain';
import type { Api } from '../api/api';
import { mutationFor, type RowSet, versionsOf } from '../api/documents';
import { hasCode, isFinal } from '../api/failures';
import type { Live } from '../api/live';
import { InTurn } from '../inTurn';
import { Observable } from '../observable';
import { RetriedTask } from '../retriedTask';
import type { DeviceStore, OutboxEntry } from '../storage/deviceStore';
import { Feed } from './feed';
import type { Parked } from './outbox';
import { TeamState } from './teamState';

export interface Surroundings {
  userId: string;
  api: Api;
  live: Live;
  store: DeviceStore;
  newId(): string;
  now(): Instant;
}

// The feed usually brings a command's result at about the time of the reply.
const FEED_GRACE_MILLISECONDS = 200;

// On a good connection a command is confirmed well within this, and never shows as waiting.
const DELAY_MILLISECONDS = 1000;

const refusalsForLackOfRows = new Set(['NOT_FOUND', 'NOT_A_MEMBER']);

/** One team on this device: commands go in, and rows come out. */
export class TeamSync {
  readonly state: TeamState;
  readonly overtaken = new Observable<OutboxEntry>();
  /** Why there are no rows yet, if something went wrong. */
  problem: unknown;
  /** Commands have been waiting for long enough to say so. */
  isDelayed = false;
  private readonly feed: Feed;
  private readonly sending = new RetriedTask(() => this.send());
  private readonly turns = new InTurn();
  private delayTimer: ReturnType<typeof setTimeout> | undefined;
  private graceTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    readonly teamId: string,
    private readonly surroundings: Surroundings,
  ) {
    const { userId, store, api, live } = surroundings;

    this.state = new TeamState(teamId, userId, store);
    this.state.changed.subscribe(() => this.watchForDelay());
    this.feed = new Feed(this.state, api, live, {
      onFailure: (error) => this.failed(error),
      onOvertaken: (entry) => this.overtaken.notify(entry),
    });

    this.turns
      .take(() => this.state.load())
      .then(
        () => this.start(),
        (error) => this.failed(error),
      );
  }

  get status(): 'loading' | 'ready' | 'failed' | 'removed' {
    if (hasCode(this.problem, 'NOT_A_MEMBER')) return 'removed';
    if (this.state.cursor) return 'ready';

    return this.problem ? 'failed' : 'loading';
  }

  /**
   * Resolves once the command is on disk and in view, with its id, which is also the id of a row that
   * it makes. Throws a `Refusal` if the device can already tell that the server would say no.
   */
  dispatch<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<string> {
    const { store, newId, now } = this.surroundings;

    return this.turns.take(async () => {
      const entry = {
        id: newId(),
        teamId: this.teamId,
        name,
        input: parseOrRefuse(commands[name].input, input),
        queuedAt: now(),
      };

      // A row that the device lacks is unknown, not absent: the server decides.
      const outcome = this.state.replica.tryOut(entry);
      if (outcome instanceof Refusal && !refusalsForLackOfRows.has(outcome.code)) throw outcome;

      await store.append(entry).catch(() => {
        throw new Refusal(
          'UNAVAILABLE',
          "This couldn't be saved on the device. Free some storage and try again",
        );
      });
      this.state.outbox.add(entry);
      this.state.replica.replayOne(entry);
      this.state.changed.notify();
      this.sending.request();

      return entry.id;
    });
  }

  retry({ entry }: Parked): Promise<void> {
    return this.amend({ ...entry, refusal: undefined }).then(() => this.sending.request());
  }

  discard({ entry, dependents }: Parked): Promise<void> {
    const ids = [entry, ...dependents].map(({ id }) => id);

    return this.turns.take(async () => {
      await this.surroundings.store.discard(ids);
      this.state.outbox.remove(ids);
      this.state.refresh();
    });
  }

  /** Runs a query that takes `$teamId`. */
  read<Data>(query: string, variables: object = {}): Promise<Data> {
    return this.surroundings.api.request<Data>(query, { teamId: this.teamId, ...variables });
  }

  /** Runs a query and takes the rows of its answer into the replica, where the feed keeps them fresh. */
  async fetchRows<Data>(query: string, variables: object, rowsOf: (data: Data) => RowSet): Promise<Data> {
    const { generation } = this.state;
    const data = await this.read<Data>(query, variables);
    if (generation !== this.state.generation) return this.fetchRows(query, variables, rowsOf);

    this.state.takeIn({ rows: versionsOf(rowsOf(data)) });

    return data;
  }

  /** Another tab has changed the outbox. */
  reloadOutbox(): Promise<void> {
    return this.turns.take(async () => {
      const entries = await this.surroundings.store.readOutbox();

      this.state.outbox.adopt(entries.filter((entry) => entry.teamId === this.teamId));
      this.state.refresh();
      this.sending.request();
    });
  }

  /** The network is back, or the user is. */
  wake(): void {
    this.sending.request();
    this.feed.catchUp();
  }

  /** Resolves once the commands that were being dispatched are on disk. */
  stop(): Promise<void> {
    this.isStopped = true;
    this.sending.stop();
    this.feed.stop();
    this.state.stop();
    clearTimeout(this.delayTimer);
    clearTimeout(this.graceTimer);

    return this.turns.take(async () => {});
  }

  private start(): void {
    if (this.isStopped) return;

    this.feed.start();
    this.sending.request();
  }

  private async send(): Promise<void> {
    const { outbox } = this.state;

    for (let entry = outbox.next; entry && !this.isStopped; entry = outbox.next) {
      const input = { ...entry.input, teamId: entry.teamId, commandId: entry.id };

      try {
        await this.surroundings.api.request(mutationFor(entry.name), { input });
        outbox.acknowledge(entry.id);
      } catch (error) {
        if (!isFinal(error)) throw error;
        await this.amend({ ...entry, refusal: { code: error.code, message: error.message } });
      }
    }

    if (outbox.acknowledgedIds.length > 0 && this.status === 'removed') await this.forgetAcknowledged();
    clearTimeout(this.graceTimer);
    if (this.isStopped || outbox.acknowledgedIds.length === 0) return;

    this.graceTimer = setTimeout(
      () => outbox.acknowledgedIds.length > 0 && this.feed.catchUp(),
      FEED_GRACE_MILLISECONDS,
    );
  }

  /** The server has them, and no feed will ever confirm them here. */
  private async forgetAcknowledged(): Promise<void> {
    const ids = this.state.outbox.acknowledgedIds;

    await this.surroundings.store.discard(ids);
    this.state.outbox.remove(ids);
    this.state.changed.notify();
  }

  private amend(entry: OutboxEntry): Promise<void> {
    return this.turns.take(async () => {
      await this.surroundings.store.amend(entry);
      this.state.outbox.amend(entry);
      this.state.refresh();
    });
  }

  private watchForDelay(): void {
    if (this.isStopped || this.state.outbox.waiting.length === 0) {
      clearTimeout(this.delayTimer);
      this.delayTimer = undefined;
      this.isDelayed = false;
      return;
    }

    this.isDelayed ||= !this.surroundings.api.isReachable;
    this.delayTimer ??= setTimeout(() => {
      this.isDelayed = true;
      this.state.changed.notify();
    }, DELAY_MILLISECONDS);
  }

  private failed(error: unknown): void {
    this.problem = error;
    this.state.changed.notify();
    if (this.status !== 'removed') return;

    this.feed.stop();
    this.sending.request();
    // If this fails, the next start finds the rows, is refused again and tries again.
    this.state.erase().catch(() => {});
  }
}
