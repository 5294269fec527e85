import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { promisify } from 'node:util';
import { parseVideoLink } from '@cuelight/domain/videoLinks';
import sharp from 'sharp';

// Stands in for the oEmbed endpoints of YouTube and Vimeo, with their documented refusals, and for
// a host of video files. Every video id exists, except those below.

export const PRIVATE_YOUTUBE_ID = 'private0000';
export const MISSING_YOUTUBE_ID = 'missing0000';
export const UNEMBEDDABLE_YOUTUBE_ID = 'noembed0000';
export const FAILING_YOUTUBE_ID = 'outage00000';
export const PRIVATE_VIMEO_ID = '403';
export const MISSING_VIMEO_ID = '404';
export const DOMAIN_RESTRICTED_VIMEO_ID = '200403';
/** Exists only together with a hash. */
export const UNLISTED_VIMEO_ID = '555';

export const SAMPLE_VIDEO_TITLE = 'How tides work';
/** Plays for five seconds. Needs ffmpeg. */
export const SAMPLE_VIDEO_PATH = '/videos/sample.webm';
/** Passes validation and then fails to play. */
export const BROKEN_VIDEO_PATH = '/videos/broken.mp4';

const STATUS_BY_VIDEO_ID = new Map([
  [PRIVATE_YOUTUBE_ID, 403],
  [MISSING_YOUTUBE_ID, 404],
  [UNEMBEDDABLE_YOUTUBE_ID, 401],
  [FAILING_YOUTUBE_ID, 503],
  [PRIVATE_VIMEO_ID, 403],
  [MISSING_VIMEO_ID, 404],
]);

const THUMBNAIL_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="270">
  <rect width="480" height="270" fill="#10304f"/><circle cx="370" cy="70" r="34" fill="#f6e7b8"/>
  <path d="M0 170q60-40 120 0t120 0t120 0t120 0v100H0z" fill="#1f6f9c"/>
  <path d="M0 215q60 35 120 0t120 0t120 0t120 0v55H0z" fill="#49a7c9"/></svg>`;

interface Reply {
  status: number;
  contentType: string;
  body: string | Buffer;
}

const createRefusal = (status: number): Reply => ({ status, contentType: 'text/html', body: 'No' });

function getOEmbedReply(url: URL): Reply {
  const link = parseVideoLink(url.searchParams.get('url') ?? '');
  if (link === null || link.provider === 'file' || url.pathname !== `/${link.provider}/oembed`) {
    return createRefusal(400);
  }
  const status = STATUS_BY_VIDEO_ID.get(link.videoId);
  if (status !== undefined) return createRefusal(status);
  if (link.provider === 'vimeo' && link.videoId === UNLISTED_VIMEO_ID && !link.unlistedHash) {
    return createRefusal(404);
  }
  const oEmbed =
    link.videoId === DOMAIN_RESTRICTED_VIMEO_ID
      ? { type: 'video', domain_status_code: 403 }
      : { type: 'video', title: SAMPLE_VIDEO_TITLE, thumbnail_url: `${url.origin}/thumbnail.png` };
  return { status: 200, contentType: 'application/json', body: JSON.stringify(oEmbed) };
}

let sampleVideo: Promise<Buffer> | undefined;

async function encodeSampleVideo(): Promise<Buffer> {
  const options = '-v error -f lavfi -i testsrc2=size=320x180:rate=10:duration=5 -c:v libvpx';
  const { stdout } = await promisify(execFile)(
    'ffmpeg',
    `${options} -deadline realtime -f webm -`.split(' '),
    { encoding: 'buffer' },
  );
  return stdout;
}

async function getReply(url: URL): Promise<Reply> {
  switch (url.pathname) {
    case '/youtube/oembed':
    case '/vimeo/oembed':
      return getOEmbedReply(url);
    case '/thumbnail.png': {
      const body = await sharp(Buffer.from(THUMBNAIL_SVG)).png().toBuffer();
      return { status: 200, contentType: 'image/png', body };
    }
    case SAMPLE_VIDEO_PATH:
      sampleVideo ??= encodeSampleVideo();
      return { status: 200, contentType: 'video/webm', body: await sampleVideo };
    case BROKEN_VIDEO_PATH:
      return { status: 200, contentType: 'video/mp4', body: 'This is not a video.' };
    default:
      return createRefusal(404);
  }
}

export async function startVideoProviderServer(address: {
  host: string;
  port: number;
}): Promise<Server> {
  const server = createServer(async (request, response) => {
    try {
      const reply = await getReply(new URL(request.url ?? '/', `http://${request.headers.host}`));
      response.writeHead(reply.status, { 'Content-Type': reply.contentType }).end(reply.body);
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  });
  await once(server.listen(address.port, address.host), 'listening');
  return server;
}
