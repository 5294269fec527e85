import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';

import { waitUntil } from '../../../dev/waitUntil';
import { createReadyDeck, getDeck } from '../../../test/support/decks';
import {
  answerDialog,
  chooseAction,
  getRowTitles,
  typeText,
} from '../../../test/support/jest/librarySteps';
import { renderApp } from '../../../test/support/jest/renderApp';
import { pressControl, selectTab } from '../../../test/support/jest/screenSteps';
import {
  countDecks,
  createListedDecks,
  getPolls,
  markDeckFailed,
  markDeckProcessing,
} from '../../../test/support/library';
import { createPoll, createPollSet } from '../../../test/support/polls';
import { createPresenter, signInPresenter } from '../../../test/support/presenters';
import { startSession } from '../../../test/support/sessions';

async function renderLibrary() {
  const presenter = await createPresenter();
  const deck = await createReadyDeck(presenter, { title: 'Café economics', pageCount: 2 });
  const pollSetId = await createPollSet(presenter, 'Team retro');
  const poll = await createPoll(presenter, pollSetId);
  const app = await renderApp({ account: presenter });
  await screen.findByText('Team retro');
  return { ...app, presenter, deck, pollSetId, poll };
}

const expectTitles = (expectedTitles: string[]) =>
  waitFor(() => expect(getRowTitles('library-row')).toEqual(expectedTitles));

const pullToRefresh = () =>
  screen.getByTestId('library-list').props.refreshControl.props.onRefresh();

test('an empty library offers Import deck and New poll set', async () => {
  await renderApp({ account: await createPresenter() });

  expect(await screen.findByRole('button', { name: 'Import deck' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New poll set' })).toBeOnTheScreen();
});

test('lists decks and poll sets with their size and status, newest first', async () => {
  await renderLibrary();

  await expectTitles(['Team retro', 'Café economics']);
  expect(screen.getByText('Ready · 2 slides · Added today')).toBeOnTheScreen();
  expect(screen.getByText('Poll set · 1 poll · Added today')).toBeOnTheScreen();
});

test('a started deck moves to the top and can be resumed', async () => {
  const { presenter, deck } = await renderLibrary();

  await startSession(presenter, deck.deckId);

  expect(await screen.findByText('Ready · 2 slides · Used today')).toBeOnTheScreen();
  await expectTitles(['Café economics', 'Team retro']);
  expect(await screen.findByRole('button', { name: /^Resume/ })).toBeOnTheScreen();
});

test('a row follows its deck from processing to failed', async () => {
  const { deck } = await renderLibrary();

  await markDeckProcessing(deck, 40);
  expect(await screen.findByText('Processing · 2 of 40')).toBeOnTheScreen();

  await markDeckFailed(deck, 'passwordProtected');
  expect(await screen.findByText('Failed · Retry or delete')).toBeOnTheScreen();
  expect(screen.getByText('Password protected')).toBeOnTheScreen();
});

test('each tab lists one kind of item', async () => {
  await renderLibrary();

  await selectTab('Decks');
  await expectTitles(['Café economics']);
  await selectTab('Poll sets');
  await expectTitles(['Team retro']);
});

test('search ignores case and accents, and says when nothing matches', async () => {
  await renderLibrary();
  await pressControl('Search library');
  await screen.findByPlaceholderText('Search library');

  await typeText('Search library', 'CAFE');
  await expectTitles(['Café economics']);

  await typeText('Search library', 'quantum');
  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

test('renames a deck', async () => {
  const { deck } = await renderLibrary();

  await chooseAction('More actions for Café economics', 'Rename');
  await typeText('Title', '  Tea economics ');
  await answerDialog('Rename deck', 'Save');

  await expectTitles(['Team retro', 'Tea economics']);
  expect((await getDeck(deck.deckId)).title).toBe('Tea economics');
});

test('refuses a blank title beside the field', async () => {
  await renderLibrary();

  await chooseAction('More actions for Team retro', 'Rename');
  await typeText('Title', '   ');
  await pressControl('Save');

  expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
});

test('duplicates a poll set with its polls and opens the copy', async () => {
  const { pollSetId, poll } = await renderLibrary();

  await chooseAction('More actions for Team retro', 'Duplicate');
  await answerDialog('Duplicate poll set', 'Duplicate');

  expect(await screen.findByRole('heading', { name: 'Team retro (copy)' })).toBeOnTheScreen();
  expect(await screen.findByText(poll.question)).toBeOnTheScreen();
  expect(await getPolls(pollSetId)).toEqual([poll]);
});

test('deletes a deck only after confirmation', async () => {
  const { presenter } = await renderLibrary();

  await chooseAction('More actions for Café economics', 'Delete deck');
  await answerDialog('Delete this deck?', 'Cancel');
  expect(await countDecks(presenter)).toBe(1);

  await chooseAction('More actions for Café economics', 'Delete deck');
  await answerDialog('Delete this deck?', 'Delete');
  await expectTitles(['Team retro']);
});

test('pulling to refresh without a network says so and keeps the list', async () => {
  const { dependencies } = await renderLibrary();
  await disableNetwork(dependencies.firebase.firestore);

  pullToRefresh();

  expect(await screen.findByText(/^Can’t reach Cuelight/)).toBeOnTheScreen();
  await expectTitles(['Team retro', 'Café economics']);
});

test('opens offline from the device’s cache after a restart', async () => {
  const { presenter, deck, pollSetId } = await renderLibrary();
  // Titles would also match the previous test's cache, whose throttled write can arrive late.
  await waitUntil(async () => {
    const cache = await AsyncStorage.getItem('queryCache');
    return [presenter.email, deck.deckId, pollSetId].every((value) => cache?.includes(value));
  });
  await screen.unmountAsync();
  const firebase = await signInPresenter(presenter);
  await disableNetwork(firebase.firestore);

  await renderApp({ account: presenter, overrides: { firebase } });

  await expectTitles(['Team retro', 'Café economics']);
});

test('renders only the first rows of 500 decks, and search reaches the last', async () => {
  const presenter = await createPresenter({ plan: 'pro' });
  await createListedDecks(presenter, 500);
  await renderApp({ account: presenter });
  await screen.findByText('Lecture 500');
  expect(screen.getAllByTestId('library-row').length).toBeLessThan(50);

  await pressControl('Search library');
  await screen.findByPlaceholderText('Search library');
  await typeText('Search library', 'Lecture 1');

  expect(await screen.findByText('Lecture 1')).toBeOnTheScreen();
});
