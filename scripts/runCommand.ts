import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PROJECT_DIRECTORY } from '../dev/stack/localStack';

/** Runs a program in the foreground, and resolves with whether it succeeded. */
export async function runCommand(
  command: string,
  args: string[],
  signal: AbortSignal,
): Promise<boolean> {
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
    signal,
    killSignal: 'SIGINT',
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}
