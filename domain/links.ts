// `webUrl` is the Hosting origin, without a trailing slash.

export function getJoinUrl(webUrl: string, code: string): string {
  return `${webUrl}/j/${code}`;
}

/** The link holds the slide's number as people count it, from 1. */
export function getSlideUrl(webUrl: string, code: string, slideIndex: number): string {
  return `${webUrl}/s/${code}/${slideIndex + 1}`;
}

export function getPermanentUrl(webUrl: string, slug: string): string {
  return `${webUrl}/p/${slug}`;
}

export function getRecordingUrl(webUrl: string, shareSlug: string): string {
  return `${webUrl}/r/${shareSlug}`;
}

export type WebPage =
  'projector' | 'presenter' | 'sign-in' | 'delete-account' | 'privacy' | 'terms';

export function getPageUrl(webUrl: string, page: WebPage): string {
  return `${webUrl}/${page}`;
}
