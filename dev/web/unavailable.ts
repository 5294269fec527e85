import { startUnavailablePage } from '../../web/src/unavailable/startUnavailablePage';
import { emulatorEnvironment } from './emulatorEnvironment';

startUnavailablePage(emulatorEnvironment);
