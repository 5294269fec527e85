import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  DOMAIN_RESTRICTED_VIMEO_ID,
  FAILING_YOUTUBE_ID,
  MISSING_VIMEO_ID,
  MISSING_YOUTUBE_ID,
  PRIVATE_VIMEO_ID,
  PRIVATE_YOUTUBE_ID,
  SAMPLE_VIDEO_TITLE,
  UNEMBEDDABLE_YOUTUBE_ID,
  UNLISTED_VIMEO_ID,
  startVideoProviderServer,
} from '../../../dev/videoProviderServer';
import { getLoopbackUrl } from '../../../test/support/mediaServer';
import { FETCH_LIMITS, fetchPublicUrl } from './fetchPublicUrl';
import { resolveVideo } from './resolveVideo';

const NOT_AVAILABLE = { code: 'videoNotAvailable' };

let providerUrl: string;

beforeEach(async () => {
  const provider = await startVideoProviderServer({ host: '127.0.0.1', port: 0 });
  providerUrl = getLoopbackUrl(provider);
  vi.stubEnv('YOUTUBE_OEMBED_URL', `${providerUrl}/youtube/oembed`);
  vi.stubEnv('VIMEO_OEMBED_URL', `${providerUrl}/vimeo/oembed`);
  vi.stubEnv('VIDEO_TRUSTED_ORIGINS', providerUrl);
  return () => provider.close().closeAllConnections();
});

afterEach(() => void vi.unstubAllEnvs());

async function startUntrustedServer(listener?: RequestListener) {
  const server = createServer(listener);
  const onConnection = vi.fn();
  server.on('connection', onConnection);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: getLoopbackUrl(server), onConnection };
}

/** Stands in for a public web server. */
async function startTrustedServer(listener: RequestListener): Promise<string> {
  const { url } = await startUntrustedServer(listener);
  vi.stubEnv('VIDEO_TRUSTED_ORIGINS', `${providerUrl}, ${url}`);
  return url;
}

describe('a hosted video', () => {
  it('gets its title, its thumbnail and a canonical URL with the start time', async () => {
    expect(await resolveVideo('youtu.be/aBc_123-xYz?si=tracking&t=1m')).toEqual({
      url: 'https://www.youtube.com/watch?v=aBc_123-xYz&t=60',
      title: SAMPLE_VIDEO_TITLE,
      thumbnailUrl: `${providerUrl}/thumbnail.png`,
    });
  });

  it('is found by its hash when it is unlisted', async () => {
    const url = `https://vimeo.com/${UNLISTED_VIMEO_ID}/8272103f6e`;

    expect(await resolveVideo(url)).toMatchObject({ url, title: SAMPLE_VIDEO_TITLE });
  });

  it.each([
    `https://youtu.be/${PRIVATE_YOUTUBE_ID}`,
    `https://youtu.be/${MISSING_YOUTUBE_ID}`,
    `https://youtu.be/${UNEMBEDDABLE_YOUTUBE_ID}`,
    `https://vimeo.com/${PRIVATE_VIMEO_ID}`,
    `https://vimeo.com/${MISSING_VIMEO_ID}`,
    `https://vimeo.com/${DOMAIN_RESTRICTED_VIMEO_ID}`,
    `https://vimeo.com/${UNLISTED_VIMEO_ID}`,
  ])('is not available at %s', async (url) => {
    await expect(resolveVideo(url)).rejects.toMatchObject(NOT_AVAILABLE);
  });

  it("fails as unavailable during the provider's outage", async () => {
    await expect(resolveVideo(`https://youtu.be/${FAILING_YOUTUBE_ID}`)).rejects.toMatchObject({
      code: 'unavailable',
    });
  });
});

