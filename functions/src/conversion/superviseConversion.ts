import { fork } from 'node:child_process';
import { extname } from 'node:path';
import type { ProcessLimits } from './conversionLimits';
import type {
  ConversionJob,
  ConversionMessage,
  ConversionOutcome,
  ProgressMessage,
} from './conversionTypes';
import { createMemoryMeter, killProcessGroup } from './processGroup';

const MEMORY_POLL_INTERVAL_MS = 100;
const STDERR_TAIL_LENGTH = 2000;

// The entry sits beside this module, as TypeScript in the sources and as JavaScript in the build.
const PROCESS_ENTRY_URL = new URL(
  `./conversionProcess${extname(import.meta.url)}`,
  import.meta.url,
);

interface SupervisionOptions {
  limits: ProcessLimits;
  signal: AbortSignal;
  onProgress: (message: ProgressMessage) => void;
}

/**
 * Runs a job in a process group of its own, which is killed when it passes a limit. A deck can
 * therefore neither block nor crash the caller. Settles only after the process has exited.
 */
export function superviseConversion(
  job: ConversionJob,
  { limits, signal, onProgress }: SupervisionOptions,
): Promise<ConversionOutcome> {
  return new Promise((resolve, reject) => {
    const child = fork(PROCESS_ENTRY_URL, [job.inputPath, job.outputDirectory, job.workDirectory], {
      detached: true,
      // Otherwise glibc keeps the memory of freed image buffers in one arena for each thread.
      env: { ...process.env, MALLOC_ARENA_MAX: '2' },
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    });
    child.on('error', reject);
    const groupId = child.pid;
    if (groupId === undefined) {
      return;
    }

    let outcome: ConversionOutcome | undefined;
    let stderrTail = '';
    let slideTimer: NodeJS.Timeout | undefined;

    const stopProcesses = () => killProcessGroup(groupId);
    const finishJob = (firstOutcome: ConversionOutcome) => {
      outcome ??= firstOutcome;
      stopProcesses();
    };
    const failOnLimit = (name: keyof ProcessLimits) => {
      const detail = `the job exceeded ${name} ${limits[name]}`;
      finishJob({ status: 'failed', error: 'resourceLimitExceeded', detail });
    };

    const jobTimer = setTimeout(() => failOnLimit('timeoutMs'), limits.timeoutMs);
    const measureMemoryBytes = createMemoryMeter(groupId);
    const memoryTimer = setInterval(() => {
      if (measureMemoryBytes() > limits.maxMemoryBytes) {
        failOnLimit('maxMemoryBytes');
      }
    }, MEMORY_POLL_INTERVAL_MS);
    signal.addEventListener('abort', stopProcesses);

    child.stderr?.on('data', (chunk: Buffer) => {
      stderrTail = (stderrTail + chunk.toString()).slice(-STDERR_TAIL_LENGTH);
    });
    child.on('message', (message: ConversionMessage) => {
      if (message.type === 'outcome') {
        finishJob(message.outcome);
      } else if (!outcome) {
        clearTimeout(slideTimer);
        slideTimer = setTimeout(() => failOnLimit('slideTimeoutMs'), limits.slideTimeoutMs);
        onProgress(message);
      }
    });
    // After a crash, LibreOffice would otherwise keep running.
    child.on('exit', stopProcesses);
    child.on('close', (exitCode, exitSignal) => {
      clearTimeout(jobTimer);
      clearTimeout(slideTimer);
      clearInterval(memoryTimer);
      signal.removeEventListener('abort', stopProcesses);
      const detail = `the conversion process exited with ${exitSignal ?? exitCode}: ${stderrTail}`;
      resolve(outcome ?? { status: 'failed', error: 'conversionFailed', detail });
    });
  });
}
