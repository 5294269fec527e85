// Creates each dev login that does not exist, with its sample data. `npm run dev` runs it.
import { getSlidesPath } from '@cuelight/domain/firestorePaths';
import { doc, writeBatch } from 'firebase/firestore';
import { getAdminAuth } from '../../functions/src/core/firebaseAdmin';
import { closeClients } from '../../test/support/clients';
import { importDeck } from '../../test/support/decks';
import { createPoll, createPollSet } from '../../test/support/polls';
import { createAccount, createPresenter, type Presenter } from '../../test/support/presenters';
import { createPastSession } from './createPastSession';
import { DEV_LOGINS } from './devLogins';
import { createSampleDeckPdf, SAMPLE_SLIDES } from './sampleDeck';
import { SAMPLE_RETRO_POLLS } from './sampleTalk';

async function hasAccount(email: string): Promise<boolean> {
  const { users } = await getAdminAuth().getUsers([{ email }]);
  return users.length > 0;
}

async function importSampleDeck(presenter: Presenter): Promise<string> {
  const { id, revisionId, error } = await importDeck(presenter, await createSampleDeckPdf());
  if (revisionId === null) {
    throw new Error(`The sample deck failed to convert: ${error}`);
  }
  const batch = writeBatch(presenter.firestore);
  SAMPLE_SLIDES.forEach(({ speakerNotes }, index) => {
    batch.update(doc(presenter.firestore, getSlidesPath(id, revisionId), String(index)), {
      speakerNotes,
    });
  });
  await batch.commit();
  return id;
}

async function createSampleData(presenter: Presenter): Promise<void> {
  const pollSetId = await createPollSet(presenter, 'Team retro');
  for (const fields of SAMPLE_RETRO_POLLS) {
    await createPoll(presenter, pollSetId, fields);
  }
  await createPastSession(presenter, await importSampleDeck(presenter));
}

async function createDevLogins(): Promise<void> {
  if (!(await hasAccount(DEV_LOGINS.free.email))) {
    await createAccount({ ...DEV_LOGINS.free, plan: 'free', displayName: 'Free presenter' });
  }
  if (!(await hasAccount(DEV_LOGINS.pro.email))) {
    console.log('Creating the sample data…');
    await createSampleData(
      await createPresenter({ ...DEV_LOGINS.pro, plan: 'pro', displayName: 'Pro presenter' }),
    );
  }
}

void createDevLogins().finally(closeClients);
