import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const execFileAsync = promisify(execFile);
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

export interface RenderContext {
  /** Holds every intermediate file and the result. The caller deletes it. */
  workDirectory: string;
  /** Kills the running process and rejects the render. */
  signal?: AbortSignal;
}

async function runProgram(program: string, args: string[], context: RenderContext) {
  const { stdout } = await execFileAsync(program, ['-loglevel', 'error', ...args], {
    cwd: context.workDirectory,
    signal: context.signal,
    killSignal: 'SIGKILL',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  return stdout;
}

export async function runFfmpeg(args: string[], context: RenderContext): Promise<void> {
  await runProgram('ffmpeg', ['-nostdin', '-y', ...args], context);
}

export async function runFfprobe(args: string[], context: RenderContext): Promise<unknown> {
  return JSON.parse(await runProgram('ffprobe', ['-print_format', 'json', ...args], context));
}

/** True if the program ran and exited with a status; false if it is missing or was killed. */
export function isExitStatusError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && typeof error.code === 'number';
}

export function formatSeconds(milliseconds: number): string {
  return (milliseconds / 1000).toFixed(3);
}
