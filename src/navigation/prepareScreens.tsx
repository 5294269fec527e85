import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { MainTabs } from './navigators';

export const prepareScreens = <></>;

export const prepareTabs = <MainTabs.Screen name="Library" component={LibraryScreen} />;
