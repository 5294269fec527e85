import { productionEnvironment } from '../shared/productionEnvironment';
import { startLegalPage } from './startLegalPage';

startLegalPage(productionEnvironment);
