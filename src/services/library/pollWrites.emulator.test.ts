import { deletePollSetOperation } from '@cuelight/domain/operations/decks';
import { expect, test } from 'vitest';

import { createId } from '../../../test/support/clients';
import { getPolls, getPollSet } from '../../../test/support/library';
import { createPoll, createPollSet } from '../../../test/support/polls';
import { createPresenter } from '../../../test/support/presenters';
import { duplicatePollSet } from './pollSetWrites';
import { deletePoll, savePoll } from './pollWrites';

async function createSetWithPoll() {
  const presenter = await createPresenter();
  const pollSetId = await createPollSet(presenter);
  const poll = await createPoll(presenter, pollSetId);
  return { presenter, firestore: presenter.firestore, pollSetId, poll };
}

test('a save that is repeated after a lost acknowledgement counts the poll once', async () => {
  const { firestore, pollSetId, poll } = await createSetWithPoll();
  const newPoll = { ...poll, id: createId() };

  await savePoll(firestore, pollSetId, newPoll);
  await savePoll(firestore, pollSetId, newPoll);

  expect((await getPollSet(pollSetId)).pollCount).toBe(2);
});

test('a repeated deletion counts once', async () => {
  const { firestore, pollSetId, poll } = await createSetWithPoll();

  await deletePoll(firestore, pollSetId, poll.id);
  await deletePoll(firestore, pollSetId, poll.id);

  expect((await getPollSet(pollSetId)).pollCount).toBe(0);
});

test('saving to a deleted set fails with notFound', async () => {
  const { presenter, firestore, pollSetId, poll } = await createSetWithPoll();
  await presenter.call(deletePollSetOperation, { pollSetId });

  await expect(savePoll(firestore, pollSetId, poll)).rejects.toMatchObject({ code: 'notFound' });
});

test('a set of 50 polls is duplicated in one commit, within the rules’ lookup limit', async () => {
  const presenter = await createPresenter();
  const sourceId = await createPollSet(presenter);
  for (let index = 0; index < 50; index++) {
    await createPoll(presenter, sourceId);
  }
  const copy = { pollSetId: createId(), ownerId: presenter.uid, title: 'Copy' };

  await duplicatePollSet(presenter.firestore, sourceId, copy);

  expect(await getPolls(copy.pollSetId)).toEqual(await getPolls(sourceId));
  expect((await getPollSet(copy.pollSetId)).pollCount).toBe(50);
});
