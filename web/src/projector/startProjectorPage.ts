import { renderConnectedPage } from '../shared/renderConnectedPage';
import type { WebEnvironment } from '../shared/WebEnvironment';
import { ProjectorPage } from './ProjectorPage';

export function startProjectorPage(environment: WebEnvironment): Promise<void> {
  return renderConnectedPage(environment, 'projector', ProjectorPage);
}
