import type { LocalStack } from './localStack';
import type { Supervisor } from './Supervisor';

/** Starts the local servers that stand in for outside services, inside this process. */
export async function startStandInServers(_stack: LocalStack, _supervisor: Supervisor) {}
