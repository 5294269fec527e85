import { getPollSetPath, getPollsPath } from '@cuelight/domain/firestorePaths';
import { pollSetSchema } from '@cuelight/domain/polls';
import { describe, expect, it } from 'vitest';
import { getCaller, hasDocument, startImport } from '../../../test/support/deckImports';
import { createPoll, createPollSet } from '../../../test/support/polls';
import { createAccount, createPresenter } from '../../../test/support/presenters';
import { getDocument } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { createPermanentLink, deletePollSet, revokePermanentLink } from './pollSets';

async function createOwnedPollSet() {
  const presenter = await createPresenter();
  return { presenter, caller: getCaller(presenter), pollSetId: await createPollSet(presenter) };
}

const getPollSet = (pollSetId: string) => getDocument(pollSetSchema, getPollSetPath(pollSetId));

describe('deletePollSet', () => {
  it('deletes the set with its polls and permanent link', async () => {
    const { presenter, caller, pollSetId } = await createOwnedPollSet();
    const poll = await createPoll(presenter, pollSetId);
    const { slug } = await createPermanentLink.run({ pollSetId }, caller);

    await deletePollSet.run({ pollSetId }, caller);

    expect(await hasDocument(getPollSetPath(pollSetId))).toBe(false);
    expect(await hasDocument(`${getPollsPath(pollSetId)}/${poll.id}`)).toBe(false);
    expect(await hasDocument(`permanentLinks/${slug}`)).toBe(false);
  });

  it("refuses a deck's poll set", async () => {
    const account = await createAccount();
    const { deckId } = await startImport(account);

    await expect(
      deletePollSet.run({ pollSetId: deckId }, getCaller(account)),
    ).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it("leaves another user's set alone", async () => {
    const { pollSetId } = await createOwnedPollSet();

    await deletePollSet.run({ pollSetId }, getCaller(await createAccount()));

    expect(await hasDocument(getPollSetPath(pollSetId))).toBe(true);
  });
});

describe('a permanent link', () => {
  it('points at its poll set', async () => {
    const { caller, pollSetId } = await createOwnedPollSet();

    const { slug } = await createPermanentLink.run({ pollSetId }, caller);

    const link = await getAdminFirestore().doc(`permanentLinks/${slug}`).get();
    expect(link.data()).toEqual({ ownerId: caller.uid, pollSetId });
    expect(await getPollSet(pollSetId)).toMatchObject({ permanentLinkSlug: slug });
  });

  it('is the same when it is requested again', async () => {
    const { caller, pollSetId } = await createOwnedPollSet();
    const link = await createPermanentLink.run({ pollSetId }, caller);

    expect(await createPermanentLink.run({ pollSetId }, caller)).toEqual(link);
  });

  it('is gone once it is revoked', async () => {
    const { caller, pollSetId } = await createOwnedPollSet();
    const { slug } = await createPermanentLink.run({ pollSetId }, caller);

    await revokePermanentLink.run({ pollSetId }, caller);

    expect(await hasDocument(`permanentLinks/${slug}`)).toBe(false);
    expect(await getPollSet(pollSetId)).toMatchObject({ permanentLinkSlug: null });
  });

  it.each([createPermanentLink, revokePermanentLink])(
    "is refused by $name for another user's set",
    async (handler) => {
      const { pollSetId } = await createOwnedPollSet();

      await expect(
        handler.run({ pollSetId }, getCaller(await createAccount())),
      ).rejects.toMatchObject({ code: 'notFound' });
    },
  );
});
