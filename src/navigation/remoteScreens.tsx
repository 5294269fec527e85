import { LiveSessionScreen } from '../screens/LiveSession/LiveSessionScreen';
import { palettes } from '../styles/designTokens';
import { getStatusBarOptions } from './getStatusBarOptions';
import { AppStack } from './navigators';

export const remoteScreens = (
  <AppStack.Screen
    name="LiveSession"
    component={LiveSessionScreen}
    options={{
      // The system's swipe back would compete with the swipe to the previous slide.
      gestureEnabled: false,
      contentStyle: { backgroundColor: palettes.dark.page },
      ...getStatusBarOptions('dark'),
    }}
  />
);
