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

/** Returns a function that sums the group's resident bytes. Outside Linux that sum is always 0. */
export function createMemoryMeter(groupId: number): () => number {
  // A process's group is looked up once, since the meter is polled.
  let groupByProcess = new Map<string, number>();
  return () => {
    const names = process.platform === 'linux' ? readdirSync('/proc') : [];
    const processIds = names.filter((name) => /^\d+$/.test(name));
    groupByProcess = new Map(
      processIds.map((id) => [id, groupByProcess.get(id) ?? getGroupId(id)]),
    );
    return processIds
      .filter((id) => groupByProcess.get(id) === groupId)
      .reduce((total, id) => total + getResidentBytes(id), 0);
  };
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
