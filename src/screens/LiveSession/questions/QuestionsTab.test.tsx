import { getSessionDocumentPath } from '@cuelight/domain/firestorePaths';
import { setParticipantBlockedOperation } from '@cuelight/domain/operations/sessions';
import { questionSchema } from '@cuelight/domain/questions';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { waitUntil } from '../../../../dev/waitUntil';
import { getDocument } from '../../../../functions/src/core/documents';
import { getAdminFirestore } from '../../../../functions/src/core/firebaseAdmin';
import { renderRemote } from '../../../../test/support/jest/remoteSteps';
import {
  pressControl,
  selectTab,
  waitForTextToGo,
} from '../../../../test/support/jest/screenSteps';
import { askQuestion, joinSession } from '../../../../test/support/participants';
import { getSession } from '../../../../test/support/sessions';
import { startTalk, storeQuestions } from '../../../../test/support/talks';

async function renderQuestions(questions: Parameters<typeof storeQuestions>[1] = []) {
  const talk = await startTalk({ pageCount: 1 });
  const questionIds = await storeQuestions(talk, questions);
  await renderRemote(talk);
  await selectTab('Questions');
  await screen.findByRole('radio', { name: 'Top' });
  const getPath = (id: string) => getSessionDocumentPath(talk.sessionId, 'questions', id);
  const getQuestion = (id: string) => getDocument(questionSchema, getPath(id));
  return { talk, questionIds, getPath, getQuestion };
}

function listQuestionTexts(): string[] {
  return screen.getAllByText(/^Question \d+$/).map((text) => text.props.children);
}

it('shows a question as it is asked, and hides it from the room', async () => {
  const { talk, getQuestion } = await renderQuestions();
  const questionId = await askQuestion(await joinSession(talk), 'Is this recorded?');

  await pressControl('Hide: Is this recorded?');

  await waitForTextToGo('Is this recorded?');
  expect((await getQuestion(questionId)).state).toBe('hidden');
});

it('restores a hidden question and its pin on Undo', async () => {
  const { talk } = await renderQuestions([{}]);
  await pressControl('Pin: Question 1');
  await screen.findByRole('button', { name: 'Unpin: Question 1' });
  await pressControl('Hide: Question 1');
  await waitForTextToGo('Question 1');

  await pressControl('Undo');

  await screen.findByRole('button', { name: 'Unpin: Question 1' });
  expect((await getSession(talk)).pinnedQuestion?.text).toBe('Question 1');
});

it('sorts by upvotes or by time', async () => {
  await renderQuestions([{ upvotes: 1 }, { upvotes: 9 }, { upvotes: 0 }]);
  expect(listQuestionTexts()).toEqual(['Question 2', 'Question 1', 'Question 3']);

  await pressControl('Newest', 'radio');

  expect(listQuestionTexts()).toEqual(['Question 3', 'Question 2', 'Question 1']);
});

it('moves an answered question below the others', async () => {
  await renderQuestions([{ upvotes: 9 }, { upvotes: 1 }]);

  await pressControl('Mark answered: Question 1');

  await waitFor(() => expect(listQuestionTexts()).toEqual(['Question 2', 'Question 1']));
});

it('does not reorder under a finger', async () => {
  const { questionIds, getPath } = await renderQuestions([{ upvotes: 2 }, { upvotes: 1 }]);

  fireEvent(screen.getByTestId('question-list'), 'touchStart');
  await getAdminFirestore().doc(getPath(questionIds[1])).update({ upvotes: 7 });
  await screen.findByLabelText('7 upvotes');
  expect(listQuestionTexts()).toEqual(['Question 1', 'Question 2']);
  fireEvent(screen.getByTestId('question-list'), 'touchEnd');

  await waitFor(() => expect(listQuestionTexts()).toEqual(['Question 2', 'Question 1']));
});

it('holds questions for approval once the switch is on', async () => {
  const { talk, getQuestion } = await renderQuestions();
  await pressControl('To approve', 'radio');
  await pressControl('Approve questions first', 'switch');
  await waitUntil(async () => (await getSession(talk)).requiresQuestionApproval);
  const questionId = await askQuestion(await joinSession(talk), 'Is this recorded?');

  await pressControl('Approve: Is this recorded?');

  await screen.findByText('Nothing to approve');
  expect((await getQuestion(questionId)).state).toBe('visible');
});

it('lists reported questions on their own', async () => {
  await renderQuestions([{}, { reportCount: 3 }]);

  await pressControl('Reported 1', 'radio');

  expect(listQuestionTexts()).toEqual(['Question 2']);
  expect(screen.getByText('Reported 3 times')).toBeOnTheScreen();
});

it('blocks an author after a confirmation', async () => {
  const { talk } = await renderQuestions();
  const author = await joinSession(talk);
  await askQuestion(author, 'Buy my course');

  await pressControl('More actions: Buy my course');
  await pressControl('Block author');
  await pressControl('Block');
  await screen.findByText('Author blocked');

  await expect(askQuestion(author, 'Again')).rejects.toMatchObject({ code: 'participantBlocked' });
});

it('unblocks an author from their hidden question', async () => {
  const { talk } = await renderQuestions();
  const author = await joinSession(talk);
  await askQuestion(author, 'Buy my course');
  await talk.presenter.call(setParticipantBlockedOperation, {
    sessionId: talk.sessionId,
    participantId: author.uid,
    isBlocked: true,
  });

  await pressControl('Hidden 1', 'radio');
  await pressControl('More actions: Buy my course');
  await pressControl('Unblock author');
  await screen.findByText('Author unblocked');

  await expect(askQuestion(author, 'Is this recorded?')).resolves.toEqual(expect.any(String));
});

it('renders only the first rows of 2,000 questions', async () => {
  await renderQuestions(Array.from({ length: 2_000 }, (_, index) => ({ upvotes: index })));

  expect(listQuestionTexts()[0]).toBe('Question 2000');
  expect(listQuestionTexts().length).toBeLessThan(50);
});
