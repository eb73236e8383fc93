import { derivedId } from '@teamgoals/domain';
import type PgBoss from 'pg-boss';
import { HOUR } from '../../core/clock';
import { queues } from '../../core/jobs/queues';
import type { Services } from '../../core/services';
import { generateDueReports } from './generate';

interface ReportJob {
  teamId: string;
  cutoff: string;
}

const hourlyUntilItSucceeds = { retryLimit: 2 ** 31 - 1, retryDelay: HOUR / 1000, retryBackoff: false };

/** Queues one job for each team whose cutoff has passed. Every process may do so: the job's id is fixed. */
export async function queueDueReports({ db, clock }: Services, boss: PgBoss): Promise<void> {
  const due = await db
    .selectFrom('reportSchedules')
    .select(['teamId', 'cutoff'])
    .where('cutoff', '<=', clock())
    .execute();

  if (due.length > 0) {
    await boss.insert(
      due.map((data) => ({
        id: derivedId('report job', data.teamId, data.cutoff),
        name: queues.report,
        data,
        ...hourlyUntilItSucceeds,
      })),
    );
  }
}

export async function runReportJob(services: Services, data: unknown): Promise<void> {
  const { teamId, cutoff } = data as ReportJob;
  // Finishing without the report would use up the job's id.
  if (services.clock() < cutoff)
    throw new Error("This process's clock is behind that of the one that queued the job");

  await generateDueReports(services, teamId);
}
