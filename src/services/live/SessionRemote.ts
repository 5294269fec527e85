import type { PublicSlide } from '@cuelight/domain/decks';
import { OperationError } from '@cuelight/domain/errors';
import { getSessionPath } from '@cuelight/domain/firestorePaths';
import { sessionSchema, type Session } from '@cuelight/domain/sessions';
import { doc, onSnapshot, type DocumentSnapshot, type Firestore } from 'firebase/firestore';

import type { NetworkMonitor } from '../device/NetworkMonitor';
import { restartConnection } from '../restartConnection';
import { parseSnapshot } from '../subscriptions';
import { ConnectionWatchdog, type ConnectionStatus } from './ConnectionWatchdog';
import { writeSlideChange } from './sessionWrites';
import {
  getConfirmedPosition,
  getLocalSlideIndex,
  SlideSynchronizer,
  type SlidePosition,
} from './SlideSynchronizer';

export interface SessionRemoteOptions {
  firestore: Firestore;
  networkMonitor: NetworkMonitor;
  sessionId: string;
  /** Stable across restarts, so that this device recognises its own writes. */
  deviceId: string;
  /** What this device last knew. With them the remote works before the server replies. */
  savedSession?: Session;
  savedPosition?: SlidePosition;
}

export interface SessionRemoteState {
  /** Read the slide from `position`: the session's own fields include unconfirmed writes. */
  session: Session | null;
  position: SlidePosition | null;
  connectionStatus: ConnectionStatus;
  /** The session is missing or cannot be read. A lost connection is not an error. */
  error: unknown;
}

/** A presenter's view of one session, and the way to move its slides. */
export class SessionRemote {
  private readonly listeners = new Set<() => void>();
  private readonly watchdog: ConnectionWatchdog;
  private synchronizer: SlideSynchronizer | null = null;
  private slides: readonly PublicSlide[] = [];
  private session: Session | null = null;
  private error: unknown = null;
  private isStarted = false;
  private isListenerCurrent = false;
  private state: SessionRemoteState;

  constructor(private readonly options: SessionRemoteOptions) {
    this.watchdog = new ConnectionWatchdog({
      restartConnection: () => void this.restartConnection(),
      onChange: () => this.publishState(),
    });
    const { savedSession, deviceId } = options;
    if (savedSession) {
      this.storeSession(savedSession);
    }
    this.state = this.buildState();
    // Another device's move is certain. This device's own may be a write that never arrived.
    if (savedSession && savedSession.slideChangedByDeviceId !== deviceId) {
      this.synchronizer?.confirmPosition(getConfirmedPosition(savedSession));
    }
  }

  /** The same object until something changes, as `useSyncExternalStore` requires. */
  getState = (): SessionRemoteState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Follows the session until the returned function is called. */
  start(): () => void {
    const { firestore, networkMonitor, sessionId } = this.options;
    this.isStarted = true;
    this.error = null;
    const unsubscribeFromNetwork = networkMonitor.subscribe(() => this.updateWritability());
    const unsubscribeFromSession = onSnapshot(
      doc(firestore, getSessionPath(sessionId)),
      { includeMetadataChanges: true },
      (snapshot) => this.receiveSnapshot(snapshot),
      (error) => this.reportError(error),
    );
    this.updateWritability();

    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromSession();
      this.isStarted = false;
      this.isListenerCurrent = false;
      this.updateWritability();
    };
  }

  /** The slides of the session's revision. Moves are queued until they are known. */
  setSlides(slides: readonly PublicSlide[]): void {
    this.slides = slides;
    this.updateWritability();
  }

  /** Never waits for the network. Returns false if there is no other slide at `slideIndex`. */
  moveTo = (slideIndex: number): boolean => {
    const { session, synchronizer } = this;
    if (session?.status !== 'live' || !synchronizer) {
      return false;
    }
    const isInDeck = slideIndex >= 0 && slideIndex < session.pageCount;
    if (!isInDeck || slideIndex === getLocalSlideIndex(synchronizer.getPosition())) {
      return false;
    }
    synchronizer.moveTo(slideIndex);
    return true;
  };

  moveBy = (slideCount: number): boolean => {
    const position = this.synchronizer?.getPosition();
    return position !== undefined && this.moveTo(getLocalSlideIndex(position) + slideCount);
  };

  private receiveSnapshot(snapshot: DocumentSnapshot): void {
    const { fromCache, hasPendingWrites } = snapshot.metadata;
    if (snapshot.exists()) {
      let session: Session;
      try {
        session = parseSnapshot(sessionSchema, snapshot);
      } catch (error) {
        this.reportError(error);
        return;
      }
      // The SDK's cache may be older than the saved session, which therefore stays.
      if (!fromCache || this.session === null) {
        this.storeSession(session);
      }
      if (!hasPendingWrites) {
        this.synchronizer?.confirmPosition(getConfirmedPosition(session));
      }
    } else if (!fromCache) {
      this.reportError(new OperationError('notFound', `Session ${snapshot.id} does not exist`));
      return;
    }
    // A pending write hides what another device did, so writing resumes only after it has settled.
    this.isListenerCurrent = !fromCache && (this.isListenerCurrent || !hasPendingWrites);
    this.updateWritability();
  }

  private storeSession(session: Session): void {
    const { firestore, sessionId, deviceId, savedPosition } = this.options;
    this.session = session;
    this.synchronizer ??= new SlideSynchronizer({
      deviceId,
      initialPosition: savedPosition ?? {
        confirmed: getConfirmedPosition(session),
        queuedSlideIndex: null,
      },
      writeSlideChange: (change) =>
        writeSlideChange(firestore, { ...change, sessionId, deviceId, slides: this.slides }),
      onChange: () => this.publishState(),
    });
  }

  private reportError(error: unknown): void {
    this.error = error;
    this.isListenerCurrent = false;
    this.updateWritability();
  }

  private async restartConnection(): Promise<void> {
    try {
      await restartConnection(this.options.firestore);
    } catch (error) {
      this.reportError(error);
    }
  }

  private updateWritability(): void {
    this.synchronizer?.setCanWrite(
      this.isListenerCurrent &&
        this.options.networkMonitor.isOnline() &&
        this.session?.status === 'live' &&
        this.slides.length > 0,
    );
    this.publishState();
  }

  private publishState(): void {
    if (this.isStarted && this.error === null) {
      this.watchdog.update({
        hasNetwork: this.options.networkMonitor.isOnline(),
        isListenerCurrent: this.isListenerCurrent,
        isAcknowledgementOverdue: this.synchronizer?.isAcknowledgementOverdue() ?? false,
      });
    } else {
      this.watchdog.stop();
    }

    const state = this.buildState();
    if (
      state.session !== this.state.session ||
      state.position !== this.state.position ||
      state.connectionStatus !== this.state.connectionStatus ||
      state.error !== this.state.error
    ) {
      this.state = state;
      this.listeners.forEach((listener) => listener());
    }
  }

  private buildState(): SessionRemoteState {
    return {
      session: this.session,
      position: this.synchronizer?.getPosition() ?? null,
      connectionStatus: this.watchdog.getStatus(),
      error: this.error,
    };
  }
}
