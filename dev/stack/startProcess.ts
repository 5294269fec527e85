import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { waitUntil } from '../waitUntil';
import { PROJECT_DIRECTORY, type LocalStack } from './localStack';

const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 90_000;
const LOG_EXCERPT_LINE_COUNT = 15;

interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  environment?: NodeJS.ProcessEnv;
  workingDirectory?: string;
}

export function getLogPath(stack: LocalStack, processName: string): string {
  return path.join(stack.logDirectory, `${processName}.log`);
}

function killProcessGroup(processId: number): void {
  try {
    process.kill(-processId, 'SIGKILL');
  } catch (error) {
    const isGroupEmpty = error instanceof Error && 'code' in error && error.code === 'ESRCH';
    if (!isGroupEmpty) {
      throw error;
    }
  }
}

/** Starts a long-running child process whose output goes to the stack's log directory. */
export function startProcess(stack: LocalStack, options: ProcessOptions) {
  const logPath = getLogPath(stack, options.name);
  const logDescriptor = openSync(logPath, 'w');
  const child = spawn(options.command, options.args, {
    cwd: options.workingDirectory ?? PROJECT_DIRECTORY,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', logDescriptor, logDescriptor],
    // In its own process group the child gets one SIGINT, from `stop`, and none from the
    // terminal. A second one would make the Firebase CLI quit without exporting its data.
    detached: true,
  });
  closeSync(logDescriptor);
  const exited = once(child, 'exit');

  const readLog = () => readFileSync(logPath, 'utf8');
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  function createExitError(): Error {
    const excerpt = readLog().trimEnd().split('\n').slice(-LOG_EXCERPT_LINE_COUNT).join('\n');
    return new Error(`${options.name} exited unexpectedly. End of ${logPath}:\n${excerpt}`);
  }

  async function waitUntilReady(isReady: () => boolean | Promise<boolean>): Promise<void> {
    await waitUntil(
      () => {
        if (!isRunning()) {
          throw createExitError();
        }
        return isReady();
      },
      { timeoutMs: START_TIMEOUT_MS, description: `${options.name} to start; see ${logPath}` },
    );
  }

  async function stop(): Promise<void> {
    child.kill('SIGINT');
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(killTimer);
    if (child.pid !== undefined) {
      killProcessGroup(child.pid);
    }
  }

  return { exited, createExitError, readLog, waitUntilReady, stop };
}

export type StartedProcess = ReturnType<typeof startProcess>;
