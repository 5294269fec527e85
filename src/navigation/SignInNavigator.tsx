import type { SignInLink } from '@cuelight/domain/signIn';
import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import { useActiveColorScheme } from '../contexts/ColorSchemeProvider';
import { IntroductionScreen } from '../screens/Introduction/IntroductionScreen';
import { ResetPasswordScreen } from '../screens/ResetPassword/ResetPasswordScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SignInCodeScreen } from '../screens/SignInCode/SignInCodeScreen';
import { SignUpScreen } from '../screens/SignUp/SignUpScreen';
import { useAppSelector } from '../store/hooks';
import { getStatusBarOptions } from './getStatusBarOptions';
import type { SignInStackParamList } from './routes';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignInStackParamList>();

interface SignInNavigatorProps {
  link: SignInLink | null;
  onLinkOpened: () => void;
}

export function SignInNavigator({ link, onLinkOpened }: SignInNavigatorProps) {
  const theme = useNavigationTheme();
  const scheme = useActiveColorScheme();
  const navigationRef = useNavigationContainerRef<SignInStackParamList>();
  const hasSeenIntroduction = useAppSelector((state) => state.preferences.hasSeenIntroduction);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && link) {
      navigationRef.navigate('SignInCode', link);
      onLinkOpened();
    }
  }, [isReady, link, navigationRef, onLinkOpened]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        initialRouteName={hasSeenIntroduction ? 'SignIn' : 'Introduction'}
        screenOptions={{ headerShown: false, ...getStatusBarOptions(scheme) }}
      >
        <Stack.Screen name="Introduction" component={IntroductionScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        <Stack.Screen
          name="SignInCode"
          component={SignInCodeScreen}
          getId={({ params }) => params.email}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
