import type { WebEnvironment } from '../shared/WebEnvironment';

async function importAndConnect(environment: WebEnvironment) {
  const [firebase, modules] = await Promise.all([
    environment.connectFirebase('audience'),
    import('./connectedModules'),
  ]);
  return { firebase, ...modules };
}

let connectedModules: ReturnType<typeof importAndConnect> | undefined;

/** Downloads, once, the Firebase SDK and all code that imports it. Pages paint without them. */
export function loadConnectedModules(environment: WebEnvironment) {
  connectedModules ??= importAndConnect(environment);
  return connectedModules;
}

/** `startAudiencePage` recovers from a failed download by reloading the page. */
export function logLoadFailure(error: unknown): void {
  console.warn('Loading the Firebase SDK failed', error);
}
