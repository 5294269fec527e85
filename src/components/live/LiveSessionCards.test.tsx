import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/jest/renderApp';
import { pressControl, waitForTextToGo } from '../../../test/support/jest/screenSteps';
import { createPoll, createPollSet } from '../../../test/support/polls';
import { createPresenter } from '../../../test/support/presenters';
import { endSession, startSession } from '../../../test/support/sessions';
import { startTalk } from '../../../test/support/talks';

it('offers Resume until the session ends', async () => {
  const talk = await startTalk();
  await renderApp({ account: talk.presenter });
  await screen.findByText('You’re live');

  await endSession(talk.presenter, talk);

  await waitForTextToGo('You’re live');
  expect(screen.queryByRole('button', { name: /^Resume/ })).toBeNull();
});

it('leads to the results of an open survey', async () => {
  const presenter = await createPresenter();
  const pollSetId = await createPollSet(presenter, 'Course feedback');
  const poll = await createPoll(presenter, pollSetId);
  await startSession(presenter, pollSetId, { mode: 'survey' });
  await renderApp({ account: presenter });

  await pressControl('Results: Course feedback');

  expect(await screen.findByRole('heading', { name: poll.question })).toBeOnTheScreen();
});
