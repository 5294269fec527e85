import { revealQuizOperation, setResultsShownOperation } from '@cuelight/domain/operations/polls';
import type { Page } from '@playwright/test';
import {
  expectAnswerAccepted,
  getResultBar,
  selectTab,
  sendChoices,
  sendTextAnswer,
} from '../support/audiencePage';
import { getRunCounts, openNewPoll, startSurvey, startTalk } from '../support/audienceSessions';
import { expectNoAxeViolations, getAnnouncement } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { storeResponses } from '../support/liveServer';
import { answerPoll, joinSession } from '../support/participants';

const ONE_HOUR_MS = 3_600_000;

function getWordPosition(page: Page, word: string): Promise<string> {
  return page.locator('svg text', { hasText: word }).evaluate((text) => text.style.transform);
}

test('offers no second vote after a reload, and the next poll works', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  await openNewPoll(talk);
  const page = await openWebPage(talk.joinPath);
  await sendChoices(page, 'Every week');
  await expectAnswerAccepted(page);

  await page.reload();
  await expect(page.getByText('Already answered')).toBeVisible();
  await openNewPoll(talk, { type: 'truefalse' });
  await sendChoices(page, 'False');

  await expect(getResultBar(page, 'False')).toContainText('1 (100%)');
});

test('announces a new poll to screen readers', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  const page = await openWebPage(talk.joinPath);
  await expect(page.getByRole('tab', { name: 'Poll' })).toBeVisible();

  await openNewPoll(talk, { question: 'Tabs or spaces?' });

  await expect(getAnnouncement(page, 'New poll: Tabs or spaces?')).toBeAttached();
});

test('answers a named poll with several choices from the keyboard alone', async ({
  openWebPage,
}) => {
  const talk = await startTalk({ pageCount: 0, settings: { identityRequirement: 'name' } });
  const run = await openNewPoll(talk, { allowMultiple: true, hasAnonymousResults: false });
  const page = await openWebPage(talk.joinPath);
  await page.getByLabel('Your name').fill('Team Otter');
  await page.keyboard.press('Enter');
  await expect(page.getByText('the presenter sees your name (Team Otter)')).toBeVisible();

  await page.getByRole('tab', { name: 'Poll' }).focus();
  for (const key of [
    'ArrowRight',
    'ArrowLeft',
    'Tab',
    'Tab',
    'Space',
    'Tab',
    'Tab',
    'Space',
    'Tab',
    'Enter',
  ]) {
    await page.keyboard.press(key);
  }

  await expect.poll(() => getRunCounts(run)).toEqual([1, 0, 1]);
  await expect(page.getByRole('heading', { name: 'How often' })).toBeFocused();
});

test('shows hidden results only once the presenter shares them', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  const run = await openNewPoll(talk, { type: 'rating', showResultsToAudience: false });
  await storeResponses(run.sessionId, run.runId, [[4]]);
  const page = await openWebPage(talk.joinPath);
  await sendChoices(page, '4 stars');
  await expect(page.getByText('Results appear here if the presenter shares them')).toBeVisible();

  await talk.presenter.call(setResultsShownOperation, { ...run, areResultsShown: true });

  await expect(page.getByText('4.5', { exact: true })).toBeVisible();
});

test('keeps the words of a cloud in position as answers arrive, and lists them', async ({
  openWebPage,
}) => {
  const talk = await startTalk({ pageCount: 0 });
  const { sessionId, runId } = await openNewPoll(talk, { type: 'open', isWordCloud: true });
  await storeResponses(sessionId, runId, ['speed', 'trust']);
  const page = await openWebPage(talk.joinPath);
  await sendTextAnswer(page, 'speed');
  const termList = page.getByRole('list', { name: 'Most frequent answers' });
  await expect(termList.getByRole('listitem')).toHaveText(['speed: 2 answers', 'trust: 1 answer']);
  await expect(page.locator('svg text', { hasText: 'speed' })).toHaveCSS('font-size', '26px');
  const position = await getWordPosition(page, 'trust');

  await storeResponses(sessionId, runId, ['calm', '安心', '🚀']);

  await expect(page.locator('svg text')).toHaveCount(5);
  expect(await getWordPosition(page, 'trust')).toBe(position);
});

test('leaves a half-typed question on screen when a poll opens', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  const page = await openWebPage(talk.joinPath);
  await selectTab(page, 'Questions');
  await page.getByLabel('Ask a question').fill('What about');

  await openNewPoll(talk);

  await expect(page.getByRole('tab', { name: 'Poll open now' })).toBeVisible();
  await expect(page.getByLabel('Ask a question')).toBeFocused();
});

test('counts a quiz down by server time on a device whose clock is an hour ahead', async ({
  openWebPage,
}) => {
  const talk = await startTalk({ pageCount: 0 });
  await openNewPoll(talk, { quiz: { correctChoices: [0], timeLimitSeconds: 300 } });
  const page = await openWebPage('about:blank');
  await page.clock.install({ time: Date.now() + ONE_HOUR_MS });

  await page.goto(talk.joinPath);
  await expect(page.getByRole('timer')).toHaveText(/^[23]\d\d s left$/);
  await page.clock.fastForward(300_000);

  await expect(page.getByText('This poll is closed')).toBeVisible();
});

test('reveals a wrong quiz answer with the correct one and the leaderboard', async ({
  openWebPage,
}) => {
  const talk = await startTalk({ pageCount: 0 });
  const run = await openNewPoll(talk, { quiz: { correctChoices: [0], timeLimitSeconds: null } });
  await answerPoll(await joinSession(talk, 'Team Heron'), run.runId, [0]);
  const page = await openWebPage(talk.joinPath);
  await page.getByRole('button', { name: 'Add your name' }).click();
  await page.getByLabel('Your name').fill('Team Otter');
  await page.getByRole('button', { name: 'Save name' }).click();
  await sendChoices(page, 'Every week');
  await expectAnswerAccepted(page);

  await talk.presenter.call(revealQuizOperation, run);

  await expect(page.getByText('Correct answer: \u2068Every day\u2069')).toBeVisible();
  const leaderboard = page.getByRole('list', { name: 'Leaderboard' });
  await expect(leaderboard.getByRole('listitem')).toHaveText([
    /Team Heron/,
    /Team Otter.*0 points/,
  ]);
  await expectNoAxeViolations(page);
});

test('continues a survey after a reload and finishes it', async ({ openWebPage }) => {
  const survey = await startSurvey([{}, { type: 'open', question: 'What slows you down?' }]);
  const page = await openWebPage(survey.joinPath);
  await sendChoices(page, 'Every day');
  await expectAnswerAccepted(page);

  await page.reload();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await sendTextAnswer(page, 'Flaky tests');
  await page.getByRole('button', { name: 'Finish' }).click();

  await expect(page.getByText('Thanks for taking part')).toBeVisible();
  await expect(page.getByText('2 of 2 answered')).toBeVisible();
});
