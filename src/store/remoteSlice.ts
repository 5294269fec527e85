import type { Session } from '@cuelight/domain/sessions';
import { createSelector, createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { SlidePosition } from '../services/live/SlideSynchronizer';

/** Smaller differences are network jitter, and applying them would make the clocks stutter. */
const MIN_CLOCK_CORRECTION_MS = 500;

interface RemoteState {
  deviceId: string;
  /** Added to `Date.now()` it gives the server's time; `null` until that has been measured. */
  clockOffsetMs: number | null;
  /** As last seen, so that the Library can offer Resume and the remote can open offline. */
  liveSessionsById: Record<string, Session>;
  positionsBySessionId: Record<string, SlidePosition>;
}

const createInitialState = (): RemoteState => ({
  deviceId: nanoid(),
  clockOffsetMs: null,
  liveSessionsById: {},
  positionsBySessionId: {},
});

export const remoteSlice = createSlice({
  name: 'remote',
  initialState: createInitialState,
  reducers: {
    saveSession(state, action: PayloadAction<{ session: Session; position: SlidePosition }>) {
      const { session, position } = action.payload;
      if (session.status === 'live') {
        state.liveSessionsById[session.id] = session;
        state.positionsBySessionId[session.id] = position;
      } else {
        delete state.liveSessionsById[session.id];
        delete state.positionsBySessionId[session.id];
      }
    },
    /** Takes the server's complete list, and forgets the sessions that have ended. */
    replaceLiveSessions(state, action: PayloadAction<Session[]>) {
      state.liveSessionsById = Object.fromEntries(
        action.payload.map((session) => [session.id, session]),
      );
      for (const sessionId of Object.keys(state.positionsBySessionId)) {
        if (!(sessionId in state.liveSessionsById)) {
          delete state.positionsBySessionId[sessionId];
        }
      }
    },
    setClockOffset(state, action: PayloadAction<number>) {
      const correctionMs = Math.abs(action.payload - (state.clockOffsetMs ?? Infinity));
      if (correctionMs >= MIN_CLOCK_CORRECTION_MS) {
        state.clockOffsetMs = action.payload;
      }
    },
  },
  selectors: {
    /** Talks before surveys, then the newest first. */
    selectLiveSessions: createSelector(
      (state: RemoteState) => state.liveSessionsById,
      (sessionsById) =>
        Object.values(sessionsById).sort(
          (first, second) =>
            Number(first.mode === 'survey') - Number(second.mode === 'survey') ||
            second.startedAt - first.startedAt,
        ),
    ),
  },
});

export const { saveSession, replaceLiveSessions, setClockOffset } = remoteSlice.actions;
export const { selectLiveSessions } = remoteSlice.selectors;
