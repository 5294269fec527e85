import { renderConnectedPage } from '../shared/renderConnectedPage';
import type { WebEnvironment } from '../shared/WebEnvironment';
import { PresenterPage } from './PresenterPage';

export function startPresenterPage(environment: WebEnvironment): Promise<void> {
  return renderConnectedPage(environment, 'presenter', PresenterPage);
}
