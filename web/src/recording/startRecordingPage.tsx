import { renderPage } from '../shared/renderPage';
import { sharedRecordingSchema } from '@cuelight/domain/recordings';
import { readPageData } from '../shared/pageData';
import type { WebEnvironment } from '../shared/WebEnvironment';
import { RecordingPage } from './RecordingPage';

export function startRecordingPage(environment: WebEnvironment): void {
  const recording = readPageData(sharedRecordingSchema.nullable());
  renderPage(environment, <RecordingPage initialRecording={recording} />);
}
