import type { Locator, Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import {
  expectAnswerAccepted,
  selectTab,
  sendChoices,
  sendTextAnswer,
  submitFeedbackForm,
  submitLeadForm,
  waitUntilJoined,
} from '../support/audiencePage';
import { expect, test, type Fixtures } from '../support/browser/fixtures';
import { addPollToSet, type PollInput } from '../support/browser/pollEditor';
import { createPollSet } from '../support/polls';
import { createPresenter } from '../support/presenters';
import {
  endSessionOnRemote,
  openPollOnRemote,
  pressNextSlide,
  readJoinCode,
  selectRemoteTab,
  waitForRemote,
} from '../support/remotePage';
import { getRemoteRoute, startTalk } from '../support/talks';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function createPollsInEditor(openApp: Fixtures['openApp'], polls: PollInput[]) {
  const presenter = await createPresenter({ plan: 'pro' });
  const route = { name: 'PollSet', params: { pollSetId: await createPollSet(presenter) } };
  const app = await openApp(presenter, { route });
  for (const poll of polls) await addPollToSet(app, poll);
  return app;
}

async function openJoinLink(app: Page, openWebPage: Fixtures['openWebPage']): Promise<Page> {
  return openWebPage(`/j/${await readJoinCode(await waitForRemote(app))}`);
}

async function openSummary(app: Page): Promise<Locator> {
  await endSessionOnRemote(app);
  return app.getByTestId('summary-screen');
}

async function downloadCsv(app: Page, kindName: string) {
  await pressButton(app, 'Export CSV');
  const download = app.waitForEvent('download');
  await app.getByRole('button', { name: new RegExp(`^${kindName}`) }).click();
  return parse(await readFile(await (await download).path()), { bom: true, columns: true });
}

test('a rating and a word cloud go from the editor to the summary', async ({
  openApp,
  openWebPage,
}) => {
  const app = await createPollsInEditor(openApp, [
    { type: 'rating', question: 'How was the sprint?' },
    { type: 'open', question: 'One word for it?', isWordCloud: true },
  ]);
  await pressButton(app, 'Start session');
  const participant = await waitUntilJoined(await openJoinLink(app, openWebPage));

  await openPollOnRemote(app, 'How was the sprint?');
  await sendChoices(participant, '4 stars');
  await expectAnswerAccepted(participant);
  await openPollOnRemote(app, 'One word for it?');
  await sendTextAnswer(participant, '  Focused! ');
  await expectAnswerAccepted(participant);

  const summary = await openSummary(app);
  await expect(summary.getByLabel('Average 4 out of 5')).toBeVisible();
  await expect(summary.getByLabel('focused: 1 answer')).toBeVisible();
});

test("a quiz gives each student's answer and score in the summary and the CSV", async ({
  openApp,
  openWebPage,
}) => {
  const app = await createPollsInEditor(openApp, [
    {
      question: 'Which makes ATP?',
      options: ['Nucleus', 'Mitochondria'],
      quiz: { correctChoices: [1] },
    },
  ]);
  await pressButton(app, 'Session options');
  await app.getByRole('radio', { name: 'Student ID' }).click();
  await pressButton(app, 'Go live');
  const participant = await openJoinLink(app, openWebPage);
  await participant.getByRole('textbox', { name: 'Student ID' }).fill('S-4021');
  await pressButton(participant, 'Join');
  await waitUntilJoined(participant);

  await openPollOnRemote(app, 'Which makes ATP?');
  await sendChoices(participant, 'Mitochondria');
  await app.getByText('1 of 1 answered').waitFor();
  await app.getByRole('button', { name: /^Reveal/ }).click();
  await expect(participant.getByText(/^Correct/).first()).toBeVisible();

  await expect((await openSummary(app)).getByText('S-4021')).toBeVisible();
  expect(await downloadCsv(app, 'Participants')).toMatchObject([
    {
      'Student ID': 'S-4021',
      '1. Which makes ATP?': 'Mitochondria',
      Score: expect.stringMatching(/^[1-9]\d{2,3}$/),
    },
  ]);
});

test('a survey goes from the editor to the summary', async ({ openApp, openWebPage }) => {
  const app = await createPollsInEditor(openApp, [
    { type: 'truefalse', question: 'Was the pace right?', showResultsToAudience: false },
    { type: 'open', question: 'What should change?' },
  ]);
  await pressButton(app, 'Session options');
  await app.getByRole('radio', { name: /Self-paced survey/ }).click();
  await pressButton(app, 'Open survey');
  const participant = await waitUntilJoined(await openJoinLink(app, openWebPage));

  await sendChoices(participant, 'True');
  await expectAnswerAccepted(participant);
  await participant.reload();
  await sendTextAnswer(participant, 'More examples');
  await app.getByText('More examples').waitFor();

  const summary = await openSummary(app);
  await expect(summary.getByText('1 answer · 100% response rate')).toHaveCount(2);
});

test("a reaction shows in the room's engagement and on its slide in the summary", async ({
  openApp,
  openWebPage,
}) => {
  const talk = await startTalk();
  const app = await openApp(talk.presenter, { route: getRemoteRoute(talk) });
  const participant = await waitUntilJoined(await openJoinLink(app, openWebPage));

  await pressNextSlide(app);
  await participant.getByText('Slide 2 of 3').first().waitFor();
  await participant.getByRole('button', { name: /^Insight/ }).click();
  await expect(app.getByLabel('Insight: 1')).toBeVisible();
  await selectRemoteTab(app, 'Audience');
  await expect(app.getByText('100%')).toBeVisible();

  const summary = await openSummary(app);
  await expect(summary.getByText('Most activity: slide 2')).toBeVisible();
  await expect(summary.getByLabel('Insight: 1')).toBeVisible();
});

test('feedback from the ended page shows in the summary', async ({ openApp, openWebPage }) => {
  const talk = await startTalk();
  const app = await openApp(talk.presenter, { route: getRemoteRoute(talk) });
  const participant = await waitUntilJoined(await openJoinLink(app, openWebPage));
  await openSummary(app);

  await submitFeedbackForm(participant, 5, 'Best talk of the day');

  await pressButton(app, '1 comment');
  await expect(app.getByText('Best talk of the day')).toBeVisible();
});

test('acceptance 9: a lead from the audience page appears in Leads', async ({
  openApp,
  openWebPage,
}) => {
  const talk = await startTalk();
  const participant = await waitUntilJoined(await openWebPage(`/j/${talk.code}`));
  const app = await openApp(talk.presenter);
  await app.getByRole('tab', { name: 'Leads' }).click();

  await selectTab(participant, 'Keep in touch');
  await submitLeadForm(participant, { name: 'Sam', email: 'Sam@Example.com ' });

  await expect(app.getByTestId('lead-row')).toContainText('sam@example.com');
});
