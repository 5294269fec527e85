import { PurchaseWorker } from '../components/account/PurchaseWorker';
import { DeckUploadProvider } from '../contexts/DeckUploadProvider';
import { RecordingWorker } from '../components/recording/RecordingWorker';
import { RecordingProvider } from '../contexts/RecordingProvider';
import { AppStackNavigator } from './AppStackNavigator';

/** Mounted for as long as one account is signed in: its background workers and its screens. */
export function SignedInRoot() {
  return (
    <RecordingProvider>
      <RecordingWorker />
      <PurchaseWorker />
      <DeckUploadProvider>
        <AppStackNavigator />
      </DeckUploadProvider>
    </RecordingProvider>
  );
}
