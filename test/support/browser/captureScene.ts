import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';
import { PROJECT_DIRECTORY } from '../../../dev/stack/localStack';
import { listAxeViolations } from './accessibility';

const VIEWPORTS = {
  app: { small: { width: 320, height: 568 }, large: { width: 430, height: 932 } },
  appLandscape: { small: { width: 568, height: 320 }, large: { width: 932, height: 430 } },
  tablet: { small: { width: 744, height: 1133 }, large: { width: 1180, height: 820 } },
  web: { small: { width: 320, height: 568 }, large: { width: 1280, height: 800 } },
  projector: { small: { width: 1024, height: 768 }, large: { width: 1920, height: 1080 } },
};

type SceneKind = keyof typeof VIEWPORTS;

const SHEET_GAP = 24;
const MAX_SETTLE_ATTEMPT_COUNT = 8;

/** Waits for fonts and for two equal frames. A spinner never settles, hence the attempt limit. */
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    await document.fonts.ready;
  });
  const takeScreenshot = () => page.screenshot({ animations: 'disabled' });
  let previousImage = await takeScreenshot();
  for (let attempt = 1; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt++) {
    const image = await takeScreenshot();
    if (image.equals(previousImage)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

/** Lays the variants out on one image: phones in one row, wider pages in a row for each theme. */
async function writeContactSheet(images: Buffer[], kind: SceneKind, sheetPath: string) {
  const { small, large } = VIEWPORTS[kind];
  const themeWidth = small.width + large.width + 2 * SHEET_GAP;
  const themeHeight = Math.max(small.height, large.height) + SHEET_GAP;
  const darkOffset = kind === 'app' ? { left: themeWidth, top: 0 } : { left: 0, top: themeHeight };

  const tiles = images.map(async (image, index) => {
    const isLarge = index % 2 === 1;
    const offset = index >= 2 ? darkOffset : { left: 0, top: 0 };
    return {
      input: await sharp(image)
        .resize(isLarge ? large : small)
        .toBuffer(),
      left: SHEET_GAP + offset.left + (isLarge ? small.width + SHEET_GAP : 0),
      top: SHEET_GAP + offset.top,
    };
  });
  const width = SHEET_GAP + darkOffset.left + themeWidth;
  const height = SHEET_GAP + darkOffset.top + themeHeight;
  await sharp({ create: { width, height, channels: 3, background: '#8A97A3' } })
    .composite(await Promise.all(tiles))
    .toFile(sheetPath);
}

/**
 * Captures the page's current state, light and dark at a small and a large size, to
 * `screenshots/<spec name>/`. Web and projector scenes must also pass axe in each variant.
 */
export async function captureScene(page: Page, sceneName: string, kind: SceneKind = 'app') {
  const areaName = path.basename(test.info().file, '.spec.ts');
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'screenshots', areaName);
  await mkdir(path.join(outputDirectory, sceneName), { recursive: true });
  const originalViewport = page.viewportSize();

  const images: Buffer[] = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    for (const [sizeName, viewport] of Object.entries(VIEWPORTS[kind])) {
      const variantName = `${sceneName}/${colorScheme}-${sizeName}`;
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
      const image = await takeSettledScreenshot(page);
      images.push(image);
      await writeFile(path.join(outputDirectory, `${variantName}.png`), image);
      if (kind === 'web' || kind === 'projector') {
        expect.soft(await listAxeViolations(page), `axe violations in ${variantName}`).toEqual([]);
      }
    }
  }
  await writeContactSheet(images, kind, path.join(outputDirectory, `${sceneName}.png`));

  await page.emulateMedia({ colorScheme: 'light' });
  if (originalViewport) {
    await page.setViewportSize(originalViewport);
  }
}

/** Captures a scene of the phone app once `text` is visible. */
export async function captureSceneWithText(
  page: Page,
  text: string | RegExp,
  sceneName: string,
  kind: SceneKind = 'app',
) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScene(page, sceneName, kind);
}

/** Captures a scene of the phone app once a skeleton is visible. */
export async function captureLoadingScene(page: Page, sceneName: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await captureScene(page, sceneName);
}
