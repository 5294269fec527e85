import { startSignInPage } from '../../web/src/signIn/startSignInPage';
import { emulatorEnvironment } from './emulatorEnvironment';

startSignInPage(emulatorEnvironment);
