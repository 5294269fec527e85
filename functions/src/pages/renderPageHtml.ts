import escapeHtml from 'escape-html';

export interface LinkPreview {
  title: string;
  description: string;
  url: string;
  imageUrl: string;
}

export interface PageContent {
  preview: LinkPreview;
  /** Embedded as JSON, which the page reads with `readPageData`. */
  data: unknown;
  /** Escaped HTML that replaces each `<!--slot:name-->` comment of the shell. */
  slots?: Record<string, string>;
}

function renderHead({ preview, data }: PageContent): string {
  const properties = {
    'og:site_name': 'Cuelight',
    'og:type': 'website',
    'og:title': preview.title,
    'og:description': preview.description,
    'og:url': preview.url,
    'og:image': preview.imageUrl,
  };
  // With `<` escaped, no text in the data can end the script element.
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');
  return [
    `<title>${escapeHtml(preview.title)}</title>`,
    ...Object.entries(properties).map(
      ([name, content]) => `<meta property="${name}" content="${escapeHtml(content)}">`,
    ),
    '<meta name="twitter:card" content="summary_large_image">',
    `<script id="page-data" type="application/json">${json}</script>`,
  ].join('\n');
}

/** Fills a page built from web/ with a link preview, data and slots. */
export function renderPageHtml(shellHtml: string, content: PageContent): string {
  // One pass with a replacer function, so inserted text is never read as a slot or a `$` pattern.
  return shellHtml.replace(
    /<title>.*?<\/title>|<!--\s*slot:(\w+)\s*-->/g,
    (_, slotName?: string) =>
      slotName === undefined ? renderHead(content) : (content.slots?.[slotName] ?? ''),
  );
}
