import { renderPage } from '../shared/renderPage';
import { parseSignInFragment } from '@cuelight/domain/signIn';
import type { WebEnvironment } from '../shared/WebEnvironment';
import { SignInPage } from './SignInPage';

export function startSignInPage(environment: WebEnvironment): void {
  // Opening a second link in the same tab changes only the fragment.
  window.addEventListener('hashchange', () => location.reload());
  renderPage(environment, <SignInPage link={parseSignInFragment(location.hash)} />);
}
