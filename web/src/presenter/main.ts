import { productionEnvironment } from '../shared/productionEnvironment';
import { startPresenterPage } from './startPresenterPage';

void startPresenterPage(productionEnvironment);
