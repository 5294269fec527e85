import {
  getAudioSegmentPath,
  getDeckSourcePath,
  getImageFilePath,
} from '@cuelight/domain/mediaPaths';
import { describe, expect, it } from 'vitest';
import { getCaller, startImport, uploadSource } from '../../../test/support/deckImports';
import { createReadyDeck } from '../../../test/support/decks';
import { createAccount } from '../../../test/support/presenters';
import { authorizeDownload, authorizeUpload, deleteUploadedFile } from './mediaAccess';

describe('authorizeUpload', () => {
  it('refuses a size other than the declared one', async () => {
    const account = await createAccount();
    const { remotePath } = await startImport(account, 10);

    await expect(
      authorizeUpload.run({ path: remotePath, size: 11 }, getCaller(account)),
    ).rejects.toMatchObject({ code: 'invalidInput' });
  });

  it('refuses every path that no deck or recording awaits', async () => {
    const account = await createAccount();
    const { deckId, revisionId } = await startImport(account, 10);
    const paths = [
      getDeckSourcePath(account.uid, deckId, 'otherRevision'),
      `${account.uid}/decks/${deckId}/${revisionId}/images/${'a'.repeat(22)}.webp`,
      `${account.uid}/sessions/session/file`,
      getAudioSegmentPath(account.uid, 'missing', 0),
    ];

    for (const path of paths) {
      await expect(
        authorizeUpload.run({ path, size: 10 }, getCaller(account)),
      ).rejects.toMatchObject({ code: expect.stringMatching(/permissionDenied|notFound/) });
    }
  });

  it("refuses another user's deck under the caller's own directory", async () => {
    const { deckId, revisionId } = await startImport(await createAccount(), 10);
    const account = await createAccount();
    const path = getDeckSourcePath(account.uid, deckId, revisionId);

    await expect(authorizeUpload.run({ path, size: 10 }, getCaller(account))).rejects.toMatchObject(
      {
        code: 'notFound',
      },
    );
  });

  it('issues no token for a file that is already stored', async () => {
    const account = await createAccount();
    const { remotePath } = await uploadSource(account, Buffer.alloc(10));

    expect(await authorizeUpload.run({ path: remotePath, size: 10 }, getCaller(account))).toEqual({
      token: null,
    });
  });
});

it('deleteUploadedFile refuses a slide image', async () => {
  const account = await createAccount();
  const { slides } = await createReadyDeck(account, { pageCount: 1 });
  const path = getImageFilePath(slides[0].imagePath, 480);

  await expect(deleteUploadedFile.run({ path }, getCaller(account))).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});

it.each([authorizeUpload, authorizeDownload, deleteUploadedFile])(
  "$name refuses another user's path",
  async (handler) => {
    const { remotePath } = await uploadSource(await createAccount(), Buffer.alloc(10));

    await expect(
      handler.run({ path: remotePath, size: 10 }, getCaller(await createAccount())),
    ).rejects.toMatchObject({ code: 'permissionDenied' });
  },
);
