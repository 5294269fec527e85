import { PageFailure, renderPage } from '../shared/renderPage';
import { inMemoryPersistence, setPersistence } from 'firebase/auth';
import type { WebEnvironment } from '../shared/WebEnvironment';
import { DeleteAccountPage } from './DeleteAccountPage';

export async function startDeleteAccountPage(environment: WebEnvironment): Promise<void> {
  try {
    const services = await environment.connectFirebase('account');
    // The page may be open on a shared computer, so its sign-in ends with the tab.
    await setPersistence(services.auth, inMemoryPersistence);
    renderPage(environment, <DeleteAccountPage services={services} />);
  } catch (error) {
    console.error(error);
    renderPage(environment, <PageFailure />);
  }
}
