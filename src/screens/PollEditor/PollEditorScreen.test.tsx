import { getPollsPath } from '@cuelight/domain/firestorePaths';
import { screen, waitFor } from '@testing-library/react-native';
import { deleteDoc, doc } from 'firebase/firestore';

import { createFakeDeviceDependencies } from '../../../dev/fakes/createFakeDeviceDependencies';
import { answerDialog, chooseAction, typeText } from '../../../test/support/jest/librarySteps';
import { renderApp } from '../../../test/support/jest/renderApp';
import { pressControl, waitForTextToGo } from '../../../test/support/jest/screenSteps';
import { getPolls, getPollSet } from '../../../test/support/library';
import { createPoll, createPollSet, type PollFields } from '../../../test/support/polls';
import { createPresenter } from '../../../test/support/presenters';

/** Opens the editor on a stored poll with `pollFields`, or on a new poll without them. */
async function renderEditor(pollFields?: PollFields) {
  const presenter = await createPresenter();
  const pollSetId = await createPollSet(presenter);
  const pollId = pollFields && (await createPoll(presenter, pollSetId, pollFields)).id;
  const device = createFakeDeviceDependencies();
  const route = { name: 'PollEditor', params: { pollSetId, pollId } };
  await renderApp({ account: presenter, device, route });
  await screen.findByLabelText('Question');

  /** Saves, waits for the editor to close, and returns the set's stored polls. */
  async function savePoll() {
    await pressControl('Save poll');
    await waitForTextToGo('Save poll');
    return getPolls(pollSetId);
  }
  return { presenter, pollSetId, pollId, device, savePoll };
}

const getFieldError = (label: string) => screen.getByLabelText(label).props.accessibilityHint;

const expectFieldError = (label: string, expectedError: string | undefined) =>
  waitFor(() => expect(getFieldError(label)).toBe(expectedError));

async function toggleSwitch(name: string, isCheckedAfterwards: boolean) {
  await pressControl(name, 'switch');
  await screen.findByRole('switch', { name, checked: isCheckedAfterwards });
}

async function selectChoice(name: string, role = 'radio') {
  await pressControl(name, role);
  await screen.findByRole(role, { name, checked: true });
}

test('creates a multiple-choice poll that is anonymous and shows results by default', async () => {
  const { pollSetId, savePoll } = await renderEditor();

  await typeText('Question', ' Tea or coffee? ');
  await typeText('Option 1', 'Tea ');
  await typeText('Option 2', 'Coffee');
  await pressControl('Add option');
  await typeText('Option 3', 'Neither');

  expect(await savePoll()).toMatchObject([
    {
      type: 'multi',
      question: 'Tea or coffee?',
      options: ['Tea', 'Coffee', 'Neither'],
      allowMultiple: false,
      hasAnonymousResults: true,
      showResultsToAudience: true,
    },
  ]);
  expect((await getPollSet(pollSetId)).pollCount).toBe(1);
});

test.each([
  ['True/false', { type: 'truefalse', options: ['True', 'False'] }],
  ['Open', { type: 'open', options: [], isWordCloud: false }],
  ['Rating', { type: 'rating', options: ['1', '2', '3', '4', '5'] }],
])('stores a %s poll with its fixed options', async (typeLabel, expectedFields) => {
  const { savePoll } = await renderEditor({});

  await selectChoice(typeLabel);

  expect(await savePoll()).toMatchObject([expectedFields]);
});

test('an open poll can be shown as a word cloud', async () => {
  const { savePoll } = await renderEditor({ type: 'open' });

  await selectChoice('Word cloud');

  expect(await savePoll()).toMatchObject([{ isWordCloud: true }]);
});

test('stores the three switches without counting the edited poll again', async () => {
  const { pollSetId, savePoll } = await renderEditor({});

  await toggleSwitch('Allow multiple answers', true);
  await toggleSwitch('Anonymous results', false);
  await toggleSwitch('Show results to audience', false);

  expect(await savePoll()).toMatchObject([
    { allowMultiple: true, hasAnonymousResults: false, showResultsToAudience: false },
  ]);
  expect((await getPollSet(pollSetId)).pollCount).toBe(1);
});

