import { publicSlideSchema, type PublicSlide } from '@cuelight/domain/decks';
import {
  getSessionCollectionPath,
  getSessionDocumentPath,
  getSessionPath,
} from '@cuelight/domain/firestorePaths';
import type { SessionSettings } from '@cuelight/domain/sessions';
import {
  collection,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
  type Firestore,
} from 'firebase/firestore';

import type { SlideChange } from './SlideSynchronizer';

interface SlideChangeRequest extends SlideChange {
  sessionId: string;
  deviceId: string;
  /** The session's revision, in order. */
  slides: readonly PublicSlide[];
}

/** Shows a slide to the room, and ends a blank screen as presentation software does. */
export async function writeSlideChange(
  firestore: Firestore,
  { sessionId, deviceId, slides, slideIndex, slideVersion }: SlideChangeRequest,
): Promise<void> {
  const slide = publicSlideSchema.parse(slides[slideIndex]);
  await writeBatch(firestore)
    .update(doc(firestore, getSessionPath(sessionId)), {
      currentSlide: slideIndex,
      slide,
      nextImagePath: slides[slideIndex + 1]?.imagePath ?? null,
      slideVersion,
      slideChangedByDeviceId: deviceId,
      isScreenBlank: false,
      lastActiveAt: serverTimestamp(),
    })
    .set(doc(firestore, getSessionDocumentPath(sessionId, 'shownSlides', slideIndex)), slide)
    .set(doc(collection(firestore, getSessionCollectionPath(sessionId, 'slideVisits'))), {
      slideIndex,
      shownAt: serverTimestamp(),
    })
    .commit();
}

/** Listeners on this device see the change at once; the promise settles when the server has it. */
export function updateSessionSettings(
  firestore: Firestore,
  sessionId: string,
  settings: Partial<SessionSettings>,
): Promise<void> {
  return updateDoc(doc(firestore, getSessionPath(sessionId)), {
    ...settings,
    lastActiveAt: serverTimestamp(),
  });
}

/** Tells the server that this phone may record, so that an ending elsewhere keeps the slides. */
export function registerPhone(
  firestore: Firestore,
  sessionId: string,
  deviceId: string,
): Promise<void> {
  return setDoc(doc(firestore, getSessionDocumentPath(sessionId, 'phones', deviceId)), {});
}
