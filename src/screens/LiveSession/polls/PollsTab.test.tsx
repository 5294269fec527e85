import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderRemote, waitForSavedSlideImage } from '../../../../test/support/jest/remoteSteps';
import { pressControl, waitForTextToGo } from '../../../../test/support/jest/screenSteps';
import { answerPoll, joinSession } from '../../../../test/support/participants';
import { createPoll, createPollSet, type PollFields } from '../../../../test/support/polls';
import { createPresenter } from '../../../../test/support/presenters';
import { getSession, openPoll, startSession } from '../../../../test/support/sessions';
import { storeOpenAnswers, storeResults } from '../../../../test/support/storedResults';
import { startTalk, waitForRoomSlide } from '../../../../test/support/talks';
import { ANSWER_PAGE_SIZE } from './OpenAnswers';
import { PollRow } from './PollRow';

// The real component, wrapped so that a test can count its renders.
jest.mock('./PollRow', () => ({ PollRow: jest.fn(jest.requireActual('./PollRow').PollRow) }));

/** The remote of a talk whose first poll is open, with a participant for each of `names`. */
async function renderOpenPoll(names: string[], ...polls: PollFields[]) {
  const talk = await startTalk({ polls });
  const runId = await openPoll(talk.presenter, talk, talk.polls[0].id);
  const participants = await Promise.all(names.map((name) => joinSession(talk, name)));
  await renderRemote(talk);
  const submitAnswers = (...answers: (number[] | string)[]) =>
    Promise.all(answers.map((answer, index) => answerPoll(participants[index], runId, answer)));
  return { talk, submitAnswers };
}

it('offers a poll at its slide, and opens it only when asked', async () => {
  const talk = await startTalk({ polls: [{ afterSlideIndex: 1 }] });
  await renderRemote(talk);

  await pressControl('Next slide');
  await screen.findByText('Poll for this slide');
  await waitForRoomSlide(talk, 1);
  expect((await getSession(talk)).runs).toEqual([]);
  await pressControl(/^Open poll/);

  await screen.findByRole('button', { name: 'Close poll' });
  expect((await getSession(talk)).runs).toMatchObject([
    { state: 'open', options: ['Every day', 'Every week', 'Once a month'] },
  ]);
});

it('shows 2 (100%) when two people pick the second option', async () => {
  const { submitAnswers } = await renderOpenPoll(['Ana', 'Ben'], {});

  await submitAnswers([1], [1]);

  expect(await screen.findByLabelText('Every week: 2 (100%)')).toBeOnTheScreen();
  expect(screen.getByText('2 of 2 answered')).toBeOnTheScreen();
});

it('does not count a second answer from the same person', async () => {
  const { submitAnswers } = await renderOpenPoll(['Ana'], {});
  await submitAnswers([1]);

  await expect(submitAnswers([0])).rejects.toMatchObject({ code: 'permission-denied' });
  await pressControl('Close poll');

  await screen.findByText('Closed');
  expect(await screen.findByLabelText('Every week: 1 (100%)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Every day: 0 (0%)')).toBeOnTheScreen();
});

it('does not render the list of polls again for a vote', async () => {
  const renderPollRow = jest.mocked(PollRow).mockClear();
  const { submitAnswers } = await renderOpenPoll(['Ana'], {}, { question: 'Another poll' });
  await screen.findByText('Another poll');
  await screen.findByText('0 of 1 answered');
  await screen.findByLabelText(/^Elapsed time \d/);
  await waitForSavedSlideImage();
  expect(renderPollRow).toHaveBeenCalled();
  renderPollRow.mockClear();

  await submitAnswers([1]);
  await screen.findByLabelText('Every week: 1 (100%)');

  expect(renderPollRow).not.toHaveBeenCalled();
});

it('replaces the open poll when another is opened', async () => {
  const { talk } = await renderOpenPoll([], {}, { question: 'Another poll' });

  await pressControl(/^Another poll/);
  await pressControl('Open poll: Another poll');

  await screen.findByRole('heading', { name: 'Another poll' });
  expect((await getSession(talk)).activePollId).toBe(talk.polls[1].id);
});

it('offers a poll that is written on the spot', async () => {
  await renderRemote(await startTalk());

  await pressControl('New poll');
  fireEvent.changeText(await screen.findByLabelText('Question'), 'Coffee break now?');
  await pressControl('True/false', 'radio');
  await pressControl('Save poll');

  expect(await screen.findByRole('button', { name: 'Open poll: Coffee break now?' })).toBeEnabled();
});

