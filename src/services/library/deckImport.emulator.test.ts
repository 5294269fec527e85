import { deleteDeckOperation } from '@cuelight/domain/operations/decks';
import { PLAN_LIMITS } from '@cuelight/domain/plans';
import { expect, test } from 'vitest';

import { FakeMediaStore } from '../../../dev/FakeMediaStore';
import { FakeFileSystem } from '../../../dev/fakes/FakeFileSystem';
import { putMediaFile } from '../../../functions/src/media/mediaClient';
import { createId } from '../../../test/support/clients';
import { getDeck } from '../../../test/support/decks';
import { createListedDecks } from '../../../test/support/library';
import { createPresenter, type Presenter } from '../../../test/support/presenters';
import { testStack } from '../../../test/support/testStack';
import { requestDeckUpload, uploadDeckFile, type DeckUploadTarget } from './deckImport';

const CONTENT = Buffer.from('deck');
const LOCAL_PATH = '/documents/deck';

function requestUpload({ functions }: Presenter, fileName = 'Talk.pdf') {
  const file = { fileName, sizeBytes: CONTENT.length };
  const limits = PLAN_LIMITS.free;
  return requestDeckUpload(functions, { deckId: createId(), isReplacement: false, file, limits });
}

function runRefusedUpload({ functions }: Presenter, target: DeckUploadTarget) {
  const fileSystem = new FakeFileSystem();
  fileSystem.writeFile(LOCAL_PATH, CONTENT);
  const mediaStore = new FakeMediaStore(fileSystem, testStack.mediaUrl);
  mediaStore.failNextUpload('refused');
  const { signal } = new AbortController();
  return uploadDeckFile({ functions, mediaStore, target, localPath: LOCAL_PATH, signal });
}

test.each([
  ['Q1_roadmap  v2.PPTX', 'Q1 roadmap v2'],
  ['Release 2.1', 'Release 2.1'],
  ['.pdf', 'Cuelight'],
])('the file name %s gives the title %s', async (fileName, expectedTitle) => {
  const { deckId } = await requestUpload(await createPresenter(), fileName);

  expect((await getDeck(deckId)).title).toBe(expectedTitle);
});

test('a long file name is cut to the title limit without splitting an emoji', async () => {
  const { deckId } = await requestUpload(await createPresenter(), `${'a'.repeat(119)}🎉.key`);

  expect((await getDeck(deckId)).title).toBe('a'.repeat(119));
});

test('the server’s deck limit refuses a request that the screen let through', async () => {
  const presenter = await createPresenter();
  await createListedDecks(presenter, PLAN_LIMITS.free.maxDeckCount);

  await expect(requestUpload(presenter)).rejects.toMatchObject({ code: 'deckLimitReached' });
});

test('a refused upload succeeds if an earlier run stored the file', async () => {
  const presenter = await createPresenter();
  const target = await requestUpload(presenter);
  await putMediaFile(target.remotePath, CONTENT);

  await runRefusedUpload(presenter, target);

  expect((await getDeck(target.deckId)).status).not.toBe('uploading');
});

test('a refused upload fails with uploadIncomplete if the file is not stored', async () => {
  const presenter = await createPresenter();
  const target = await requestUpload(presenter);

  await expect(runRefusedUpload(presenter, target)).rejects.toMatchObject({
    code: 'uploadIncomplete',
  });
});

test('the upload of a deleted deck fails with notFound', async () => {
  const presenter = await createPresenter();
  const target = await requestUpload(presenter);
  await presenter.call(deleteDeckOperation, { deckId: target.deckId });

  await expect(runRefusedUpload(presenter, target)).rejects.toMatchObject({ code: 'notFound' });
});
