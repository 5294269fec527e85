import escapeHtml from 'escape-html';
import sharp, { type Sharp } from 'sharp';

export const FRAME_WIDTH = 1920;
export const FRAME_HEIGHT = 1080;

const TITLE_BACKGROUND = '#0C2740';
const TITLE_ACCENT = '#4DAEFF';
const SIGNATURE_MARKUP = `<span foreground="${TITLE_ACCENT}" font="40">Cuelight</span>`;
const TITLE_MARGIN = 200;
const LONG_TITLE_LENGTH = 50;
const ACCENT_BAR = { width: 160, height: 14, gap: 56 };

/** Every frame has one size, because ffmpeg's concat shows wrong slides when sizes differ. */
export function letterboxSlide(image: Buffer): Sharp {
  return sharp(image)
    .flatten({ background: '#FFFFFF' })
    .resize(FRAME_WIDTH, FRAME_HEIGHT, { fit: 'contain', background: '#000000' });
}

/** The frame for a session without a deck, and for a slide whose image no longer exists. */
export async function drawTitleCard(title: string): Promise<Buffer> {
  // sharp parses text as Pango markup, which also refuses control characters.
  const markup = escapeHtml(title.replace(/\p{Cc}/gu, ' '));
  const { data: titleImage, info } = await sharp({
    text: {
      text: `<span foreground="#FFFFFF">${markup}</span>\n${SIGNATURE_MARKUP}`,
      font: `sans bold ${title.length > LONG_TITLE_LENGTH ? 72 : 112}`,
      width: FRAME_WIDTH - 2 * TITLE_MARGIN,
      wrap: 'word-char',
      spacing: 12,
      rgba: true,
    },
  })
    .resize(FRAME_WIDTH - 2 * TITLE_MARGIN, FRAME_HEIGHT - 2 * TITLE_MARGIN, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .png()
    .toBuffer({ resolveWithObject: true });

  const barTop = Math.round((FRAME_HEIGHT - info.height - ACCENT_BAR.gap - ACCENT_BAR.height) / 2);
  const accentBar = {
    create: {
      width: ACCENT_BAR.width,
      height: ACCENT_BAR.height,
      channels: 3,
      background: TITLE_ACCENT,
    },
  } as const;
  return sharp({
    create: { width: FRAME_WIDTH, height: FRAME_HEIGHT, channels: 3, background: TITLE_BACKGROUND },
  })
    .composite([
      { input: accentBar, left: TITLE_MARGIN, top: barTop },
      { input: titleImage, left: TITLE_MARGIN, top: barTop + ACCENT_BAR.height + ACCENT_BAR.gap },
    ])
    .png()
    .toBuffer();
}

export async function createPosterImages(image: Buffer, thumbnailWidth: number) {
  const frame = await letterboxSlide(image).png({ compressionLevel: 1 }).toBuffer();
  return {
    poster: await sharp(frame).resize(1280).jpeg({ quality: 85 }).toBuffer(),
    thumbnail: await sharp(frame).resize(thumbnailWidth).webp().toBuffer(),
  };
}
