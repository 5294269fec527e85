import { formatClock } from '@cuelight/domain/formatClock';
import { getRecordingUrl } from '@cuelight/domain/links';
import type { SharedRecording } from '@cuelight/domain/recordings';
import { findChapterIndex } from '@cuelight/domain/recordingTimeline';
import { mdiMovieOpenOffOutline } from '@mdi/js';
import { useState } from 'preact/hooks';
import { Wordmark } from '../shared/components/Logo';
import { NarrowPage } from '../shared/components/NarrowPage';
import { SegmentedControl } from '../shared/components/SegmentedControl';
import { ShareButton, type ShareTarget } from '../shared/components/ShareButton';
import { StatusMessage } from '../shared/components/StatusMessage';
import { formatDateTime, formatNumber } from '../shared/localization';
import { ChapterList } from './ChapterList';
import { createMomentLink } from './momentLinks';
import { t } from './translations';
import { useSharedRecording } from './useSharedRecording';
import { useVideoPlayer, type RenewVideoUrl } from './useVideoPlayer';
import { VideoFrame } from './VideoFrame';
import './recordingPage.css';

const RATE_OPTIONS = [0.75, 1, 1.25, 1.5, 2].map((value) => ({
  value,
  label: `${formatNumber(value)}×`,
}));

function listShareTargets({ title, shareSlug }: SharedRecording, momentMs: number): ShareTarget[] {
  const url = getRecordingUrl(location.origin, shareSlug);
  const wholeRecording = { label: t('shareWhole'), title, url };
  if (momentMs < 1000) return [wholeRecording];
  const moment = createMomentLink(url, momentMs);
  const label = t('shareMoment', { time: formatClock(moment.atMs) });
  return [wholeRecording, { label, title, url: moment.url }];
}

function RecordingView(props: { recording: SharedRecording; renewVideoUrl: RenewVideoUrl }) {
  const { recording } = props;
  const { title, recordedAtMs, durationMs, chapters } = recording;
  const player = useVideoPlayer(recording, props.renewVideoUrl);
  // Fixed when the dialog opens, so that the link does not change while the video plays on.
  const [sharedMomentMs, setSharedMomentMs] = useState(0);

  return (
    <div class={`recording-page ${chapters.length > 0 ? 'recording-page--with-chapters' : ''}`}>
      <header class="recording-page__header">
        <Wordmark />
      </header>
      <main class="recording-page__main">
        <VideoFrame recording={recording} player={player} />
        <div class="recording-page__details">
          <div class="stack stack--tight">
            <h1 dir="auto">{title}</h1>
            <p class="muted tabular">
              {formatDateTime(recordedAtMs)} · {formatClock(durationMs)}
            </p>
          </div>
          <div class="recording-page__actions">
            <SegmentedControl
              label={t('speed')}
              options={RATE_OPTIONS}
              value={player.rate}
              onChange={player.selectRate}
            />
            <ShareButton
              appearance="button"
              targets={listShareTargets(recording, sharedMomentMs)}
              onOpen={() => setSharedMomentMs(player.positionMs)}
            />
          </div>
        </div>
      </main>
      {chapters.length > 0 && (
        <ChapterList
          chapters={chapters}
          currentIndex={findChapterIndex(chapters, player.positionMs)}
          onSelect={player.playFrom}
        />
      )}
    </div>
  );
}

export function RecordingPage({ initialRecording }: { initialRecording: SharedRecording | null }) {
  const { recording, renewVideoUrl } = useSharedRecording(initialRecording);
  if (recording) return <RecordingView recording={recording} renewVideoUrl={renewVideoUrl} />;
  return (
    <NarrowPage>
      <StatusMessage
        heading="h1"
        tone="neutral"
        iconPath={mdiMovieOpenOffOutline}
        title={t('unavailable.title')}
        description={t('unavailable.description')}
      />
    </NarrowPage>
  );
}
