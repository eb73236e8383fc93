import { Draft, type Instant, RowLayer } from '@teamgoals/domain';
import type { Applied } from './saveApplied';
import type { Receipt, WorkingSet } from './workingSet';

/** One run through a transaction's commands. It counts only if nothing that they read was missing. */
export class Pass {
  readonly applied: Applied[] = [];
  readonly rows: RowLayer;
  private readonly receipts = new Map<string, Receipt>();

  constructor(
    private readonly workingSet: WorkingSet,
    readonly teamId: string,
    readonly now: Instant,
  ) {
    this.rows = new RowLayer(workingSet);
  }

  get isComplete(): boolean {
    return this.workingSet.isComplete;
  }

  newDraft(commandId: string, rows = this.rows): Draft {
    return new Draft(rows, { teamId: this.teamId, now: this.now, commandId });
  }

  receiptFor(commandId: string): Receipt | undefined {
    return this.receipts.get(commandId) ?? this.workingSet.receiptFor(commandId);
  }

  accept(applied: Applied): void {
    this.applied.push(applied);
    if (applied.receipt) this.receipts.set(applied.receipt.commandId, applied.receipt);
    for (const change of applied.draft.changes) this.rows.put(change);
  }
}
