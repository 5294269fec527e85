import { renderPage } from '../shared/renderPage';
import type { WebEnvironment } from '../shared/WebEnvironment';
import { LegalPage } from './LegalPage';

/** Serves both /privacy and /terms. */
export function startLegalPage(environment: WebEnvironment): void {
  const name = location.pathname.startsWith('/terms') ? 'terms' : 'privacy';
  renderPage(environment, <LegalPage name={name} />);
}
