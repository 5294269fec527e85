import { productionEnvironment } from '../shared/productionEnvironment';
import { startNotFoundPage } from './startNotFoundPage';

startNotFoundPage(productionEnvironment);
