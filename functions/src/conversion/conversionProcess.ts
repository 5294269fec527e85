// Entry point of the child process that superviseConversion starts and ends.
import { rmSync } from 'node:fs';
import type { ConversionMessage } from './conversionTypes';
import { killProcessGroup } from './processGroup';
import { runConversion } from './runConversion';

const [inputPath, outputDirectory, workDirectory] = process.argv.slice(2);
if (!process.send || !inputPath || !outputDirectory || !workDirectory) {
  throw new Error('expected an IPC channel, inputPath, outputDirectory and workDirectory');
}

function stopOrphanedJob(directory: string): void {
  try {
    rmSync(directory, { recursive: true, force: true });
  } finally {
    killProcessGroup(process.pid);
  }
}

function sendMessage(message: ConversionMessage): void {
  if (process.connected) {
    process.send?.(message);
  }
}

// The channel closes only when the supervisor has died, and then nothing enforces the limits.
process.on('disconnect', () => stopOrphanedJob(workDirectory));

runConversion({ inputPath, outputDirectory, workDirectory }, sendMessage).then((outcome) =>
  sendMessage({ type: 'outcome', outcome }),
);
