import { revealQuizOperation } from '@cuelight/domain/operations/polls';
import {
  setQuestionPinnedOperation,
  setQuestionStateOperation,
} from '@cuelight/domain/operations/questions';
import { setParticipantBlockedOperation } from '@cuelight/domain/operations/sessions';
import {
  clickUpvote,
  expectAnswerAccepted,
  getQuestionRows,
  selectTab,
  sendChoices,
  sendQuestion,
  submitLeadForm,
  waitUntilJoined,
} from '../support/audiencePage';
import {
  changeSettings,
  listSessionDocuments,
  openNewPoll,
  startTalk,
} from '../support/audienceSessions';
import { captureScene } from '../support/browser/captureScene';
import { expect, test } from '../support/browser/fixtures';
import { cutNetwork, restoreNetwork } from '../support/browser/network';
import { askQuestion, joinSession, upvoteQuestion } from '../support/participants';
import { endSession, showSlide } from '../support/sessions';

test('questions and contact', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 10 });
  const { presenter, sessionId } = talk;
  await showSlide(presenter, talk, 2);
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  await selectTab(page, 'Questions');
  await page.getByText('No questions yet').waitFor();
  await captureScene(page, 'questions-empty', 'web');

  const author = await joinSession(talk);
  const pinnedId = await askQuestion(author, 'How do you handle database changes?');
  const answeredId = await askQuestion(author, 'What would you change first on a team of five?');
  await askQuestion(author, 'האם זה עובד גם באפליקציות מובייל?');
  await upvoteQuestion(author, pinnedId);
  await presenter.call(setQuestionPinnedOperation, {
    sessionId,
    questionId: pinnedId,
    pinned: true,
  });
  await presenter.call(setQuestionStateOperation, {
    sessionId,
    questionId: answeredId,
    state: 'answered',
  });
  await changeSettings(talk, { requiresQuestionApproval: true });
  await sendQuestion(page, 'Did support tickets go up at first?');
  await expect(getQuestionRows(page)).toHaveCount(4);
  await clickUpvote(page, 'database');
  await page.getByRole('button', { name: 'Upvote, 2 votes' }).waitFor();
  await page.getByLabel('Ask a question').fill('And on Fridays?');
  await captureScene(page, 'questions', 'web');

  await page.getByRole('button', { name: 'Report question' }).first().click();
  await captureScene(page, 'report-question', 'web');
  await page.keyboard.press('Escape');

  await selectTab(page, 'Keep in touch');
  await page.getByRole('button', { name: 'Send my details' }).click();
  await captureScene(page, 'keep-in-touch-errors', 'web');
  await submitLeadForm(page, { name: 'Test Participant', email: 'participant@example.com' });
  await page.getByText('Details sent').waitFor();
  await captureScene(page, 'keep-in-touch-sent', 'web');

  await endSession(presenter, talk);
  await page.getByText('This session has ended').waitFor();
  await page.getByLabel('4 stars').check();
  await captureScene(page, 'ended', 'web');
});

test('late answer and blocked participant', async ({ openWebPage }) => {
  const talk = await startTalk({ pageCount: 0 });
  const { presenter, sessionId } = talk;
  const page = await waitUntilJoined(await openWebPage(talk.joinPath));
  const question = 'האם לשחרר ביום שישי?';
  await openNewPoll(talk, { question, options: ['כן!', 'רק עם Feature flag', 'לא'] });
  await page.getByLabel('כן!').check();
  await captureScene(page, 'poll-right-to-left', 'web');

  await cutNetwork(page);
  await sendChoices(page);
  const quiz = await openNewPoll(talk, { quiz: { correctChoices: [0], timeLimitSeconds: 300 } });
  await restoreNetwork(page);
  await page.getByText('closed before your answer arrived.').waitFor();
  await sendChoices(page, 'Once a month');
  await expectAnswerAccepted(page);
  await presenter.call(revealQuizOperation, quiz);
  await page.getByText('Not this time').waitFor();
  await captureScene(page, 'late-answer-and-wrong-answer', 'web');

  const [{ id: participantId }] = await listSessionDocuments(talk, 'participants');
  await presenter.call(setParticipantBlockedOperation, {
    sessionId,
    participantId,
    isBlocked: true,
  });
  await sendQuestion(page, 'Can I still ask?');
  await page.getByRole('alert').waitFor();
  await captureScene(page, 'blocked', 'web');
});
