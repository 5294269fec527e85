import { productionEnvironment } from '../shared/productionEnvironment';
import { startDeleteAccountPage } from './startDeleteAccountPage';

void startDeleteAccountPage(productionEnvironment);
