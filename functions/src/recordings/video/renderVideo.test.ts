import { appendFile, mkdtemp, readFile, rm, stat, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { SlideChange } from '@cuelight/domain/recordings';
import { afterEach, assert, beforeEach, describe, expect, it } from 'vitest';
import {
  createSlideImage,
  describeStreams,
  readAudio,
  readFrameColors,
  writeAudioFile,
  type AudioFormat,
} from '../../../../test/support/recordingMedia';
import { renderVideo, type RenderRequest } from './renderVideo';

const SYNC_TOLERANCE_MS = 100;
const DECK = [
  { color: 'red', width: 1920, height: 1080 },
  { color: 'green', width: 1920, height: 1440 },
  { color: 'blue', width: 607, height: 1081 },
] as const;

let workDirectory: string;
let fileCount = 0;

beforeEach(async () => {
  workDirectory = await mkdtemp(path.join(tmpdir(), 'cuelight-render-test-'));
});
afterEach(() => rm(workDirectory, { recursive: true }));

/** The audio has a tone at each slide change but the first, so the output can be checked alone. */
async function createSegment(
  durationMs: number,
  slideTimeline: SlideChange[] = [{ index: 0, atMs: 0 }],
  options: { format?: AudioFormat; sampleRate?: number } = {},
) {
  const filePath = path.join(workDirectory, `input-${fileCount++}`);
  const beepTimesMs = slideTimeline.slice(1).map((change) => change.atMs);
  await writeAudioFile(filePath, { durationMs, beepTimesMs, ...options });
  return { filePath, slideTimeline };
}

function createTimeline(firstIndex: number, secondIndex: number, atMs: number): SlideChange[] {
  return [
    { index: firstIndex, atMs: 0 },
    { index: secondIndex, atMs },
  ];
}

async function truncateFile(filePath: string, keptFraction: number) {
  await truncate(filePath, Math.round((await stat(filePath)).size * keptFraction));
}

function loadSlideImage(slideIndex: number) {
  const slide = DECK[slideIndex];
  assert(slide);
  return createSlideImage(slide.color, slide.width, slide.height);
}

async function renderSegments(segments: RenderRequest['segments']) {
  const video = await renderVideo({ segments, loadSlideImage, workDirectory });
  assert(video);
  return video;
}

async function readColorsAroundBeeps(videoPath: string, fromMs = 0) {
  const getColorAt = await readFrameColors(videoPath, { fromMs });
  const { beepTimesMs } = await readAudio(videoPath, { fromMs });
  return beepTimesMs.map((atMs) => [
    getColorAt(atMs - SYNC_TOLERANCE_MS),
    getColorAt(atMs + SYNC_TOLERANCE_MS),
  ]);
}

describe('renderVideo', () => {
  it('makes a 1080p H.264 and AAC file whose index precedes its data', async () => {
    const video = await renderSegments([await createSegment(1_000)]);

    const content = await readFile(video.filePath);
    expect(await describeStreams(video.filePath)).toEqual(['h264,1920,1080', 'aac']);
    expect(content.indexOf('moov')).toBeLessThan(content.indexOf('mdat'));
  });

  it('changes each slide within 100 ms of the sound that was recorded with it', async () => {
    const segment = await createSegment(26_000, [
      { index: 0, atMs: 0 },
      { index: 1, atMs: 1_340 },
      { index: 2, atMs: 1_750 },
      { index: 0, atMs: 23_005 },
      { index: 1, atMs: 24_999 },
    ]);

    const video = await renderSegments([segment]);

    expect(await readColorsAroundBeeps(video.filePath)).toEqual([
      ['red', 'green'],
      ['green', 'blue'],
      ['blue', 'red'],
      ['red', 'green'],
    ]);
  });

  it('stays in sync to the end of an hour with several pauses', async () => {
    const minute = await readFile(
      (await createSegment(60_000, undefined, { sampleRate: 8_000 })).filePath,
    );
    const tenMinutesPath = path.join(workDirectory, 'ten-minutes');
    await writeFile(tenMinutesPath, Buffer.concat(Array<Buffer>(10).fill(minute)));
    const tenMinutes = { filePath: tenMinutesPath, slideTimeline: [{ index: 0, atMs: 0 }] };
    const ending = await createSegment(2_000, createTimeline(0, 1, 900), { sampleRate: 8_000 });

    const video = await renderSegments([...Array(6).fill(tenMinutes), ending]);

    expect(await readColorsAroundBeeps(video.filePath, 3_600_000)).toEqual([['red', 'green']]);
  });

  it.each<[string, AudioFormat[]]>([
    ['ADTS', ['adts', 'adts']],
    ['m4a', ['m4a', 'm4a']],
    ['mixed browser and ADTS', ['webm', 'adts']],
  ])('stays in sync across a pause between %s segments', async (_, [first, second]) => {
    const video = await renderSegments([
      await createSegment(1_730, createTimeline(0, 1, 800), { format: first }),
      await createSegment(1_500, createTimeline(1, 0, 600), { format: second }),
    ]);

    expect(await readColorsAroundBeeps(video.filePath)).toEqual([
      ['red', 'green'],
      ['green', 'red'],
    ]);
  });

  it('fits a 4:3 page whole between black bars', async () => {
    const video = await renderSegments([await createSegment(1_000, [{ index: 1, atMs: 0 }])]);

    expect((await readFrameColors(video.filePath, { x: 230, y: 2 }))(0)).toBe('black');
    expect((await readFrameColors(video.filePath, { x: 250, y: 2 }))(0)).toBe('green');
  });

  it.each<AudioFormat>(['adts', 'webm'])(
    'keeps the audio of a killed %s segment and stays in sync after it',
    async (format) => {
      const killed = await createSegment(8_000, createTimeline(0, 1, 500), { format });
      await truncateFile(killed.filePath, 0.93);
      const resumed = await createSegment(1_500, createTimeline(1, 0, 600), { format });

      const video = await renderSegments([killed, resumed]);

      expect(await readColorsAroundBeeps(video.filePath)).toEqual([
        ['red', 'green'],
        ['green', 'red'],
      ]);
    },
  );

  it('keeps a segment that ends in zeros, as a power loss leaves it', async () => {
    const damaged = await createSegment(1_500, createTimeline(0, 1, 600));
    await appendFile(damaged.filePath, Buffer.alloc(16_384));
    const resumed = await createSegment(1_500, createTimeline(1, 0, 600));

    const video = await renderSegments([damaged, resumed]);

    expect(await readColorsAroundBeeps(video.filePath)).toEqual([
      ['red', 'green'],
      ['green', 'red'],
    ]);
  });

  it('omits and counts a killed m4a segment, which has no index', async () => {
    const intact = await createSegment(1_500, createTimeline(0, 1, 600), { format: 'm4a' });
    const killed = await createSegment(3_000, undefined, { format: 'm4a' });
    await truncateFile(killed.filePath, 0.3);

    const video = await renderSegments([killed, intact]);

    expect(video.unreadableSegmentCount).toBe(1);
    expect(await readColorsAroundBeeps(video.filePath)).toEqual([['red', 'green']]);
  });

  it('treats a playlist that names another audio file as unreadable', async () => {
    const segment = await createSegment(1_000);
    const filePath = path.join(workDirectory, 'playlist');
    await writeFile(filePath, `ffconcat version 1.0\nfile ${path.basename(segment.filePath)}\n`);

    const segments = [{ ...segment, filePath }];

    expect(await renderVideo({ segments, loadSlideImage, workDirectory })).toBeNull();
  });

  it('rejects on abort, and does not report the audio as unreadable', async () => {
    const segments = [await createSegment(1_000)];
    const signal = AbortSignal.abort();

    await expect(renderVideo({ segments, loadSlideImage, workDirectory, signal })).rejects.toThrow(
      'aborted',
    );
  });
});
