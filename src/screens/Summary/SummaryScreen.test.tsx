import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeDeviceDependencies } from '../../../dev/fakes/createFakeDeviceDependencies';
import { createEndedTalk, getSummaryRoute } from '../../../test/support/endedTalks';
import { renderApp } from '../../../test/support/jest/renderApp';
import { pressControl } from '../../../test/support/jest/screenSteps';
import { createPresenter } from '../../../test/support/presenters';
import { endSession, getSession } from '../../../test/support/sessions';
import { startTalk } from '../../../test/support/talks';

async function renderSummary(talk) {
  const device = createFakeDeviceDependencies();
  await renderApp({ account: talk.presenter, route: getSummaryRoute(talk), device });
  await screen.findByLabelText(/^Peak audience/);
  return device;
}

describe('the summary of a talk with an audience', () => {
  let talk;
  beforeAll(async () => {
    talk = await createEndedTalk();
  });

  it('shows the peak audience, the share that took part and each response rate', async () => {
    await renderSummary(talk);

    expect(screen.getByLabelText('Peak audience: 2')).toBeOnTheScreen();
    expect(screen.getByText('2 people joined · 50% took part')).toBeOnTheScreen();
    expect(screen.getAllByText('1 answer · 50% response rate')).toHaveLength(3);
  });

  it('starts on the slide with the most activity, and steps to the next', async () => {
    await renderSummary(talk);
    expect(screen.getByLabelText('Confused: 1')).toBeOnTheScreen();

    await pressControl('Next slide');

    expect(screen.getByText('Slide 3 · Not shown')).toBeOnTheScreen();
  });

  it.each([
    ['who chose what, for the named poll only', 'Who chose what', 'SamEvery day'],
    ['every open answer', 'All answers', 'Slow reviews'],
    ['the questions', 'Questions: 1', 'How do you roll back?Sam · 0 upvotes · Slide 2'],
    ['feedback comments', '1 comment', 'Clear and useful4 stars'],
  ])('lists %s', async (_, controlName, expectedText) => {
    await renderSummary(talk);

    await pressControl(controlName);

    expect(await screen.findByTestId('summary-entry')).toHaveTextContent(expectedText);
  });

  it("opens the session's leads", async () => {
    await renderSummary(talk);

    await pressControl('Leads: 1');

    expect(await screen.findByText('sam@example.com')).toBeOnTheScreen();
  });

  it('shares a chart as an image', async () => {
    const { shareSheet } = await renderSummary(talk);

    await pressControl('Share as an image: Which is fastest?');

    await waitFor(() => expect(shareSheet.sharedFiles).toMatchObject([{ mimeType: 'image/png' }]));
  });

  it('shares a CSV file', async () => {
    const { shareSheet } = await renderSummary(talk);

    await pressControl('Export CSV');
    await pressControl(/^Poll results/);

    await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
    expect(shareSheet.sharedFiles[0].content.toString()).toMatch(
      /^\ufeffPoll,Question.*,Every week,1,100,/s,
    );
  });

  it('turns slide sharing off after the talk', async () => {
    await renderSummary(talk);

    fireEvent.press(await screen.findByRole('switch', { name: /Slide sharing/ }));

    await waitFor(async () => expect((await getSession(talk)).isSlideSharingEnabled).toBe(false));
  });
});

it('offers Pro in place of CSV on the Free plan', async () => {
  const talk = await startTalk();
  await endSession(talk.presenter, talk);
  await renderSummary(talk);

  await pressControl('Export CSV');

  expect(await screen.findByText('Take your results with you')).toBeOnTheScreen();
});

it('offers to try again when the summary cannot be loaded', async () => {
  await renderApp({
    account: await createPresenter(),
    route: getSummaryRoute({ sessionId: 'missing' }),
  });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
