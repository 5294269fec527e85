import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getVideoEmbedUrl, getVideoPageUrl, parseVideoLink, type VideoLink } from './videoLinks';

const VIDEO_ID = 'aBc_123-xYz';

describe('parseVideoLink', () => {
  it.each([
    [`https://www.youtube.com/watch?v=${VIDEO_ID}`, 0],
    [`  m.YouTube.com/watch?feature=share&v=${VIDEO_ID}&list=PL1  `, 0],
    [`https://youtu.be/${VIDEO_ID}?si=abc&t=90`, 90],
    [`https://www.youtube.com/watch?v=${VIDEO_ID}#t=1h2m3s`, 3723],
    [`https://youtube.com/shorts/${VIDEO_ID}`, 0],
    [`https://www.youtube.com/live/${VIDEO_ID}?t=soon`, 0],
    [`https://www.youtube-nocookie.com/embed/${VIDEO_ID}?start=7`, 7],
  ])('reads the YouTube link %s', (text, startSeconds) => {
    expect(parseVideoLink(text)).toEqual({ provider: 'youtube', videoId: VIDEO_ID, startSeconds });
  });

  it.each([
    ['https://vimeo.com/76979871', null, 0],
    ['https://vimeo.com/76979871/8272103f6e?share=copy', '8272103f6e', 0],
    ['https://player.vimeo.com/video/76979871?h=8272103f6e#t=1m5s', '8272103f6e', 65],
    ['https://vimeo.com/channels/staffpicks/76979871', null, 0],
  ])('reads the Vimeo link %s', (text, unlistedHash, startSeconds) => {
    expect(parseVideoLink(text)).toEqual({
      provider: 'vimeo',
      videoId: '76979871',
      unlistedHash,
      startSeconds,
    });
  });

  it('keeps the query of a video file', () => {
    const url = 'https://cdn.example.com/talks/Demo.MP4?signature=1';

    expect(parseVideoLink(url)).toEqual({ provider: 'file', url });
  });

  it.each([
    '',
    'not a link',
    'ftp://example.com/demo.mp4',
    'data:video/mp4;base64,AAAA/demo.mp4',
    'https://user:password@example.com/demo.mp4',
    `https://youtube.com.example.com/watch?v=${VIDEO_ID}`,
    'https://www.youtube.com/watch?v=short',
    'https://www.youtube.com/playlist?list=PL1',
    'https://vimeo.com/76979871?h="><b>',
    `https://example.com/${'a'.repeat(2000)}.mp4`,
  ])('rejects "%s"', (text) => {
    expect(parseVideoLink(text)).toBeNull();
  });

  it('reverses getVideoPageUrl', () => {
    const startSeconds = fc.nat(99_999);
    const links = fc.oneof<fc.Arbitrary<VideoLink>[]>(
      fc.record({
        provider: fc.constant('youtube'),
        videoId: fc.stringMatching(/^[\w-]{11}$/),
        startSeconds,
      }),
      fc.record({
        provider: fc.constant('vimeo'),
        videoId: fc.nat().map(String),
        unlistedHash: fc.option(fc.stringMatching(/^[0-9a-f]{10}$/)),
        startSeconds,
      }),
    );
    fc.assert(
      fc.property(links, (link) => {
        expect(parseVideoLink(getVideoPageUrl(link))).toEqual(link);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('getVideoEmbedUrl', () => {
  it('starts a YouTube video at its start time', () => {
    const url = new URL(
      getVideoEmbedUrl({ provider: 'youtube', videoId: VIDEO_ID, startSeconds: 90 }),
    );

    expect(url.pathname).toBe(`/embed/${VIDEO_ID}`);
    expect(url.searchParams.get('start')).toBe('90');
  });

  it('passes the hash of an unlisted Vimeo video', () => {
    const url = new URL(
      getVideoEmbedUrl({ provider: 'vimeo', videoId: '1', unlistedHash: 'ab12', startSeconds: 0 }),
    );

    expect(url.searchParams.get('h')).toBe('ab12');
  });
});
