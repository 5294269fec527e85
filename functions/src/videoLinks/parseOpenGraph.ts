import { Parser } from 'htmlparser2';

export interface OpenGraphVideo {
  videoUrls: string[];
  title: string | undefined;
  imageUrl: string | undefined;
}

const VIDEO_PROPERTIES = ['og:video:secure_url', 'og:video:url', 'og:video'];

export function parseOpenGraph(html: string): OpenGraphVideo {
  const contentByProperty = new Map<string, string>();
  const parser = new Parser({
    onopentag(tagName, { property, content }) {
      if (tagName === 'meta' && property && content && !contentByProperty.has(property)) {
        contentByProperty.set(property, content);
      }
    },
  });
  parser.end(html);
  return {
    videoUrls: VIDEO_PROPERTIES.flatMap((property) => contentByProperty.get(property) ?? []),
    title: contentByProperty.get('og:title'),
    imageUrl: contentByProperty.get('og:image'),
  };
}
