import { startPresenterPage } from '../../web/src/presenter/startPresenterPage';
import { emulatorEnvironment } from './emulatorEnvironment';

void startPresenterPage(emulatorEnvironment);
