import { screen, waitFor } from '@testing-library/react-native';
import { waitUntil } from '../../../dev/waitUntil';
import type { FakeDeviceDependencies } from '../../../dev/fakes/createFakeDeviceDependencies';
import { getRemoteRoute, startTalk } from '../talks';
import { renderApp } from './renderApp';
import { pressControl, waitForTextToGo } from './screenSteps';

type Device = Pick<FakeDeviceDependencies, 'audioRecorder' | 'fileSystem'>;

/** Presses the control named `name` and resolves once the microphone is open. */
export async function startCapture({ audioRecorder }: Device, name = 'Start recording') {
  await pressControl(name);
  await waitUntil(() => audioRecorder.isCapturing, { description: 'the start of the capture' });
  await screen.findByRole('button', { name: /^Recording, / });
}

/** A Pro presenter's remote, with a recording that has just started. */
export async function renderRecordingRemote({ hasRealMediaStore = false } = {}) {
  const talk = await startTalk({ plan: 'pro' });
  const route = getRemoteRoute(talk);
  const app = await renderApp({ account: talk.presenter, route, hasRealMediaStore });
  await startCapture(app.dependencies);
  return { talk, ...app, ...app.dependencies };
}

export async function endSessionOnRemote(): Promise<void> {
  await pressControl('End session');
  await pressControl('End now');
  await waitForTextToGo('End now');
}

export async function countLocalRecordings({ fileSystem }: Pick<Device, 'fileSystem'>) {
  return (await fileSystem.listDirectory(`${fileSystem.documentDirectory}/recordings`)).length;
}

export function waitForLocalAudioDeletion(device: Pick<Device, 'fileSystem'>): Promise<void> {
  return waitFor(async () => expect(await countLocalRecordings(device)).toBe(0));
}
