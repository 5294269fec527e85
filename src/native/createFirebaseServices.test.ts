import { httpsCallable } from 'firebase/functions';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { createFirebaseServices } from './createFirebaseServices';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: {} }));
vi.mock('firebase/auth', () => ({ getReactNativePersistence: vi.fn(), initializeAuth: vi.fn() }));
vi.mock('firebase/firestore', () => ({ getFirestore: vi.fn() }));

/** Like React Native's `URL`, and unlike Node's, it does not throw for text that is not a URL. */
class ReactNativeUrl {
  readonly origin: string;
  readonly pathname: string;

  constructor(text: string) {
    const [, origin = '', pathname = '/'] = /^(https?:\/\/[^/]+)(\/[^?#]*)?/.exec(text) ?? [];
    this.origin = origin;
    this.pathname = pathname;
  }
}

describe('createFirebaseServices', () => {
  afterEach(() => {
    vi.unstubAllGlobals();
  });

  it("sends a function call to the project's Cloud Functions host", async () => {
    const fetchMock = vi.fn().mockResolvedValue(Response.json({ result: null }));
    vi.stubGlobal('fetch', fetchMock);
    vi.stubGlobal('URL', ReactNativeUrl);
    const { functions } = createFirebaseServices({ projectId: 'demo-cuelight' });

    await httpsCallable(functions, 'example')();

    expect(fetchMock.mock.lastCall?.[0]).toBe(
      'https://us-central1-demo-cuelight.cloudfunctions.net/example',
    );
  });
});
