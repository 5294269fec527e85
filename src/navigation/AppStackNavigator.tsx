import { accountScreens } from './accountScreens';
import { MainTabNavigator } from './MainTabNavigator';
import { AppStack } from './navigators';
import { prepareScreens } from './prepareScreens';
import { recordingScreens } from './recordingScreens';
import { remoteScreens } from './remoteScreens';
import { summaryScreens } from './summaryScreens';

export function AppStackNavigator() {
  return (
    <AppStack.Navigator screenOptions={{ headerShown: false }}>
      <AppStack.Screen name="MainTabs" component={MainTabNavigator} />
      {prepareScreens}
      {remoteScreens}
      {summaryScreens}
      {recordingScreens}
      {accountScreens}
    </AppStack.Navigator>
  );
}
