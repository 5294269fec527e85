import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeDeviceDependencies } from '../../../dev/fakes/createFakeDeviceDependencies';
import { storeLeads } from '../../../test/support/endedTalks';
import { renderApp } from '../../../test/support/jest/renderApp';
import { pressControl } from '../../../test/support/jest/screenSteps';
import { joinSession, submitLead } from '../../../test/support/participants';
import { createPresenter } from '../../../test/support/presenters';
import { startTalk } from '../../../test/support/talks';

const LEADS_ROUTE = { name: 'MainTabs', params: { screen: 'Leads' } };

async function renderLeads(leads) {
  const account = await createPresenter({ plan: 'pro' });
  await storeLeads(account, leads);
  const device = createFakeDeviceDependencies();
  await renderApp({ account, route: LEADS_ROUTE, device });
  await screen.findAllByTestId('lead-row');
  return device;
}

const searchFor = (text) => fireEvent.changeText(screen.getByLabelText('Search leads'), text);

it('acceptance 9: shows a lead as soon as it is left', async () => {
  const talk = await startTalk();
  await renderApp({ account: talk.presenter, route: LEADS_ROUTE });
  await screen.findByText('No leads yet');

  await submitLead(await joinSession(talk), { name: 'Sam', email: 'Sam@Example.com ' });

  expect(await screen.findByText('sam@example.com')).toBeOnTheScreen();
});

it('finds a misspelt name beyond the first page', async () => {
  await renderLeads([...Array(120).fill({}), { name: 'Katharina' }]);

  searchFor('katarina');

  expect(await screen.findByText('Katharina')).toBeOnTheScreen();
});

it('finds a lead that arrived after the previous search and has left the first page', async () => {
  const account = await createPresenter({ plan: 'pro' });
  await storeLeads(account, [{ name: 'Sam', createdAt: new Date(2020, 0) }]);
  await renderApp({ account, route: LEADS_ROUTE });
  await screen.findByText('Sam');
  searchFor('katharina');
  await screen.findByText('No matching leads');

  await storeLeads(account, [...Array(50).fill({}), { name: 'Katharina' }]);

  expect(await screen.findByText('Katharina')).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await renderLeads([{}]);

  searchFor('zzzz');

  expect(await screen.findByText('No matching leads')).toBeOnTheScreen();
});

it.each([
  ['Send e-mail', 'mailto:a%3Fbcc%3Db@example.com'],
  ['Call', 'tel:+442079460000'],
])('"%s" opens %s', async (actionName, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderLeads([{ email: 'a?bcc=b@example.com', phone: '+442079460000' }]);

  await pressControl(/Attendee 1/);
  await pressControl(new RegExp(`^${actionName}`));

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith(expectedUrl));
});

it('deletes a lead after a confirmation', async () => {
  await renderLeads([{}]);

  await pressControl(/Attendee 1/);
  await pressControl('Delete lead');
  await pressControl('Delete');

  expect(await screen.findByText('No leads yet')).toBeOnTheScreen();
});

it('removes a deleted lead from the search results', async () => {
  await renderLeads([{}, { name: 'Katharina' }]);
  searchFor('katharina');
  await waitFor(() => expect(screen.getAllByTestId('lead-row')).toHaveLength(1));

  await pressControl(/Katharina/);
  await pressControl('Delete lead');
  await pressControl('Delete');

  expect(await screen.findByText('No matching leads')).toBeOnTheScreen();
});

it('exports every lead as a file', async () => {
  const { shareSheet } = await renderLeads([{}, {}]);

  await pressControl('Export');

  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  expect(shareSheet.sharedFiles[0].content.toString()).toMatch(/attendee2@.*attendee1@/s);
});
