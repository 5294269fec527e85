import { productionEnvironment } from '../shared/productionEnvironment';
import { startProjectorPage } from './startProjectorPage';

void startProjectorPage(productionEnvironment);
