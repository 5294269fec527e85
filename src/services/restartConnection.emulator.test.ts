import { getUserPath } from '@cuelight/domain/firestorePaths';
import { disableNetwork, doc, updateDoc } from 'firebase/firestore';
import { expect, it } from 'vitest';

import { createPresenter } from '../../test/support/presenters';
import { restartConnection } from './restartConnection';

it('sends a queued write after two callers restart the connection at once', async () => {
  const { firestore, uid } = await createPresenter();
  const profile = doc(firestore, getUserPath(uid));
  await disableNetwork(firestore);
  const queuedWrite = updateDoc(profile, { displayName: 'Sam' });

  await Promise.all([restartConnection(firestore), restartConnection(firestore)]);

  await expect(queuedWrite).resolves.toBeUndefined();
});
