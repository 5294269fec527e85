import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/jest/renderApp';
import { pressControl } from '../../../test/support/jest/screenSteps';
import { createPresenter } from '../../../test/support/presenters';
import { endSession } from '../../../test/support/sessions';
import { startTalk } from '../../../test/support/talks';

const renderSessions = (account) =>
  renderApp({ account, route: { name: 'MainTabs', params: { screen: 'Sessions' } } });

it('says what will appear before the first session', async () => {
  await renderSessions(await createPresenter());

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});

it('opens the summary of a past session', async () => {
  const talk = await startTalk();
  await endSession(talk.presenter, talk);
  await renderSessions(talk.presenter);

  await pressControl(/0 people/);

  expect(await screen.findByText('Nobody joined this time')).toBeOnTheScreen();
});

it('opens the remote of a live session', async () => {
  const talk = await startTalk();
  await renderSessions(talk.presenter);

  await pressControl(/Live$/);

  expect(await screen.findByRole('button', { name: 'End session' })).toBeOnTheScreen();
});
