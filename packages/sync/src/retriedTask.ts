const FIRST_WAIT_MILLISECONDS = 500;
const LONGEST_WAIT_MILLISECONDS = 20_000;

/** How long to wait after this many failures in a row. It is spread out, so that devices do not return at once. */
export const backoff = (failures: number): number =>
  Math.min(LONGEST_WAIT_MILLISECONDS, FIRST_WAIT_MILLISECONDS * 2 ** (failures - 1)) *
  (0.5 + Math.random() / 2);

/** Work that never runs twice at once, and that is tried again until it succeeds. */
export class RetriedTask {
  private isRunning = false;
  private isWanted = false;
  private isStopped = false;
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly onFailure: (error: unknown) => void = () => {},
  ) {}

  /** Runs the work now, or once more after the run that is under way. */
  request(): void {
    this.isWanted = true;
    if (!this.isRunning && !this.isStopped) void this.run();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private async run(): Promise<void> {
    clearTimeout(this.timer);
    this.isRunning = true;
    this.isWanted = false;

    try {
      await this.work();
      this.failures = 0;
    } catch (error) {
      this.failures += 1;
      if (!this.isStopped) this.timer = setTimeout(() => this.request(), backoff(this.failures));
      this.onFailure(error);
    }

    this.isRunning = false;
    if (this.isWanted) this.request();
  }
}