it('hides the results from the room', async () => {
  const { talk } = await renderOpenPoll([], {});

  await pressControl('Hide results');

  await screen.findByRole('button', { name: 'Show results' });
  expect((await getSession(talk)).runs[0].areResultsShown).toBe(false);
});

it('starts from no votes when a poll is run again', async () => {
  const { submitAnswers } = await renderOpenPoll(['Ana'], {});
  await submitAnswers([1]);
  await screen.findByLabelText('Every week: 1 (100%)');

  await pressControl('Close poll');
  await pressControl(/^Run again/);

  expect(await screen.findByLabelText('Every week: 0 (0%)')).toBeOnTheScreen();
});

it('takes a closed poll off the room’s screens at the next slide', async () => {
  const { talk } = await renderOpenPoll([], {});
  await pressControl('Close poll');
  await screen.findByText('Closed');

  await pressControl('Next slide');

  await waitForTextToGo('Closed');
  expect((await getSession(talk)).runs).toEqual([]);
});

it('hides an open answer', async () => {
  const { submitAnswers } = await renderOpenPoll(['Ana'], { type: 'open' });
  await submitAnswers('Buy my course');

  await pressControl('Hide answer: Buy my course');

  expect(await screen.findByText('Hidden from the room')).toBeOnTheScreen();
});

it('loads the next page of open answers at the end of the list', async () => {
  const answerCount = ANSWER_PAGE_SIZE + 1;
  const talk = await startTalk({ polls: [{ type: 'open' }] });
  const runId = await openPoll(talk.presenter, talk, talk.polls[0].id);
  await storeOpenAnswers({ ...talk, runId }, answerCount);
  await storeResults({ ...talk, runId }, { responseCount: answerCount });
  await renderRemote(talk);
  await pressControl('All answers');
  const getList = () => screen.getByTestId('answer-list');
  await waitFor(() => expect(getList().props.data).toHaveLength(ANSWER_PAGE_SIZE));

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getList().props.data).toHaveLength(answerCount));
});

it('shows the average of a rating', async () => {
  const { submitAnswers } = await renderOpenPoll(['Ana', 'Ben'], { type: 'rating' });

  await submitAnswers([3], [4]);

  expect(await screen.findByLabelText('Average 4.5 out of 5')).toBeOnTheScreen();
});

it('lists the words of a cloud with their counts for screen readers', async () => {
  const { submitAnswers } = await renderOpenPoll(['Ana', 'Ben'], {
    type: 'open',
    isWordCloud: true,
  });

  await submitAnswers('Trust', ' trust');

  expect(await screen.findByLabelText(/^trust: 2 answers$/i)).toBeOnTheScreen();
});

it('reveals a quiz and shows the leaderboard', async () => {
  const quiz = { correctChoices: [1], timeLimitSeconds: null };
  const { submitAnswers } = await renderOpenPoll(['Ana', 'Ben'], { quiz });
  await submitAnswers([0], [1]);

  await pressControl('Reveal answer');

  expect(await screen.findByLabelText(/^Rank 1: Ben, /)).toBeOnTheScreen();
});

it('shows a quiz as closed once its time is up', async () => {
  await renderOpenPoll([], { quiz: { correctChoices: [1], timeLimitSeconds: 5 } });

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Close poll' })).toBeNull();
});

describe('without a deck', () => {
  async function startPollSetSession(mode: 'live' | 'survey') {
    const presenter = await createPresenter();
    const pollSetId = await createPollSet(presenter);
    await createPoll(presenter, pollSetId, { question: 'First poll' });
    const lastPoll = await createPoll(presenter, pollSetId, { type: 'truefalse' });
    return { presenter, lastPoll, ...(await startSession(presenter, pollSetId, { mode })) };
  }

  it('offers the first poll in place of slide controls', async () => {
    await renderRemote(await startPollSetSession('live'));

    expect(await screen.findByRole('button', { name: 'Open poll: First poll' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next slide' })).toBeNull();
  });

  it('shows live results for every poll of a survey', async () => {
    const survey = await startPollSetSession('survey');
    await renderRemote(survey);

    await answerPoll(await joinSession(survey), survey.lastPoll.id, [0]);

    expect(await screen.findByLabelText('True: 1 (100%)')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'First poll' })).toBeOnTheScreen();
  });
});