describe('a video file', () => {
  it('is titled by its name, without waiting for its body', async () => {
    const origin = await startTrustedServer((_request, response) => {
      response.writeHead(200, { 'Content-Type': 'video/mp4' }).write('never ends');
    });
    const url = `${origin}/Launch%20demo.mp4`;

    expect(await resolveVideo(url)).toEqual({ url, title: 'Launch demo', thumbnailUrl: null });
  });

  it('is not available when a sign-in page is served instead', async () => {
    const origin = await startTrustedServer((_request, response) => {
      response.writeHead(200, { 'Content-Type': 'text/html' }).end('Sign in');
    });

    await expect(resolveVideo(`${origin}/demo.mp4`)).rejects.toMatchObject(NOT_AVAILABLE);
  });

  it('is not available when it is missing', async () => {
    await expect(resolveVideo(`${providerUrl}/missing.mp4`)).rejects.toMatchObject(NOT_AVAILABLE);
  });
});

describe('another page', () => {
  const startPageServer = (html: string) =>
    startTrustedServer((_request, response) => response.end(html));

  it('gives the video and title of its Open Graph tags', async () => {
    const url = await startPageServer(`
      <meta property="og:title" content="Tides &amp; <b>moons</b>">
      <meta property="og:image" content="data:text/html,unsafe">
      <meta property="og:video" content="https://www.youtube.com/embed/aBc_123-xYz">`);

    expect(await resolveVideo(url)).toEqual({
      url: 'https://www.youtube.com/watch?v=aBc_123-xYz',
      title: 'Tides & <b>moons</b>',
      thumbnailUrl: null,
    });
  });

  it('is not available without an og:video tag', async () => {
    const url = await startPageServer('<meta property="og:title" content="An article">');

    await expect(resolveVideo(url)).rejects.toMatchObject(NOT_AVAILABLE);
  });
});

it.each(['', 'not a link', 'mailto:someone@example.com'])('rejects the text "%s"', async (text) => {
  await expect(resolveVideo(text)).rejects.toMatchObject(NOT_AVAILABLE);
});

describe('the fetch', () => {
  it.each(['127.0.0.1', 'localhost', '2130706433'])(
    'does not connect to the private host %s',
    async (host) => {
      const { url, onConnection } = await startUntrustedServer();

      await expect(
        resolveVideo(`https://${host}:${new URL(url).port}/a.mp4`),
      ).rejects.toMatchObject(NOT_AVAILABLE);
      expect(onConnection).not.toHaveBeenCalled();
    },
  );

  it('does not follow a redirect to a private address', async () => {
    const target = await startUntrustedServer();
    const origin = await startTrustedServer((_request, response) => {
      response.writeHead(302, { Location: `${target.url}/a.mp4` }).end();
    });

    await expect(resolveVideo(`${origin}/a.mp4`)).rejects.toMatchObject(NOT_AVAILABLE);
    expect(target.onConnection).not.toHaveBeenCalled();
  });

  it('stops at the redirect limit', async () => {
    const redirect = vi.fn<RequestListener>((_request, response) => {
      response.writeHead(302, { Location: '/a.mp4' }).end();
    });
    const origin = await startTrustedServer(redirect);

    await expect(resolveVideo(`${origin}/a.mp4`)).rejects.toMatchObject(NOT_AVAILABLE);
    expect(redirect).toHaveBeenCalledTimes(FETCH_LIMITS.maxRedirectCount + 1);
  });

  it('stops at the size limit', async () => {
    const origin = await startTrustedServer((_request, response) => {
      response.end(Buffer.alloc(FETCH_LIMITS.maxBodyBytes + 1));
    });

    await expect(fetchPublicUrl(origin, (response) => response.text())).rejects.toThrow('limit');
  });

  it('stops at the timeout when the body stalls', async () => {
    const origin = await startTrustedServer((_request, response) => response.write('<html>'));
    const limits = { ...FETCH_LIMITS, timeoutMs: 200 };

    await expect(fetchPublicUrl(origin, (response) => response.text(), limits)).rejects.toThrow(
      'aborted',
    );
  });
});
