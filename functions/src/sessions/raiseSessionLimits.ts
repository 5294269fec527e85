import { sessionSchema } from '@cuelight/domain/sessions';
import { parseSnapshot } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { getPlanLimits } from '../core/getPlanLimits';

/** Gives the owner's live sessions the limits of a new plan. It never lowers them. */
export async function raiseSessionLimits(ownerId: string): Promise<void> {
  const { audienceLimit, canRecord } = await getPlanLimits(ownerId);
  const liveSessions = await getAdminFirestore()
    .collection('sessions')
    .where('ownerId', '==', ownerId)
    .where('status', '==', 'live')
    .get();
  await Promise.all(
    liveSessions.docs
      .filter((snapshot) => parseSnapshot(sessionSchema, snapshot).audienceLimit < audienceLimit)
      .map((snapshot) => snapshot.ref.update({ audienceLimit, canRecord })),
  );
}
