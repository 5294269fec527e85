import { describe, expect, it } from 'vitest';
import { renderPageHtml } from './renderPageHtml';

const SHELL = '<head><title>Cuelight</title></head><h1><!--slot:title--></h1><!--slot:stage-->';
const PREVIEW = {
  title: 'Talk',
  description: 'Slide 1 of 3',
  url: 'https://cuelight.example/s/K7M4QX/1',
  imageUrl: 'https://media.example/slide.webp',
};

describe('renderPageHtml', () => {
  it('escapes the preview’s text', () => {
    const html = renderPageHtml(SHELL, { preview: { ...PREVIEW, title: '"><b>' }, data: null });

    expect(html).toContain('<meta property="og:title" content="&quot;&gt;&lt;b&gt;">');
    expect(html).not.toContain('<b>');
  });

  it('embeds data that reads back unchanged, whatever text it holds', () => {
    const data = { title: '</script><!--slot:stage--> $& $`' };

    const html = renderPageHtml(SHELL, { preview: PREVIEW, data, slots: { stage: '<img>' } });

    const json = /<script id="page-data"[^>]*>(.*?)<\/script>/.exec(html)?.[1] ?? '';
    expect(JSON.parse(json)).toEqual(data);
  });

  it('fills the given slots and empties the others', () => {
    const html = renderPageHtml(SHELL, { preview: PREVIEW, data: null, slots: { title: 'Talk' } });

    expect(html).toMatch(/<h1>Talk<\/h1>$/);
  });
});
