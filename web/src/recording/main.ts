import { productionEnvironment } from '../shared/productionEnvironment';
import { startRecordingPage } from './startRecordingPage';

startRecordingPage(productionEnvironment);
