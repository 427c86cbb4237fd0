import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';

interface Job {
  name: string;
  intervalMs: number;
  work: () => Promise<unknown>;
  /** The end of the latest run. The next one waits for it, so that runs never overlap. */
  turn: Promise<unknown>;
  timer?: NodeJS.Timeout;
  failing?: boolean;
}

/** Runs periodic jobs. Each finds its work by a query, so none is lost in a restart. */
@Injectable()
export class Sweeper implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(Sweeper.name);
  private readonly jobs: Job[] = [];
  private running = false;

  /** Runs `work` at start, and again `intervalMs` after each run ends. */
  every(name: string, intervalMs: number, work: () => Promise<unknown>): void {
    const job = { name, intervalMs, work, turn: Promise.resolve() };
    this.jobs.push(job);
    if (this.running) void this.cycle(job);
  }

  /** Gives every job a fresh run without waiting for its timer. Rejects if one fails. */
  async runNow(): Promise<void> {
    for (const job of this.jobs) await this.run(job);
  }

  onApplicationBootstrap(): void {
    this.running = true;
    for (const job of this.jobs) void this.cycle(job);
  }

  async onModuleDestroy(): Promise<void> {
    this.running = false;
    for (const job of this.jobs) clearTimeout(job.timer);
    await Promise.all(this.jobs.map((job) => job.turn));
  }

  private run(job: Job): Promise<unknown> {
    const run = job.turn.then(() => job.work());
    job.turn = run.catch(() => undefined);
    return run;
  }

  private async cycle(job: Job): Promise<void> {
    try {
      await this.run(job);
      if (job.failing) this.logger.log(`The job "${job.name}" works again`);
      job.failing = false;
    } catch (error) {
      // An outage fails a job every second. Its first failure says all there is to say.
      if (!job.failing)
        this.logger.error(`The job "${job.name}" failed`, error);
      job.failing = true;
    }
    if (this.running)
      job.timer = setTimeout(() => void this.cycle(job), job.intervalMs);
  }
}
