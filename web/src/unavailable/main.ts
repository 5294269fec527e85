import { productionEnvironment } from '../shared/productionEnvironment';
import { startUnavailablePage } from './startUnavailablePage';

startUnavailablePage(productionEnvironment);
