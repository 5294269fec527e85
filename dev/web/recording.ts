import { startRecordingPage } from '../../web/src/recording/startRecordingPage';
import { emulatorEnvironment } from './emulatorEnvironment';

startRecordingPage(emulatorEnvironment);
