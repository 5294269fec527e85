import { MAX_QUESTIONS_PER_MINUTE } from '@cuelight/domain/limits';
import { setQuestionStateOperation } from '@cuelight/domain/operations/questions';
import { setParticipantBlockedOperation } from '@cuelight/domain/operations/sessions';
import type { QuestionState } from '@cuelight/domain/questions';
import { getAdminFirestore } from '../../functions/src/core/firebaseAdmin';
import {
  clickUpvote,
  getQuestionRows,
  selectTab,
  sendQuestion,
  sendTextAnswer,
  submitLeadForm,
  waitUntilJoined,
} from '../support/audiencePage';
import {
  listSessionDocuments,
  openNewPoll,
  startTalk,
  type Talk,
} from '../support/audienceSessions';
import { expectNoAxeViolations } from '../support/browser/accessibility';
import { expect, test } from '../support/browser/fixtures';
import { askQuestion, joinSession, upvoteQuestion } from '../support/participants';

async function setOnlyQuestionState(talk: Talk, state: QuestionState): Promise<void> {
  const [{ id: questionId }] = await listSessionDocuments(talk, 'questions');
  const { sessionId } = talk;
  await talk.presenter.call(setQuestionStateOperation, { sessionId, questionId, state });
}

async function listLeads({ sessionId }: Talk) {
  const leads = getAdminFirestore().collection('leads').where('sessionId', '==', sessionId);
  return (await leads.get()).docs.map((snapshot) => snapshot.data());
}

test('shows a held question to its author only, until it is approved', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0, settings: { requiresQuestionApproval: true } });
  const author = await openWebPage(talk.joinPath);
  await sendQuestion(author, 'How do you roll back?');
  await expect(getQuestionRows(author)).toContainText('Waiting for approval');
  const neighbour = await openWebPage(talk.joinPath);
  await selectTab(neighbour, 'Questions');
  await expect(neighbour.getByText('No questions yet')).toBeVisible();

  await setOnlyQuestionState(talk, 'visible');

  await expect(getQuestionRows(neighbour)).toContainText('How do you roll back?');
});

test('counts one upvote and one report of a question', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  await askQuestion(await joinSession(talk), 'How do you roll back?');
  const page = await openWebPage(talk.joinPath);
  await selectTab(page, 'Questions');

  await clickUpvote(page, 'roll back');
  await clickUpvote(page, 'roll back');
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Report question' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Report question' }).click();

  await expect
    .poll(() => listSessionDocuments(talk, 'questions'))
    .toMatchObject([{ upvotes: 1, reportCount: 1 }]);
});

test('does not reorder the list under a finger', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  const author = await joinSession(talk);
  const olderId = await askQuestion(author, 'Older');
  await askQuestion(author, 'Newer');
  const page = await openWebPage(talk.joinPath, { hasTouch: true });
  await selectTab(page, 'Questions');
  await getQuestionRows(page, 'Newer').dispatchEvent('touchstart');

  await upvoteQuestion(author, olderId);

  await expect(getQuestionRows(page)).toHaveText([/^0Newer/, /^1Older/]);
  await getQuestionRows(page, 'Newer').dispatchEvent('touchend');
  await expect(getQuestionRows(page)).toHaveText([/^1Older/, /^0Newer/]);
});

test('keeps the text of a question that exceeds the rate limit', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  const page = await openWebPage(talk.joinPath);
  for (let number = 1; number <= MAX_QUESTIONS_PER_MINUTE; number++) {
    await sendQuestion(page, `Question ${number}`);
    await expect(getQuestionRows(page)).toHaveCount(number);
  }

  await sendQuestion(page, 'One too many');

  await expect(page.getByRole('list', { name: 'Not sent yet' })).toContainText(
    'One too manyYou can ask 5 questions a minute',
  );
});

test('tells a blocked participant, and lets them ask again once unblocked', async ({
  openWebPage,
}) => {
  const talk = await startTalk({ pageCount: 0 });
  const page = await openWebPage(talk.joinPath);
  await selectTab(page, 'Questions');
  const [{ id: participantId }] = await listSessionDocuments(talk, 'participants');
  const participant = { sessionId: talk.sessionId, participantId };
  await talk.presenter.call(setParticipantBlockedOperation, { ...participant, isBlocked: true });

  await sendQuestion(page, 'Can I still ask?');
  await expect(page.getByLabel('Ask a question')).toBeHidden();
  await expect(page.getByRole('alert')).toContainText('turned off your participation');
  await talk.presenter.call(setParticipantBlockedOperation, { ...participant, isBlocked: false });

  await expect(page.getByLabel('Ask a question')).toBeVisible();
});

test('acceptance 9: a lead needs a contact field, and is stored with a valid one', async ({
  openWebPage,
}) => {
  const talk = await startTalk({ pageCount: 0 });
  const page = await openWebPage(talk.joinPath);
  await selectTab(page, 'Keep in touch');

  await submitLeadForm(page, { name: 'Team Otter' });
  await expect(page.getByRole('alert')).toHaveText('Enter an e-mail address or a phone number.');
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toBeFocused();
  await submitLeadForm(page, {
    name: 'Team Otter',
    email: 'Otter@Example.com ',
    phone: '+44 (0)20 7946-0000',
  });

  await expect(page.getByText('Details sent')).toBeVisible();
  expect(await listLeads(talk)).toMatchObject([
    { email: 'otter@example.com', phone: '+442079460000' },
  ]);
});

test('shows markup in a title, poll, answer and question as text', async ({ openWebPage }) => {
  const markup = '</script><b id="injected">$&</b>';
  const talk = await startTalk({ pageCount: 0, title: markup });
  await openNewPoll(talk, { type: 'open', question: markup });
  const page = await openWebPage(talk.joinPath);

  await sendTextAnswer(page, markup);
  await expect(page.getByRole('listitem')).toHaveText(markup);
  await expect(page.getByRole('heading')).toHaveText([markup, markup]);
  await sendQuestion(page, markup);

  await expect(getQuestionRows(page)).toContainText(markup);
  await expect(page.locator('#injected')).toHaveCount(0);
});

test('listens to questions only while their tab is selected', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  const page = await openWebPage('about:blank');
  const listenRequests: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes('/Listen/')) listenRequests.push(request.postData() ?? '');
  });
  await page.goto(talk.joinPath);
  await waitUntilJoined(page);
  expect(listenRequests.join()).not.toContain('questions');

  await selectTab(page, 'Questions');
  await expect.poll(() => listenRequests.join()).toContain('questions');
  await selectTab(page, 'Poll');

  await expect.poll(() => listenRequests.join().match(/removeTarget/g)).toHaveLength(2);
});