test('a cleared option is refused beside that field until it is filled', async () => {
  const { pollSetId } = await renderEditor({ options: ['Tea', 'Coffee', 'Water'] });

  await typeText('Option 2', '');
  await pressControl('Save poll');

  await expectFieldError('Option 2', 'This can’t be empty.');
  expect(getFieldError('Option 1')).toBeUndefined();
  expect(await getPolls(pollSetId)).toMatchObject([{ options: ['Tea', 'Coffee', 'Water'] }]);
  await typeText('Option 2', 'Juice');
  await expectFieldError('Option 2', undefined);
});

test('reports a long question, a long option and a repeated option together', async () => {
  await renderEditor({ options: ['Tea', 'Coffee', 'Water'] });

  await typeText('Question', 'q'.repeat(201));
  await typeText('Option 2', 'o'.repeat(81));
  await typeText('Option 3', 'Tea');
  await pressControl('Save poll');

  await expectFieldError('Question', 'Use at most 200 characters.');
  await expectFieldError('Option 2', 'Use at most 80 characters.');
  await expectFieldError('Option 3', 'Another option already says this.');
});

test('offers no ninth option', async () => {
  await renderEditor({ options: [...'ABCDEFGH'] });

  expect(screen.queryByRole('button', { name: 'Add option' })).toBeNull();
});

test('the last two options cannot be removed', async () => {
  await renderEditor({ options: ['Tea', 'Coffee', 'Water'] });

  await pressControl('Remove option 1');

  await waitFor(() => expect(screen.queryByDisplayValue('Tea')).toBeNull());
  expect(screen.queryByRole('button', { name: /^Remove option/ })).toBeNull();
});

test('a quiz says that it shows names and needs a correct answer', async () => {
  await renderEditor({});

  await toggleSwitch('Quiz', true);
  await pressControl('Save poll');

  expect(await screen.findByText('Mark at least one correct answer.')).toBeOnTheScreen();
  expect(screen.getByText('A quiz shows names.')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Anonymous results', checked: false })).toBeDisabled();
});

test('stores a quiz’s correct answer and time limit', async () => {
  const { savePoll } = await renderEditor({});

  await toggleSwitch('Quiz', true);
  await selectChoice('Option 2 is correct', 'checkbox');
  await selectChoice('30 s');

  expect(await savePoll()).toMatchObject([
    { hasAnonymousResults: false, quiz: { correctChoices: [1], timeLimitSeconds: 30 } },
  ]);
});

test('the correct answer follows its option when the option is moved', async () => {
  const quiz = { correctChoices: [2], timeLimitSeconds: null };
  const { savePoll } = await renderEditor({ options: ['Tea', 'Coffee', 'Water'], quiz });

  await chooseAction('Reorder option 3', 'Move up');
  await screen.findByRole('checkbox', { name: 'Option 2 is correct', checked: true });

  expect(await savePoll()).toMatchObject([
    { options: ['Tea', 'Water', 'Coffee'], quiz: { correctChoices: [1] } },
  ]);
});

test('leaving an edited form asks first, and Keep editing keeps the text', async () => {
  await renderEditor();
  await typeText('Option 1', 'Tea');

  await pressControl('Back');
  await answerDialog('Discard your changes?', 'Keep editing');

  expect(screen.getByDisplayValue('Tea')).toBeOnTheScreen();
});

test('leaving an unchanged form does not ask', async () => {
  await renderEditor({});

  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('a save that fails offline keeps the form and succeeds later', async () => {
  const { device, savePoll } = await renderEditor({});
  await typeText('Question', 'Still here?');

  device.networkMonitor.setOnline(false);
  await pressControl('Save poll');
  await screen.findByText(/^Not saved yet\. Can’t reach Cuelight/);
  device.networkMonitor.setOnline(true);

  expect(await savePoll()).toMatchObject([{ question: 'Still here?' }]);
});

test('edits survive the poll’s deletion on another device', async () => {
  const { presenter, pollSetId, pollId, savePoll } = await renderEditor({});
  await typeText('Question', 'Still here?');

  await deleteDoc(doc(presenter.firestore, `${getPollsPath(pollSetId)}/${pollId}`));

  expect(await savePoll()).toMatchObject([{ question: 'Still here?' }]);
});
