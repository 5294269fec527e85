import type { FirebaseOptions } from 'firebase/app';

/** The `demo-` prefix keeps the Firebase CLI and the SDKs away from any real project. */
export const PROJECT_ID = 'demo-cuelight';

export const FIREBASE_OPTIONS = {
  projectId: PROJECT_ID,
  apiKey: 'demo-api-key',
  appId: 'demo-app-id',
} satisfies FirebaseOptions;

export const LOOPBACK_HOST = '127.0.0.1';

/** Offsets that are multiples of 50 never make two stacks share a port. */
export function getPorts(portOffset: number) {
  const firstPort = 9400 + portOffset;
  return {
    preview: firstPort,
    hosting: firstPort + 1,
    media: firstPort + 2,
    mailInbox: firstPort + 3,
    smtp: firstPort + 4,
    videoProvider: firstPort + 5,
    store: firstPort + 6,
    auth: firstPort + 10,
    firestore: firstPort + 11,
    functions: firstPort + 12,
    firestoreWebsocket: firstPort + 13,
    hub: firstPort + 14,
    logging: firstPort + 15,
    eventarc: firstPort + 16,
    tasks: firstPort + 17,
    metro: 8081 + portOffset,
  };
}

export function getStackAddresses(host: string, portOffset: number) {
  const ports = getPorts(portOffset);
  const getUrl = (port: number) => `http://${host}:${port}`;
  return {
    host,
    ports,
    previewUrl: getUrl(ports.preview),
    webUrl: getUrl(ports.hosting),
    mediaUrl: getUrl(ports.media),
    mailInboxUrl: getUrl(ports.mailInbox),
    videoProviderUrl: getUrl(ports.videoProvider),
    storeUrl: getUrl(ports.store),
    authUrl: getUrl(ports.auth),
    firestoreUrl: getUrl(ports.firestore),
    functionsUrl: getUrl(ports.functions),
    metroUrl: getUrl(ports.metro),
  };
}

export type StackAddresses = ReturnType<typeof getStackAddresses>;
