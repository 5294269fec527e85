import { rgb, StandardFonts, type Color, type PDFDocument, type PDFPage } from 'pdf-lib';

const WIDTH = 960;
const HEIGHT = 540;
const MARGIN = 72;
const CONTENT_WIDTH = WIDTH - 2 * MARGIN;

const NAVY = rgb(0.07, 0.19, 0.31);
const BLUE = rgb(0.12, 0.36, 0.58);
const PALE_BLUE = rgb(0.76, 0.85, 0.93);
const AMBER = rgb(0.95, 0.65, 0.1);
const YELLOW = rgb(1, 0.76, 0.28);
const CREAM = rgb(0.98, 0.97, 0.94);
const WHITE = rgb(1, 1, 1);

interface Position {
  x: number;
  y: number;
}

/** A new 16:9 page. Its `y` runs from the top, unlike the PDF's own. */
export class SlideCanvas {
  private readonly page: PDFPage;

  constructor(private readonly document: PDFDocument) {
    this.page = document.addPage([WIDTH, HEIGHT]);
  }

  fillBackground(color: Color): void {
    this.page.drawRectangle({ width: WIDTH, height: HEIGHT, color });
  }

  drawCircle({ x, y }: Position, radius: number, color: Color): void {
    this.page.drawCircle({ x, y: HEIGHT - y, size: radius, color });
  }

  drawRoundedRectangle({ x, y }: Position, width: number, height: number, color: Color): void {
    const radius = Math.min(12, height / 2);
    const outline = [
      `M ${radius} 0 H ${width - radius} Q ${width} 0 ${width} ${radius}`,
      `V ${height - radius} Q ${width} ${height} ${width - radius} ${height}`,
      `H ${radius} Q 0 ${height} 0 ${height - radius}`,
      `V ${radius} Q 0 0 ${radius} 0 Z`,
    ];
    this.page.drawSvgPath(outline.join(' '), { x, y: HEIGHT - y, color });
  }

  /** `y` is the baseline. */
  drawText(
    text: string,
    { x, y }: Position,
    { size, color = NAVY, isBold = true, isCentered = false }: TextStyle,
  ): void {
    const fontName = isBold ? StandardFonts.HelveticaBold : StandardFonts.Helvetica;
    const font = this.document.embedStandardFont(fontName);
    const left = isCentered ? x - font.widthOfTextAtSize(text, size) / 2 : x;
    this.page.drawText(text, { x: left, y: HEIGHT - y, size, font, color });
  }
}

interface TextStyle {
  size: number;
  color?: Color;
  isBold?: boolean;
  isCentered?: boolean;
}

function drawHeading(canvas: SlideCanvas, heading: string): void {
  canvas.fillBackground(CREAM);
  canvas.drawText(heading, { x: MARGIN, y: 112 }, { size: 52 });
}

export function drawCover(canvas: SlideCanvas, titleLines: string[], subtitle: string): void {
  canvas.fillBackground(NAVY);
  canvas.drawCircle({ x: 850, y: 470 }, 270, BLUE);
  canvas.drawCircle({ x: 880, y: 490 }, 135, YELLOW);
  titleLines.forEach((line, index) => {
    const y = 290 - (titleLines.length - 1 - index) * 92;
    canvas.drawText(line, { x: MARGIN, y }, { size: 84, color: WHITE });
  });
  canvas.drawText(subtitle, { x: MARGIN, y: 360 }, { size: 30, color: PALE_BLUE, isBold: false });
}

export function drawBulletList(canvas: SlideCanvas, heading: string, items: string[]): void {
  drawHeading(canvas, heading);
  items.forEach((item, index) => {
    const y = 216 + index * 104;
    canvas.drawCircle({ x: MARGIN + 32, y }, 32, BLUE);
    canvas.drawText(
      String(index + 1),
      { x: MARGIN + 32, y: y + 11 },
      { size: 32, color: WHITE, isCentered: true },
    );
    canvas.drawText(item, { x: MARGIN + 96, y: y + 14 }, { size: 40, isBold: false });
  });
}

export function drawBarChart(
  canvas: SlideCanvas,
  heading: string,
  values: Record<string, number>,
): void {
  drawHeading(canvas, heading);
  const bars = Object.entries(values);
  const maxValue = Math.max(...Object.values(values));
  const gap = 36;
  const barWidth = (CONTENT_WIDTH - gap * (bars.length - 1)) / bars.length;
  const baselineY = 456;
  bars.forEach(([label, value], index) => {
    const height = (value / maxValue) * 260;
    const x = MARGIN + index * (barWidth + gap);
    const centerX = x + barWidth / 2;
    const color = index === bars.length - 1 ? AMBER : BLUE;
    canvas.drawRoundedRectangle({ x, y: baselineY - height }, barWidth, height, color);
    canvas.drawText(
      String(value),
      { x: centerX, y: baselineY - height - 12 },
      { size: 26, isCentered: true },
    );
    canvas.drawText(
      label,
      { x: centerX, y: baselineY + 34 },
      { size: 22, isBold: false, isCentered: true },
    );
  });
}

export function drawFigure(canvas: SlideCanvas, figure: string, caption: string): void {
  canvas.fillBackground(AMBER);
  canvas.drawText(figure, { x: MARGIN, y: 300 }, { size: 220 });
  canvas.drawText(caption, { x: MARGIN, y: 384 }, { size: 48 });
}

export function drawStatement(canvas: SlideCanvas, lines: string[]): void {
  canvas.fillBackground(BLUE);
  canvas.drawRoundedRectangle({ x: MARGIN, y: 120 }, 96, 12, YELLOW);
  lines.forEach((line, index) => {
    canvas.drawText(line, { x: MARGIN, y: 230 + index * 84 }, { size: 72, color: WHITE });
  });
}

export function drawColumns(
  canvas: SlideCanvas,
  heading: string,
  columns: { figure: string; label: string }[],
): void {
  drawHeading(canvas, heading);
  const gap = 24;
  const columnWidth = (CONTENT_WIDTH - gap * (columns.length - 1)) / columns.length;
  columns.forEach(({ figure, label }, index) => {
    const x = MARGIN + index * (columnWidth + gap);
    const centerX = x + columnWidth / 2;
    canvas.drawRoundedRectangle({ x, y: 176 }, columnWidth, 280, NAVY);
    canvas.drawText(figure, { x: centerX, y: 316 }, { size: 64, color: YELLOW, isCentered: true });
    canvas.drawText(
      label,
      { x: centerX, y: 372 },
      { size: 28, color: WHITE, isBold: false, isCentered: true },
    );
  });
}
