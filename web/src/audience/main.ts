import { productionEnvironment } from '../shared/productionEnvironment';
import { startAudiencePage } from './startAudiencePage';

void startAudiencePage(productionEnvironment);
