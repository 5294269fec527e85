import type * as z from 'zod';

/** Parses the JSON that a page function embedded in the HTML; null on a static page. */
export function readPageData<Schema extends z.ZodType>(schema: Schema): z.output<Schema> | null {
  const json = document.getElementById('page-data')?.textContent;
  return json ? schema.parse(JSON.parse(json)) : null;
}
