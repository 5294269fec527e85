import { getPollSetPath } from '@cuelight/domain/firestorePaths';
import { doc } from 'firebase/firestore';
import { expect, onTestFinished, test } from 'vitest';

import { startFirestoreProxy } from '../../../test/support/firestoreProxy';
import { createPollSet } from '../../../test/support/polls';
import { createPresenter, signInPresenter } from '../../../test/support/presenters';
import { commitTransaction } from './commitTransaction';

test('a stalled connection fails with unavailable after timeoutMs', async () => {
  const presenter = await createPresenter();
  const pollSetId = await createPollSet(presenter);
  const client = await signInPresenter(presenter);
  const proxy = await startFirestoreProxy();
  onTestFinished(() => proxy.close());
  await proxy.routeClient(client);
  proxy.setMode('stalled');

  const commit = commitTransaction(
    client.firestore,
    (transaction) => transaction.get(doc(client.firestore, getPollSetPath(pollSetId))),
    200,
  );

  await expect(commit).rejects.toMatchObject({ code: 'unavailable' });
  proxy.setMode('open');
});
