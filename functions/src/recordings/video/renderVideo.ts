import { writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import type { SlideChange } from '@cuelight/domain/recordings';
import { buildSlideSpans, type SlideSpan } from '@cuelight/domain/recordingTimeline';
import pLimit from 'p-limit';
import { buildAudioTrack } from './audioTrack';
import { runFfmpeg, type RenderContext } from './ffmpeg';
import { createConcatScript, encodeSlideClip } from './slideClips';

/** Each encoder holds about 150 MB. */
const MAX_PARALLEL_ENCODER_COUNT = 4;

export interface RenderRequest extends RenderContext {
  segments: { filePath: string; slideTimeline: SlideChange[] }[];
  /** Resolves to an image of any size, in any format that sharp reads. */
  loadSlideImage(slideIndex: number): Promise<Buffer>;
}

export interface RenderedVideo {
  filePath: string;
  durationMs: number;
  spans: SlideSpan[];
  unreadableSegmentCount: number;
}

/** Makes a 1080p H.264/AAC MP4. Resolves to null if no segment has readable audio. */
export async function renderVideo(request: RenderRequest): Promise<RenderedVideo | null> {
  const { segments, workDirectory } = request;
  const audioTrack = await buildAudioTrack(
    segments.map((segment) => segment.filePath),
    request,
  );
  const spans = buildSlideSpans(
    segments.flatMap(({ slideTimeline }, position) => {
      const timing = audioTrack.segmentTimings[position];
      if (!timing) return [];
      const delayedTimeline = slideTimeline.map(({ index, atMs }) => ({
        index,
        atMs: atMs + timing.encoderDelayMs,
      }));
      return { durationMs: timing.durationMs, slideTimeline: delayedTimeline };
    }),
  );
  const lastSpan = spans.at(-1);
  if (!lastSpan) return null;

  await encodeClips(spans, request);

  const scriptPath = path.join(workDirectory, 'slides.ffconcat');
  const filePath = path.join(workDirectory, 'video.mp4');
  await writeFile(scriptPath, createConcatScript(spans));
  await runFfmpeg(
    [
      ...['-f', 'concat', '-auto_convert', '0', '-i', scriptPath],
      ...['-f', 'aac', '-i', audioTrack.filePath],
      ...['-map', '0:v', '-map', '1:a', '-c', 'copy', '-movflags', '+faststart', filePath],
    ],
    request,
  );
  return {
    filePath,
    durationMs: lastSpan.endMs,
    spans,
    unreadableSegmentCount: audioTrack.segmentTimings.filter((timing) => !timing).length,
  };
}

async function encodeClips(spans: SlideSpan[], request: RenderRequest): Promise<void> {
  const limit = pLimit(Math.min(availableParallelism(), MAX_PARALLEL_ENCODER_COUNT));
  const slideIndexes = new Set(spans.map((span) => span.index));
  const encodeClip = async (slideIndex: number) =>
    encodeSlideClip(slideIndex, await request.loadSlideImage(slideIndex), spans, request);
  try {
    await Promise.all([...slideIndexes].map((slideIndex) => limit(encodeClip, slideIndex)));
  } finally {
    limit.clearQueue();
  }
}
