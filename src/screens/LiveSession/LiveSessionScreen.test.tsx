import { getProjectorPath, getSessionPath } from '@cuelight/domain/firestorePaths';
import { formatJoinCode } from '@cuelight/domain/joinCodes';
import {
  createPairingCodeOperation,
  pairProjectorOperation,
} from '@cuelight/domain/operations/projector';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { waitUntil } from '../../../dev/waitUntil';
import { getAdminFirestore } from '../../../functions/src/core/firebaseAdmin';
import { chooseMenuAction, renderRemote } from '../../../test/support/jest/remoteSteps';
import { pressControl, selectTab } from '../../../test/support/jest/screenSteps';
import {
  askQuestion,
  createAudienceClient,
  joinSession,
  reactToSlide,
  submitLead,
} from '../../../test/support/participants';
import { endSession, getSession } from '../../../test/support/sessions';
import { startTalk, storeNamedParticipants } from '../../../test/support/talks';
import { testStack } from '../../../test/support/testStack';
import { PARTICIPANT_PAGE_SIZE } from '../../hooks/useParticipants';

describe('the room', () => {
  it('shares the join link', async () => {
    const talk = await startTalk();
    const device = await renderRemote(talk);

    fireEvent.press(screen.getByText(formatJoinCode(talk.code)));
    await pressControl('Share');

    const link = await waitUntil(() => device.shareSheet.sharedLinks[0]);
    expect(link.url).toBe(`${testStack.webUrl}/j/${talk.code}`);
  });

  it('pairs a projector by its code, however it is typed', async () => {
    const projector = await createAudienceClient();
    const { pairingCode } = await projector.call(createPairingCodeOperation, {});
    await renderRemote(await startTalk());

    await chooseMenuAction('Pair a projector');
    const typedCode = formatJoinCode(pairingCode).toLowerCase();
    fireEvent.changeText(await screen.findByLabelText('Pairing code'), typedCode);
    await pressControl('Pair');

    expect(await screen.findByText('Projector paired')).toBeOnTheScreen();
  });

  it('disconnects the paired projectors', async () => {
    const [talk, projector] = await Promise.all([startTalk(), createAudienceClient()]);
    const { pairingCode } = await projector.call(createPairingCodeOperation, {});
    await talk.presenter.call(pairProjectorOperation, { sessionId: talk.sessionId, pairingCode });
    await renderRemote(talk);

    await chooseMenuAction('Pair a projector');
    await pressControl('Disconnect all projectors');

    await screen.findByText('Projectors disconnected');
    const snapshot = await getAdminFirestore().doc(getProjectorPath(projector.uid)).get();
    expect(snapshot.get('sessionId')).toBeNull();
  });

  it('loads the next page of names at the end of the list', async () => {
    const talk = await startTalk();
    await storeNamedParticipants(talk, PARTICIPANT_PAGE_SIZE + 1);
    await renderRemote(talk);
    await selectTab('Audience');
    const getList = () => screen.getByTestId('audience-list');
    await waitFor(() => expect(getList().props.data).toHaveLength(PARTICIPANT_PAGE_SIZE));

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getList().props.data).toHaveLength(PARTICIPANT_PAGE_SIZE + 1));
  });

  it('lists names and the share of the room that took part', async () => {
    const talk = await startTalk();
    const [asker] = await Promise.all([joinSession(talk, 'Maya'), joinSession(talk)]);
    await askQuestion(asker, 'Is this recorded?');
    await renderRemote(talk);

    await selectTab('Audience');

    expect(await screen.findByText('Maya')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Connected: 2')).toBeOnTheScreen();
    expect(await screen.findByLabelText('Took part: 50%')).toBeOnTheScreen();
  });

  it('lists the leads of this session', async () => {
    const talk = await startTalk();
    await submitLead(await joinSession(talk), { name: 'Maya', email: 'maya@example.com' });
    await renderRemote(talk);

    await selectTab('Audience');
    await pressControl('Leads 1', 'radio');

    expect(await screen.findByText('maya@example.com')).toBeOnTheScreen();
  });

  it('tells a Free presenter that people are waiting, and offers the upgrade', async () => {
    const talk = await startTalk();
    await getAdminFirestore().doc(getSessionPath(talk.sessionId)).update({ audienceLimit: 1 });
    await joinSession(talk);
    await expect(joinSession(talk)).rejects.toMatchObject({ code: 'sessionFull' });

    await renderRemote(talk);

    expect(await screen.findByText(/1 person is waiting/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  });

  it('signals when a good part of the room is confused by the slide', async () => {
    const talk = await startTalk();
    const participants = await Promise.all([joinSession(talk), joinSession(talk)]);
    await renderRemote(talk);

    await Promise.all(participants.map((participant) => reactToSlide(participant, 0, 'confused')));

    expect(await screen.findByText('Many are confused')).toBeOnTheScreen();
  });

  it('turns reactions off in the settings', async () => {
    const talk = await startTalk();
    await renderRemote(talk);

    await chooseMenuAction('Session settings');
    await pressControl('Reactions', 'switch');

    await waitUntil(async () => !(await getSession(talk)).areReactionsEnabled);
    expect(screen.getByRole('switch', { name: 'Reactions' })).not.toBeChecked();
  });
});

describe('ending', () => {
  it('ends the session after a confirmation, and opens its summary', async () => {
    const talk = await startTalk();
    await renderRemote(talk);

    await pressControl('End session');
    await pressControl('End now');

    expect(await screen.findByRole('heading', { name: 'Summary' })).toBeOnTheScreen();
    await expect(joinSession(talk)).rejects.toMatchObject({ code: 'sessionEnded' });
  });

  it('offers the summary when another device ends the session', async () => {
    const talk = await startTalk();
    await renderRemote(talk);

    await endSession(talk.presenter, talk);

    expect(await screen.findByText('This session has ended')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'View summary' })).toBeOnTheScreen();
  });

  it('keeps the screen awake until the presenter leaves the remote', async () => {
    const device = await renderRemote(await startTalk());
    expect(device.wakeLock.isHeld).toBe(true);

    await chooseMenuAction('Leave the remote');

    await waitUntil(() => !device.wakeLock.isHeld);
  });
});
