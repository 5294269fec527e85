import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import sharp from 'sharp';

const execFileAsync = promisify(execFile);
const SAMPLING_INTERVAL_MS = 10;
const ANALYSIS_SAMPLE_RATE = 8_000;

const SLIDE_COLORS = {
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  black: [0, 0, 0],
  white: [255, 255, 255],
} as const;
export type SlideColor = keyof typeof SLIDE_COLORS;

const ENCODING_OPTIONS = {
  adts: ['-c:a', 'aac', '-b:a', '64k', '-f', 'adts'],
  m4a: ['-c:a', 'aac', '-b:a', '64k', '-f', 'ipod'],
  webm: ['-c:a', 'libopus', '-ar', '48000', '-live', '1', '-f', 'webm'],
};
export type AudioFormat = keyof typeof ENCODING_OPTIONS;

async function runProgram(program: string, args: string[]): Promise<Buffer> {
  const options = { encoding: 'buffer', maxBuffer: 256 * 1024 * 1024 } as const;
  return (await execFileAsync(program, ['-loglevel', 'error', ...args], options)).stdout;
}

interface AudioFileOptions {
  durationMs: number;
  format?: AudioFormat;
  sampleRate?: number;
  /** Start times of 200 ms tones. The rest is silence. */
  beepTimesMs?: number[];
}

export async function writeAudioFile(
  filePath: string,
  { durationMs, format = 'adts', sampleRate = 44_100, beepTimesMs = [] }: AudioFileOptions,
): Promise<void> {
  const gates = beepTimesMs.map((ms) => `between(t,${ms / 1000},${ms / 1000 + 0.2})`);
  const expression = `sin(2*PI*880*t)*(${['0', ...gates].join('+')})`;
  const source = `aevalsrc='${expression}':s=${sampleRate}:d=${durationMs / 1000}`;
  await runProgram('ffmpeg', ['-f', 'lavfi', '-i', source, ...ENCODING_OPTIONS[format], filePath]);
}

export function createSlideImage(color: SlideColor, width = 1920, height = 1080): Promise<Buffer> {
  const [r, g, b] = SLIDE_COLORS[color];
  return sharp({ create: { width, height, channels: 3, background: { r, g, b } } })
    .webp()
    .toBuffer();
}

/** Times that are read after this count from `fromMs`. */
function getInputOptions(videoSource: string, fromMs: number): string[] {
  return ['-ss', String(fromMs / 1000), '-i', videoSource];
}

function findColorName(pixel: Buffer): string {
  const match = Object.entries(SLIDE_COLORS).find(([, channels]) =>
    channels.every((value, channel) => Math.abs(value - (pixel[channel] ?? Infinity)) < 24),
  );
  return match?.[0] ?? `#${pixel.toString('hex')}`;
}

/** Decodes the video and returns a function that names the colour of one pixel at any time. */
export async function readFrameColors(videoSource: string, { x = 960, y = 540, fromMs = 0 } = {}) {
  const filters = `crop=2:2:${x}:${y},scale=1:1,fps=${1000 / SAMPLING_INTERVAL_MS}`;
  const output = ['-an', '-vf', filters, '-pix_fmt', 'rgb24', '-f', 'rawvideo', '-'];
  const pixels = await runProgram('ffmpeg', [...getInputOptions(videoSource, fromMs), ...output]);
  return (atMs: number) => {
    const offset = Math.round(atMs / SAMPLING_INTERVAL_MS) * 3;
    return findColorName(pixels.subarray(offset, offset + 3));
  };
}

/** Decodes the audio, failing on any damaged frame, and returns its length and its tones' starts. */
export async function readAudio(videoSource: string, { fromMs = 0 } = {}) {
  const output = ['-vn', '-ac', '1', '-ar', String(ANALYSIS_SAMPLE_RATE), '-f', 's16le', '-'];
  const samples = await runProgram('ffmpeg', [
    '-xerror',
    ...getInputOptions(videoSource, fromMs),
    ...output,
  ]);
  const beepTimesMs: number[] = [];
  let lastLoudMs = -Infinity;
  for (let offset = 0; offset < samples.length; offset += 2) {
    if (Math.abs(samples.readInt16LE(offset)) < 4_000) continue;
    const atMs = (offset / 2 / ANALYSIS_SAMPLE_RATE) * 1000;
    if (atMs - lastLoudMs > 100) beepTimesMs.push(atMs);
    lastLoudMs = atMs;
  }
  return { beepTimesMs, durationMs: (samples.length / 2 / ANALYSIS_SAMPLE_RATE) * 1000 };
}

/** One line for each stream, such as `h264,1920,1080`. */
export async function describeStreams(videoSource: string): Promise<string[]> {
  const options = ['-show_entries', 'stream=codec_name,width,height', '-of', 'csv=p=0'];
  return (await runProgram('ffprobe', [...options, videoSource])).toString().trim().split('\n');
}

const THUMBNAIL_SIZE = { width: 32, height: 18 };

/** The position in `slideImages` of the image that the frame at each of `timesMs` resembles most. */
export async function identifySlides(
  videoSource: string,
  slideImages: Buffer[],
  timesMs: number[],
): Promise<number[]> {
  const { width, height } = THUMBNAIL_SIZE;
  const filters = `scale=${width}:${height},fps=${1000 / SAMPLING_INTERVAL_MS}`;
  const output = ['-an', '-vf', filters, '-pix_fmt', 'rgb24', '-f', 'rawvideo', '-'];
  const frames = await runProgram('ffmpeg', ['-i', videoSource, ...output]);
  const thumbnails = await Promise.all(
    slideImages.map((image) =>
      sharp(image).resize(width, height, { fit: 'contain' }).removeAlpha().raw().toBuffer(),
    ),
  );
  return timesMs.map((atMs) => {
    const offset = Math.round(atMs / SAMPLING_INTERVAL_MS) * width * height * 3;
    if (offset >= frames.length) throw new Error(`The video has no frame at ${atMs} ms`);
    const distances = thumbnails.map((pixels) =>
      pixels.reduce(
        (sum, value, index) => sum + Math.abs(value - frames.readUInt8(offset + index)),
        0,
      ),
    );
    return distances.indexOf(Math.min(...distances));
  });
}
