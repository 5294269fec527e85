import { readdirSync, readFileSync } from 'node:fs';
import { isSystemError } from './DeckConversionError';

/** Returns '' for a process that exited after /proc was listed. */
function readProcessFile(processId: string, fileName: string): string {
  try {
    return readFileSync(`/proc/${processId}/${fileName}`, 'latin1');
  } catch (error) {
    if (isSystemError(error, 'ENOENT') || isSystemError(error, 'ESRCH')) {
      return '';
    }
    throw error;
  }
}

function getGroupId(processId: string): number {
  // The command name is in parentheses and may hold spaces. State, parent and group follow it.
  const stat = readProcessFile(processId, 'stat');
  return Number(stat.slice(stat.lastIndexOf(')') + 2).split(' ')[2]);
}

function getResidentBytes(processId: string): number {
  const kibibytes = /^VmRSS:\s+(\d+) kB/m.exec(readProcessFile(processId, 'status'))?.[1];
  return Number(kibibytes ?? 0) * 1024;
}

/** Returns 0 outside Linux, so memory is not limited there. */
export function getProcessGroupMemoryBytes(groupId: number): number {
  if (process.platform !== 'linux') {
    return 0;
  }
  return readdirSync('/proc')
    .filter((name) => /^\d+$/.test(name) && getGroupId(name) === groupId)
    .reduce((total, processId) => total + getResidentBytes(processId), 0);
}

export function killProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId, 'SIGKILL');
  } catch (error) {
    // The group has exited. macOS reports EPERM while only zombies remain.
    if (!isSystemError(error, 'ESRCH') && !isSystemError(error, 'EPERM')) {
      throw error;
    }
  }
}
