import { sweepCodes } from './accounts/codes';
import type { Context } from './context';
import type { Edition } from './edition';
import { blankDueOrders } from './orders/personal-data';
import { checkOpenPayments } from './payments/checks';
import { expireUnpaidOrders } from './payments/expiry';
import { makeDueRefunds } from './payments/refunds';
import { postponeLateOrders } from './tracking/late-orders';
import { sendNotices } from './tracking/notices';

type Job = (context: Context) => Promise<void>;

/** Each finds its work in the database and claims it there, so a restart or a second process loses and repeats none. */
const JOBS: Job[] = [
  sendNotices,
  checkOpenPayments,
  expireUnpaidOrders,
  blankDueOrders,
  makeDueRefunds,
  postponeLateOrders,
  sweepCodes,
];

export function scheduleDueWork(
  context: Context,
  edition: Edition,
): { runNow(): Promise<void>; stop(): Promise<void> } {
  const jobs = edition.dueWork ? [...JOBS, edition.dueWork] : JOBS;
  const running = new Map<Job, Promise<unknown>>();

  // Jobs run apart from each other, so a slow gateway holds up nothing else.
  function run(job: Job): Promise<unknown> {
    const work =
      running.get(job) ??
      job(context)
        .catch((err: unknown) => context.log.error({ err, job: job.name }, 'due work failed'))
        .finally(() => running.delete(job));
    running.set(job, work);
    return work;
  }

  const timer = setInterval(() => jobs.forEach(run), 1_000);
  return {
    async runNow() {
      for (const job of jobs) {
        await running.get(job);
        await run(job);
      }
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(running.values());
    },
  };
}
