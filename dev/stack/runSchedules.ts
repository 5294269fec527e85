// The emulator never fires a schedule. `npm run dev` runs this process in its place, for the
// sweeps that a developer would miss: without them, a job that Ctrl-C cut off stays in progress.
import { setTimeout as delay } from 'node:timers/promises';
import { sweepAccountDeletions } from '../../functions/src/accounts/triggers';
import { sweepConversionJobs } from '../../functions/src/decks/triggers';
import { sweepRenders } from '../../functions/src/recordings/triggers';
import { sweepSessionsOnSchedule } from '../../functions/src/sessions/triggers';

const INTERVAL_MS = 60_000;
const SCHEDULED_FUNCTIONS = [
  sweepAccountDeletions,
  sweepConversionJobs,
  sweepRenders,
  sweepSessionsOnSchedule,
];

async function runSchedules(): Promise<never> {
  while (true) {
    for (const scheduledFunction of SCHEDULED_FUNCTIONS) {
      try {
        await scheduledFunction.run({ scheduleTime: new Date().toISOString() });
      } catch (error) {
        console.error(error);
      }
    }
    await delay(INTERVAL_MS);
  }
}

void runSchedules();
