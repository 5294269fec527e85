import { screen } from '@testing-library/react-native';

import { createReadyDeck } from '../../../test/support/decks';
import { renderApp } from '../../../test/support/jest/renderApp';
import { pressControl } from '../../../test/support/jest/screenSteps';
import { createPresenter, type Presenter } from '../../../test/support/presenters';
import { createReadyRecording, startRecordableSession } from '../../../test/support/recordings';

function renderList(account: Presenter, deckId: string) {
  return renderApp({ account, route: { name: 'RecordingList', params: { deckId } } });
}

describe('RecordingListScreen', () => {
  it("lists the deck's recording with its status, and opens it", async () => {
    const { presenter, deck, session } = await startRecordableSession();
    await createReadyRecording(presenter, session, deck);
    await renderList(presenter, deck.deckId);

    await pressControl(/Ready · 3:00/);

    expect(await screen.findByRole('button', { name: 'Share recording' })).toBeOnTheScreen();
  });

  it('says how to record when only another deck has a recording', async () => {
    const { presenter, deck, session } = await startRecordableSession();
    await createReadyRecording(presenter, session, deck);

    await renderList(presenter, (await createReadyDeck(presenter)).deckId);

    expect(await screen.findByText(/^Start a session and tap Rec/)).toBeOnTheScreen();
  });

  it('offers Pro on the Free plan', async () => {
    const presenter = await createPresenter();

    await renderList(presenter, (await createReadyDeck(presenter)).deckId);

    expect(await screen.findByRole('button', { name: 'See Pro' })).toBeOnTheScreen();
  });
});
