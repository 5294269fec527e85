import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';

import { createFakeDeviceDependencies } from '../../../dev/fakes/createFakeDeviceDependencies';
import { waitUntil } from '../../../dev/waitUntil';
import { findLiveSession } from '../../../functions/src/sessions/sessionLookup';
import { createReadyDeck } from '../../../test/support/decks';
import { renderApp } from '../../../test/support/jest/renderApp';
import { pressControl } from '../../../test/support/jest/screenSteps';
import { createPoll, createPollSet } from '../../../test/support/polls';
import { createPresenter } from '../../../test/support/presenters';
import { getAccountDirectories } from '../../services/accountDirectories';

async function renderDeckDetail() {
  const presenter = await createPresenter();
  const { deckId, revisionId } = await createReadyDeck(presenter);
  const device = createFakeDeviceDependencies();
  await renderApp({
    account: presenter,
    device,
    route: { name: 'DeckDetail', params: { deckId } },
  });
  return { presenter, revisionId, device };
}

it('starts a talk in one tap', async () => {
  await renderDeckDetail();

  await pressControl('Start session');

  expect(await screen.findByText('1 / 3')).toBeOnTheScreen();
});

it('saves the slides to the device before the talk starts', async () => {
  const { presenter, revisionId, device } = await renderDeckDetail();
  const { documentDirectory } = getAccountDirectories(device.fileSystem, presenter.uid);
  const lastImagePath = `${documentDirectory}/slides/${revisionId}/2.webp`;

  await waitUntil(() => device.fileSystem.hasPath(lastImagePath));

  expect(device.fileSystem.readFile(lastImagePath).subarray(8, 12).toString()).toBe('WEBP');
});

it('does not offer a survey for a deck without polls', async () => {
  await renderDeckDetail();

  await pressControl('Session options');

  expect(await screen.findByRole('radio', { name: /^Self-paced survey/ })).toBeDisabled();
});

it('opens a survey with a closing date and a required student id', async () => {
  const presenter = await createPresenter();
  const pollSetId = await createPollSet(presenter);
  await createPoll(presenter, pollSetId);
  await renderApp({ account: presenter, route: { name: 'PollSet', params: { pollSetId } } });

  await pressControl('Session options');
  await pressControl(/^Self-paced survey/, 'radio');
  await pressControl('Closing date', 'switch');
  await pressControl('One day later');
  await pressControl('Student ID', 'radio');
  await pressControl('Open survey');

  await screen.findByRole('button', { name: 'End survey' });
  const session = await findLiveSession(pollSetId);
  expect(session).toMatchObject({ mode: 'survey', identityRequirement: 'studentId' });
  expect(session?.closesAt).toBeGreaterThan(addHours(addDays(Date.now(), 8), -1).getTime());
});
