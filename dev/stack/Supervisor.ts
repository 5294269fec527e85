import type { LocalStack } from './localStack';
import { startProcess, type StartedProcess } from './startProcess';

/** Owns the processes and servers of one command, and stops them all when it ends. */
export class Supervisor {
  private readonly stopCallbacks: (() => unknown)[] = [];
  private readonly abortController = new AbortController();

  /** Aborted by a termination signal, or with an error when a supervised process exits. */
  readonly signal = this.abortController.signal;

  startProcess(stack: LocalStack, options: Parameters<typeof startProcess>[1]): StartedProcess {
    this.signal.throwIfAborted();
    const child = startProcess(stack, options);
    this.onStop(child.stop);
    child.exited.then(
      () => this.abortController.abort(child.createExitError()),
      (error: unknown) => this.abortController.abort(error),
    );
    return child;
  }

  onStop(callback: () => unknown): void {
    this.stopCallbacks.push(callback);
  }

  interrupt(signalName: NodeJS.Signals): void {
    this.abortController.abort(signalName);
  }

  waitForAbort(): Promise<never> {
    return new Promise((_resolve, reject) => {
      this.signal.throwIfAborted();
      this.signal.addEventListener('abort', () => reject(this.signal.reason));
    });
  }

  /** Stops in reverse order of starting, so the emulators finish their work before the rest go. */
  async stop(): Promise<void> {
    this.abortController.abort();
    for (const callback of this.stopCallbacks.toReversed()) {
      await callback();
    }
  }
}

/** Runs a command's `main` function, prints a failure without a stack trace, and exits. */
export async function runSupervised(main: (supervisor: Supervisor) => Promise<void>) {
  const supervisor = new Supervisor();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signalName, () => supervisor.interrupt(signalName));
  }
  try {
    await Promise.race([main(supervisor), supervisor.waitForAbort()]);
  } catch (reason) {
    console.error(reason instanceof Error ? reason.message : '\nStopping…');
    process.exitCode = reason instanceof Error ? 1 : 130;
  }
  await supervisor.stop();
  process.exit();
}
