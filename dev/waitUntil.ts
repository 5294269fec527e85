import { setTimeout as delay } from 'node:timers/promises';

type Falsy = false | null | undefined | 0 | '';

/** Calls `getValue` until it gives a truthy value, and returns that. A rejection ends the wait. */
export async function waitUntil<Value>(
  getValue: () => Value | Falsy | Promise<Value | Falsy>,
  { timeoutMs = 60_000, intervalMs = 100, description = String(getValue) } = {},
): Promise<Value> {
  const deadlineMs = performance.now() + timeoutMs;
  do {
    const value = await getValue();
    if (value) {
      return value;
    }
    await delay(intervalMs);
  } while (performance.now() < deadlineMs);
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
