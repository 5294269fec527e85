import { startDeleteAccountPage } from '../../web/src/deleteAccount/startDeleteAccountPage';
import { emulatorEnvironment } from './emulatorEnvironment';

void startDeleteAccountPage(emulatorEnvironment);
