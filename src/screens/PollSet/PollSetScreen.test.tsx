import { screen, waitFor } from '@testing-library/react-native';

import { createFakeDeviceDependencies } from '../../../dev/fakes/createFakeDeviceDependencies';
import {
  answerDialog,
  chooseAction,
  getRowTitles,
  typeText,
} from '../../../test/support/jest/librarySteps';
import { renderApp } from '../../../test/support/jest/renderApp';
import { pressControl } from '../../../test/support/jest/screenSteps';
import { getPolls, getPollSet } from '../../../test/support/library';
import { createPoll, createPollSet } from '../../../test/support/polls';
import { createPresenter } from '../../../test/support/presenters';

const expectQuestions = (expectedQuestions: string[]) =>
  waitFor(() => expect(getRowTitles('poll-row')).toEqual(expectedQuestions));

async function renderPollSet() {
  const presenter = await createPresenter();
  const pollSetId = await createPollSet(presenter);
  for (const question of ['First', 'Second']) {
    await createPoll(presenter, pollSetId, { question });
  }
  const device = createFakeDeviceDependencies();
  await renderApp({
    account: presenter,
    device,
    route: { name: 'PollSet', params: { pollSetId } },
  });
  await expectQuestions(['First', 'Second']);
  return { pollSetId, device };
}

test('a new poll set opens empty, with nothing to start yet', async () => {
  await renderApp({ account: await createPresenter() });

  await pressControl('New poll set');
  await typeText('Title', 'Friday quiz');
  await pressControl('Create');

  expect(await screen.findByText('Ask your first question')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Friday quiz' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start session' })).toBeNull();
});

test('a new poll goes last', async () => {
  await renderPollSet();

  await pressControl('Add poll');
  await pressControl('Rating', 'radio');
  await typeText('Question', 'Third');
  await pressControl('Save poll');

  await expectQuestions(['First', 'Second', 'Third']);
});

test('an edited poll keeps its position', async () => {
  await renderPollSet();

  await pressControl(/^First/);
  await typeText('Question', 'Opening');
  await pressControl('Save poll');

  await expectQuestions(['Opening', 'Second']);
});

test('stores a new order', async () => {
  const { pollSetId } = await renderPollSet();

  await chooseAction('Reorder poll 1', 'Move down');

  await expectQuestions(['Second', 'First']);
  await waitFor(async () =>
    expect(await getPolls(pollSetId)).toMatchObject([
      { question: 'Second' },
      { question: 'First' },
    ]),
  );
});

test('an order that could not be saved is reported and undone', async () => {
  const { device } = await renderPollSet();
  device.networkMonitor.setOnline(false);

  await chooseAction('Reorder poll 1', 'Move down');

  expect(await screen.findByText(/^Can’t reach Cuelight/)).toBeOnTheScreen();
  await expectQuestions(['First', 'Second']);
});

test('deletes a poll after confirmation', async () => {
  const { pollSetId } = await renderPollSet();

  await chooseAction('More actions for poll 1', 'Delete poll');
  await answerDialog('Delete this poll?', 'Delete');

  await expectQuestions(['Second']);
  expect((await getPollSet(pollSetId)).pollCount).toBe(1);
});

test('deleting the set returns to the Library', async () => {
  await renderPollSet();

  await chooseAction('More actions', 'Delete poll set');
  await answerDialog('Delete this poll set?', 'Delete');

  expect(await screen.findByText('Bring your first talk')).toBeOnTheScreen();
});

test('has a permanent link', async () => {
  await renderPollSet();

  await chooseAction('More actions', 'Permanent link');
  await pressControl('Create link');

  expect(await screen.findByLabelText(/^QR code for .+\/p\/./)).toBeOnTheScreen();
});

test('starts a session without a deck', async () => {
  await renderPollSet();

  await pressControl('Start session');

  expect(await screen.findByLabelText('0 people connected')).toBeOnTheScreen();
});
