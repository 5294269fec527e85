export const JOIN_CODE_LENGTH = 6;

/** Without the look-alikes 0, O, 1 and I. Projector pairing codes use it too. */
export const JOIN_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const JOIN_CODE_PATTERN = new RegExp(`^[${JOIN_CODE_ALPHABET}]{${JOIN_CODE_LENGTH}}$`);
const LINK_CODE_PATTERN = /\/[js]\/([a-z0-9-]+)/i;

/** Reads a code as people type or paste it: any case, with spaces or dashes, or inside a link. */
export function parseJoinCode(text: string): string | null {
  const codeText = LINK_CODE_PATTERN.exec(text)?.[1] ?? text;
  const code = codeText
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s#.\-\u200b\u2010-\u2015]/g, '');
  return JOIN_CODE_PATTERN.test(code) ? code : null;
}

/** `K7M4QX` becomes `K7M 4QX`. */
export function formatJoinCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}
