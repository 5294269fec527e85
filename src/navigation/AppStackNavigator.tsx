import { useActiveColorScheme } from '../contexts/ColorSchemeProvider';
import { accountScreens } from './accountScreens';
import { getStatusBarOptions } from './getStatusBarOptions';
import { MainTabNavigator } from './MainTabNavigator';
import { AppStack } from './navigators';
import { prepareScreens } from './prepareScreens';
import { recordingScreens } from './recordingScreens';
import { remoteScreens } from './remoteScreens';
import { summaryScreens } from './summaryScreens';

export function AppStackNavigator() {
  const scheme = useActiveColorScheme();
  return (
    <AppStack.Navigator screenOptions={{ headerShown: false, ...getStatusBarOptions(scheme) }}>
      <AppStack.Screen name="MainTabs" component={MainTabNavigator} />
      {prepareScreens}
      {remoteScreens}
      {summaryScreens}
      {recordingScreens}
      {accountScreens}
    </AppStack.Navigator>
  );
}
