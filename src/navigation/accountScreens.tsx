import { ChangePasswordScreen } from '../screens/ChangePassword/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { PaywallScreen } from '../screens/Paywall/PaywallScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { AppStack, MainTabs } from './navigators';

export const accountScreens = (
  <>
    <AppStack.Screen
      name="Paywall"
      component={PaywallScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <AppStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <AppStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

export const accountTabs = <MainTabs.Screen name="Settings" component={SettingsScreen} />;
