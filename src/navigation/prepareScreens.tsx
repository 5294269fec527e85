import { DeckDetailScreen } from '../screens/DeckDetail/DeckDetailScreen';
import { DeckPollsScreen } from '../screens/DeckPolls/DeckPollsScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { LibraryScreen } from '../screens/Library/LibraryScreen';
import { PollEditorScreen } from '../screens/PollEditor/PollEditorScreen';
import { PollSetScreen } from '../screens/PollSet/PollSetScreen';
import { SlideEditorScreen } from '../screens/SlideEditor/SlideEditorScreen';
import { getStatusBarOptions } from './getStatusBarOptions';
import { AppStack, MainTabs } from './navigators';

export const prepareScreens = (
  <>
    <AppStack.Screen name="Import" component={ImportScreen} />
    <AppStack.Screen name="DeckDetail" component={DeckDetailScreen} />
    <AppStack.Screen name="DeckPolls" component={DeckPollsScreen} />
    <AppStack.Screen name="SlideEditor" component={SlideEditorScreen} />
    <AppStack.Screen name="PollSet" component={PollSetScreen} />
    <AppStack.Screen
      name="PollEditor"
      component={PollEditorScreen}
      options={({ route }) => (route.params.sessionId ? getStatusBarOptions('dark') : {})}
    />
  </>
);

export const prepareTabs = <MainTabs.Screen name="Library" component={LibraryScreen} />;
