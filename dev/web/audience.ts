import { startAudiencePage } from '../../web/src/audience/startAudiencePage';
import { emulatorEnvironment } from './emulatorEnvironment';

void startAudiencePage(emulatorEnvironment);
