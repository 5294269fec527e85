import { PLAN_LIMITS } from '@cuelight/domain/plans';
import { screen, waitFor } from '@testing-library/react-native';

import { createFakeDeviceDependencies } from '../../../dev/fakes/createFakeDeviceDependencies';
import { waitUntil } from '../../../dev/waitUntil';
import { createPdfDeck } from '../../../test/support/conversionFixtures';
import { answerDialog } from '../../../test/support/jest/librarySteps';
import { renderApp } from '../../../test/support/jest/renderApp';
import { pressControl } from '../../../test/support/jest/screenSteps';
import { countDecks, createListedDecks } from '../../../test/support/library';
import { createAccount, setPlan } from '../../../test/support/presenters';

const SMALL_FILE = Buffer.alloc(2048);
const FILE_OVER_FREE_LIMIT = Buffer.alloc(PLAN_LIMITS.free.maxUploadBytes + 1);

async function renderImport({ deckCount = 0, hasRealMediaStore = false } = {}) {
  const account = await createAccount();
  await createListedDecks(account, deckCount);
  const device = createFakeDeviceDependencies();
  const app = await renderApp({ account, device, hasRealMediaStore, route: { name: 'Import' } });
  app.fakeMediaStore.holdUploads();

  async function chooseFile(fileName: string, content: Uint8Array) {
    device.documentPicker.setNextFile(fileName, content);
    await pressControl('Choose file');
  }
  const listQueuedFiles = () =>
    device.fileSystem.listDirectory(`/documents/accounts/${account.uid}/deckUploads`);
  return { ...app, account, device, chooseFile, listQueuedFiles };
}

async function renderHeldUpload() {
  const app = await renderImport();
  await app.chooseFile('Roadmap.pdf', SMALL_FILE);
  await screen.findByRole('heading', { name: 'Uploading' });
  return app;
}

test('a 5-page PDF moves from processing to ready and shows 5 thumbnails', async () => {
  const { chooseFile, listQueuedFiles } = await renderImport({ hasRealMediaStore: true });

  await chooseFile('Cell_biology.PDF', await createPdfDeck(['1', '2', '3', '4', '5']));

  expect(await screen.findByText(/^Processing/)).toBeOnTheScreen();
  await screen.findByRole('button', { name: 'Start session' }, { timeout: 60_000 });
  await waitFor(() => expect(screen.getAllByTestId('slide-thumbnail')).toHaveLength(5));
  expect(screen.getByRole('heading', { name: 'Cell biology' })).toBeOnTheScreen();
  expect(await listQueuedFiles()).toEqual([]);
}, 90_000);

test('a fourth deck on the Free plan gets the upgrade prompt, and no upload starts', async () => {
  const { account, device, fakeMediaStore } = await renderImport({ deckCount: 3 });

  expect(await screen.findByRole('button', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose file' })).toBeNull();
  expect(device.documentPicker.pickCount).toBe(0);
  expect(fakeMediaStore.startedPaths).toEqual([]);
  expect(await countDecks(account)).toBe(3);
});

test('the upgrade prompt leads to the paywall', async () => {
  await renderImport({ deckCount: 3 });

  await pressControl('Upgrade to Pro');

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});

test('a file over the Free limit gets the upgrade prompt, and no upload starts', async () => {
  const { account, chooseFile, fakeMediaStore } = await renderImport();

  await chooseFile('Keynote.key', FILE_OVER_FREE_LIMIT);

  expect(await screen.findByText('This file is too large')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  expect(fakeMediaStore.startedPaths).toEqual([]);
  expect(await countDecks(account)).toBe(0);
});

test('after an upgrade the refused file is imported without picking it again', async () => {
  const { account, device, chooseFile } = await renderImport();
  await chooseFile('Keynote.key', FILE_OVER_FREE_LIMIT);
  await screen.findByText('This file is too large');

  await setPlan(account, 'pro');
  await pressControl('Import this file');

  expect(await screen.findByRole('heading', { name: 'Uploading' })).toBeOnTheScreen();
  expect(device.documentPicker.pickCount).toBe(1);
});

test('an empty file is refused, and its copy is deleted on leaving', async () => {
  const { device, chooseFile } = await renderImport();

  await chooseFile('Draft.pptx', Buffer.alloc(0));
  expect(await screen.findByText('This file is empty')).toBeOnTheScreen();
  await pressControl('Back');

  await waitFor(async () => expect(await device.fileSystem.listDirectory('/cache')).toEqual([]));
});

test('a file that cannot be copied from its drive is explained', async () => {
  const { device } = await renderImport();
  device.documentPicker.failNextPick();

  await pressControl('Choose file');

  expect(await screen.findByText(/^That file couldn’t be opened/)).toBeOnTheScreen();
});

test('shows the upload’s progress, and that it waits for the network', async () => {
  const { fakeMediaStore } = await renderHeldUpload();

  fakeMediaStore.reportProgress(0.5, true);

  expect(await screen.findByText('50%')).toBeOnTheScreen();
  expect(screen.getByText('1 KB of 2 KB')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Waiting for a connection' })).toBeOnTheScreen();
});

test('an upload keeps the screen awake, except while it waits for the network', async () => {
  const { device, fakeMediaStore } = await renderHeldUpload();
  await waitUntil(() => device.wakeLock.isHeld && fakeMediaStore.startedPaths.length > 0);

  fakeMediaStore.reportProgress(0.5, true);

  await waitFor(() => expect(device.wakeLock.isHeld).toBe(false));
});

test('an upload continues after a restart', async () => {
  const { account, device, fakeMediaStore } = await renderHeldUpload();
  await screen.unmountAsync();

  const restartedApp = await renderApp({ account, device });

  await waitUntil(() => restartedApp.fakeMediaStore.startedPaths.length > 0);
  expect(restartedApp.fakeMediaStore.startedPaths).toEqual(fakeMediaStore.startedPaths);
});

test('cancelling an upload removes the deck and the local copy', async () => {
  const { account, listQueuedFiles } = await renderHeldUpload();

  await pressControl('Cancel upload');
  await answerDialog('Cancel this import?', 'Yes, cancel it');

  expect(await screen.findByText('Bring your first talk')).toBeOnTheScreen();
  expect(await countDecks(account)).toBe(0);
  expect(await listQueuedFiles()).toEqual([]);
});

test('an upload stopped by a full server can be tried again', async () => {
  const { fakeMediaStore } = await renderHeldUpload();

  fakeMediaStore.failHeldUploads('storageFull');
  expect(await screen.findByText(/can’t store more files right now/)).toBeOnTheScreen();
  await pressControl('Try again');

  expect(await screen.findByRole('heading', { name: 'Uploading' })).toBeOnTheScreen();
  await waitUntil(() => fakeMediaStore.startedPaths.length === 2);
});
