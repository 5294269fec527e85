import { startNotFoundPage } from '../../web/src/notFound/startNotFoundPage';
import { emulatorEnvironment } from './emulatorEnvironment';

startNotFoundPage(emulatorEnvironment);
