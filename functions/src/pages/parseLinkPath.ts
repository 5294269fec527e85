import { idSchema } from '@cuelight/domain/fields';
import { parseJoinCode } from '@cuelight/domain/joinCodes';

const SLIDE_NUMBER_PATTERN = /^[1-9]\d{0,2}$/;

/** `code` is null if the link's code cannot be one. */
export type Link =
  | { kind: 'session'; code: string | null }
  | { kind: 'slide'; code: string | null; slideIndex: number }
  | { kind: 'permanent'; slug: string };

/** Reverses the functions of `domain/links.ts`. Returns null for any other path. */
export function parseLinkPath(path: string): Link | null {
  const [prefix, name, slideNumber, ...extraSegments] = path.split('/').filter(Boolean);
  if (name === undefined || extraSegments.length > 0) return null;
  const code = parseJoinCode(name.replaceAll('%20', ' '));

  if (slideNumber !== undefined) {
    const isSlideLink = prefix === 's' && SLIDE_NUMBER_PATTERN.test(slideNumber);
    return isSlideLink ? { kind: 'slide', code, slideIndex: Number(slideNumber) - 1 } : null;
  }
  if (prefix === 'j') return { kind: 'session', code };
  const isPermanentLink = prefix === 'p' && idSchema.safeParse(name).success;
  return isPermanentLink ? { kind: 'permanent', slug: name.toLowerCase() } : null;
}
