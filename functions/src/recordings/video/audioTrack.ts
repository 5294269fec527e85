import { createReadStream, createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MAX_RECORDING_DURATION_MS } from '@cuelight/domain/plans';
import * as z from 'zod';
import {
  formatSeconds,
  isExitStatusError,
  runFfmpeg,
  runFfprobe,
  type RenderContext,
} from './ffmpeg';

const SAMPLES_PER_AAC_FRAME = 1024;
const TRANSCODE_OPTIONS = ['-c:a', 'aac', '-ar', '44100', '-ac', '1', '-b:a', '64k'];
/** The phone stops at the limit by its own clock, which can lag the audio slightly. */
const MAX_TRACK_DURATION_MS = MAX_RECORDING_DURATION_MS + 30_000;
// Uploads are untrusted: a playlist format would make ffmpeg open other files or URLs.
const INPUT_OPTIONS = ['-protocol_whitelist', 'file', '-format_whitelist', 'aac,mov,matroska,ogg'];

const audioStreamSchema = z.object({
  codec_name: z.string(),
  profile: z.string().optional(),
  sample_rate: z.coerce.number().positive(),
  channels: z.number().positive(),
  // The last packet is dropped, so a file needs two.
  nb_read_packets: z.coerce.number().min(2),
});
type AudioStream = z.infer<typeof audioStreamSchema>;

const probeSchema = z.object({ streams: z.tuple([audioStreamSchema]) });

export interface SegmentTiming {
  durationMs: number;
  /** An AAC encoder emits at least one frame before the first sample that it was given. */
  encoderDelayMs: number;
}

export interface AudioTrack {
  /** AAC-LC in ADTS framing. */
  filePath: string;
  /** One for each input; null for an input that has no readable audio. */
  segmentTimings: (SegmentTiming | null)[];
}

async function probeAudio(filePath: string, context: RenderContext): Promise<AudioStream | null> {
  const options = ['-select_streams', 'a:0', '-count_packets', '-show_streams'];
  try {
    const output = await runFfprobe([...INPUT_OPTIONS, ...options, filePath], context);
    return probeSchema.safeParse(output).data?.streams[0] ?? null;
  } catch (error) {
    if (isExitStatusError(error)) return null;
    throw error;
  }
}

function canJoinWithoutTranscoding(streams: AudioStream[]): boolean {
  const formats = new Set(streams.map((stream) => `${stream.sample_rate}/${stream.channels}`));
  return (
    formats.size === 1 &&
    streams.every((stream) => stream.codec_name === 'aac' && stream.profile === 'LC')
  );
}

// A killed recorder leaves a partial last frame, and one bad frame stops playback in browsers.
function getCopyOptions(stream: AudioStream): string[] {
  return ['-c:a', 'copy', '-frames:a', String(stream.nb_read_packets - 1)];
}

/** Joins the segments into one track. Durations come from frame counts, so they never drift. */
export async function buildAudioTrack(
  segmentPaths: string[],
  context: RenderContext,
): Promise<AudioTrack> {
  const inputs = [];
  for (const inputPath of segmentPaths) {
    inputs.push({ inputPath, stream: await probeAudio(inputPath, context) });
  }
  const canCopy = canJoinWithoutTranscoding(inputs.flatMap(({ stream }) => stream ?? []));

  const filePath = path.join(context.workDirectory, 'audio.aac');
  const partPath = path.join(context.workDirectory, 'part.aac');

  async function appendSegment(inputPath: string, stream: AudioStream, maxDurationMs: number) {
    const codecOptions = canCopy ? getCopyOptions(stream) : TRANSCODE_OPTIONS;
    const outputOptions = ['-map', '0:a:0', '-t', formatSeconds(maxDurationMs), '-f', 'adts'];
    await runFfmpeg(
      [...INPUT_OPTIONS, '-i', inputPath, ...codecOptions, ...outputOptions, partPath],
      context,
    );
    const part = await probeAudio(partPath, context);
    if (part === null) return null;
    await pipeline(createReadStream(partPath), createWriteStream(filePath, { flags: 'a' }));
    await rm(partPath);
    const frameDurationMs = (SAMPLES_PER_AAC_FRAME * 1000) / part.sample_rate;
    return { durationMs: part.nb_read_packets * frameDurationMs, encoderDelayMs: frameDurationMs };
  }

  const segmentTimings = [];
  let remainingMs = MAX_TRACK_DURATION_MS;
  for (const { inputPath, stream } of inputs) {
    const timing =
      stream && remainingMs > 0 ? await appendSegment(inputPath, stream, remainingMs) : null;
    segmentTimings.push(timing);
    remainingMs -= timing?.durationMs ?? 0;
  }
  return { filePath, segmentTimings };
}
