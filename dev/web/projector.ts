import { startProjectorPage } from '../../web/src/projector/startProjectorPage';
import { emulatorEnvironment } from './emulatorEnvironment';

void startProjectorPage(emulatorEnvironment);
