import { RecordingScreen } from '../screens/Recording/RecordingScreen';
import { RecordingListScreen } from '../screens/RecordingList/RecordingListScreen';
import { AppStack } from './navigators';

export const recordingScreens = (
  <>
    <AppStack.Screen name="Recording" component={RecordingScreen} />
    <AppStack.Screen name="RecordingList" component={RecordingListScreen} />
  </>
);
