import { LEAD_CONSENT_TEXT } from '@cuelight/domain/consent';
import { leadSchema } from '@cuelight/domain/leads';
import { deleteLeadOperation } from '@cuelight/domain/operations/leads';
import { expect, it } from 'vitest';
import { startLiveSession } from '../../../test/support/liveServer';
import { createAudienceClient, submitLead } from '../../../test/support/participants';
import { createPresenter } from '../../../test/support/presenters';
import { endSession } from '../../../test/support/sessions';
import { queryDocuments } from '../core/documents';
import { getAdminFirestore } from '../core/firebaseAdmin';
import { MAX_LEAD_SUBMISSIONS_PER_MINUTE } from './submitLead';

const LEAD = { name: 'Sam', email: 'sam@example.com' };

const createVisitor = async (session) => ({ ...(await createAudienceClient()), ...session });

const listLeads = (presenter) =>
  queryDocuments(
    leadSchema,
    getAdminFirestore().collection('leads').where('ownerId', '==', presenter.uid),
  );

it('stores the consent wording with a lead that is left after the talk', async () => {
  const { presenter, session } = await startLiveSession();
  await endSession(presenter, session);
  await submitLead(await createVisitor(session), LEAD);
  expect(await listLeads(presenter)).toMatchObject([
    { ...LEAD, consentText: LEAD_CONSENT_TEXT.en },
  ]);
});

it('refuses a lead without consent', async () => {
  const { session } = await startLiveSession();
  await expect(
    submitLead(await createVisitor(session), { ...LEAD, consent: false }),
  ).rejects.toMatchObject({ code: 'invalidInput' });
});

it('updates the same lead on a repeat', async () => {
  const { presenter, session } = await startLiveSession();
  const visitor = await createVisitor(session);
  await submitLead(visitor, { ...LEAD, email: 'typo@example.com' });
  await submitLead(visitor, LEAD);
  expect(await listLeads(presenter)).toMatchObject([LEAD]);
});

it('keeps both leads when a second person uses the same device', async () => {
  const { presenter, session } = await startLiveSession();
  const visitor = await createVisitor(session);
  await submitLead(visitor, LEAD);
  await submitLead(visitor, { name: 'Other', email: 'other@example.com' });
  expect(await listLeads(presenter)).toHaveLength(2);
});

it('adds to the lead, but replaces nothing, when another browser gives the same address', async () => {
  const { presenter, session } = await startLiveSession();
  await submitLead(await createVisitor(session), LEAD);
  await submitLead(await createVisitor(session), {
    name: 'Other',
    email: 'SAM@example.com',
    phone: '1234567',
  });
  expect(await listLeads(presenter)).toMatchObject([{ ...LEAD, phone: '1234567' }]);
});

it('keeps both leads when another browser gives the address with another phone number', async () => {
  const { presenter, session } = await startLiveSession();
  const firstLead = { ...LEAD, phone: '1234567' };
  const secondLead = { ...LEAD, phone: '7654321' };
  await submitLead(await createVisitor(session), firstLead);
  await submitLead(await createVisitor(session), secondLead);
  const leads = (await listLeads(presenter)).sort((a, b) => a.createdAt - b.createdAt);
  expect(leads).toMatchObject([firstLead, secondLead]);
});

it('deletes a lead only for its owner', async () => {
  const { presenter, session } = await startLiveSession();
  await submitLead(await createVisitor(session), LEAD);
  const [{ id: leadId }] = await listLeads(presenter);
  await (await createPresenter()).call(deleteLeadOperation, { leadId });
  expect(await listLeads(presenter)).toHaveLength(1);
  await presenter.call(deleteLeadOperation, { leadId });
  expect(await listLeads(presenter)).toEqual([]);
});

it('limits the rate of submissions', async () => {
  const visitor = await createVisitor((await startLiveSession()).session);
  for (let index = 0; index < MAX_LEAD_SUBMISSIONS_PER_MINUTE; index += 1) {
    await submitLead(visitor, LEAD);
  }
  await expect(submitLead(visitor, LEAD)).rejects.toMatchObject({ code: 'rateLimited' });
});
