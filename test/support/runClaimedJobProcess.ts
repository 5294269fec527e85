import { runClaimedJob } from '../../functions/src/decks/runConversionJob';

// A converter in a process of its own, so that a test can kill it. The argument is the job as JSON.
void runClaimedJob(JSON.parse(process.argv[2] ?? ''));
