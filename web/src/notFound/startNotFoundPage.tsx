import { renderPage } from '../shared/renderPage';
import { LinkNotFoundPage } from '../shared/components/LinkNotFoundPage';
import type { WebEnvironment } from '../shared/WebEnvironment';

export function startNotFoundPage(environment: WebEnvironment): void {
  renderPage(environment, <LinkNotFoundPage />);
}
