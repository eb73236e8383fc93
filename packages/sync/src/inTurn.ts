/** Runs tasks one after another, in the order they were given. */
export class InTurn {
  private last: Promise<unknown> = Promise.resolve();

  take<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.last.then(task);
    this.last = result.catch(() => {});

    return result;
  }
}
