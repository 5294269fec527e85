// A function worker in a process of its own, so that a test can kill it. The argument is the event
// as JSON.
import { mock } from 'node:test';
import { onResponseCreated } from '../../functions/src/polls/triggers';
import { toFirestoreEvent } from './recountEvents';

const CLOCK_LAG_MS = 600_000;

// With its clock behind, the worker keeps waiting for the end of the bucket that it has locked.
const laggingTimeMs = Date.now() - CLOCK_LAG_MS;
mock.method(Date, 'now', () => laggingTimeMs);

void onResponseCreated.run(toFirestoreEvent(JSON.parse(process.argv[2] ?? '')));
