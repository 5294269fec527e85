import { productionEnvironment } from '../shared/productionEnvironment';
import { startSignInPage } from './startSignInPage';

startSignInPage(productionEnvironment);
