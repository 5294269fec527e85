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
