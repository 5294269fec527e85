import { startLegalPage } from '../../web/src/legal/startLegalPage';
import { emulatorEnvironment } from './emulatorEnvironment';

startLegalPage(emulatorEnvironment);
