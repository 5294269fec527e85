import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getSpanDurationMs, type SlideSpan } from '@cuelight/domain/recordingTimeline';
import { formatSeconds, runFfmpeg, type RenderContext } from './ffmpeg';
import { FRAME_HEIGHT, FRAME_WIDTH, letterboxSlide } from './frames';

/** A clip is one keyframe and a repeat each second. Seeking decodes at most this much of it. */
const MAX_CLIP_DURATION_MS = 20_000;

const RAW_INPUT_OPTIONS = [
  ...['-f', 'rawvideo', '-pixel_format', 'rgb24', '-framerate', '1'],
  ...['-video_size', `${FRAME_WIDTH}x${FRAME_HEIGHT}`],
];

// Clips are joined without decoding, so all need the same headers (stitchable), and they can be
// cut at any frame only if no frame depends on a later one (no B-frames). The frames are
// equal, so the analyses for scene cuts and fades would only take time.
const ENCODER_OPTIONS = [
  ...['-c:v', 'libx264', '-preset', 'superfast', '-qp', '22', '-bf', '0', '-threads', '1'],
  ...['-x264-params', 'stitchable=1:scenecut=0:weightp=0', '-video_track_timescale', '1000'],
  ...['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
];

function getClipName(slideIndex: number): string {
  return `slide-${slideIndex}.mp4`;
}

/** Encodes `image` once, long enough for the longest of the `spans` that show `slideIndex`. */
export async function encodeSlideClip(
  slideIndex: number,
  image: Buffer,
  spans: SlideSpan[],
  context: RenderContext,
): Promise<void> {
  const durationsMs = spans.filter((span) => span.index === slideIndex).map(getSpanDurationMs);
  const frameCount = Math.ceil(Math.min(Math.max(...durationsMs), MAX_CLIP_DURATION_MS) / 1000);
  const framePath = path.join(context.workDirectory, `slide-${slideIndex}.rgb`);
  await writeFile(framePath, await letterboxSlide(image).raw().toBuffer());

  const filters = `scale=out_color_matrix=bt709,format=yuv420p,loop=${frameCount - 1}:size=1`;
  await runFfmpeg(
    [
      ...[...RAW_INPUT_OPTIONS, '-i', framePath],
      ...['-vf', filters, ...ENCODER_OPTIONS, getClipName(slideIndex)],
    ],
    context,
  );
  await rm(framePath);
}

/** A script for ffmpeg's concat demuxer that repeats each clip until its span is filled. */
export function createConcatScript(spans: SlideSpan[]): string {
  const lines = ['ffconcat version 1.0'];
  for (const { index, startMs, endMs } of spans) {
    for (let clipStartMs = startMs; clipStartMs < endMs; clipStartMs += MAX_CLIP_DURATION_MS) {
      const seconds = formatSeconds(Math.min(endMs - clipStartMs, MAX_CLIP_DURATION_MS));
      lines.push(`file ${getClipName(index)}`, `outpoint ${seconds}`, `duration ${seconds}`);
    }
  }
  return `${lines.join('\n')}\n`;
}
