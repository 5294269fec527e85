import type { Locator } from '@playwright/test';
import { PDFDocument, rgb } from 'pdf-lib';
import sharp from 'sharp';
import { getSlideImage, waitUntilJoined } from '../support/audiencePage';
import { expect, test } from '../support/browser/fixtures';
import { importDeck } from '../support/decks';
import { createPresenter } from '../support/presenters';
import { pairProjector, PROJECTOR_SCREEN } from '../support/projectorPage';
import { pressNextSlide, waitForRemote } from '../support/remotePage';
import { startSession } from '../support/sessions';
import { getRemoteRoute } from '../support/talks';

const PAGE_SIZES = [
  { width: 960, height: 540 },
  { width: 720, height: 540 },
];

/** Each page is green up to its edges, so a cropped or stretched page changes the green area. */
async function createMixedPdf() {
  const document = await PDFDocument.create();
  for (const { width, height } of PAGE_SIZES) {
    document.addPage([width, height]).drawRectangle({ width, height, color: rgb(0, 1, 0) });
  }
  return document.save();
}

async function measureGreenAspectRatio(locator: Locator): Promise<number> {
  const { data, info } = await sharp(await locator.screenshot())
    .raw()
    .toBuffer({ resolveWithObject: true });
  const countGreenPixels = (length: number, getPixelIndex: (position: number) => number) =>
    Array.from({ length }, (_, position) => getPixelIndex(position) * info.channels).filter(
      (offset) => data[offset] < 60 && data[offset + 1] > 200,
    ).length;
  const middleRow = Math.floor(info.height / 2);
  const middleColumn = Math.floor(info.width / 2);
  const width = countGreenPixels(info.width, (x) => middleRow * info.width + x);
  return width / countGreenPixels(info.height, (y) => y * info.width + middleColumn);
}

test('each page of a deck that mixes 16:9 and 4:3 fits whole on every screen', async ({
  openApp,
  openWebPage,
}) => {
  const presenter = await createPresenter();
  const deck = await importDeck(presenter, await createMixedPdf());
  const talk = { presenter, ...(await startSession(presenter, deck.id)) };
  const remote = await waitForRemote(await openApp(presenter, { route: getRemoteRoute(talk) }));
  const participant = await waitUntilJoined(await openWebPage(`/j/${talk.code}`));
  const projector = await pairProjector(await openWebPage('/projector', PROJECTOR_SCREEN), talk);

  for (const [index, { width, height }] of PAGE_SIZES.entries()) {
    if (index > 0) await pressNextSlide(remote);
    for (const slide of [
      remote.getByTestId('current-slide'),
      getSlideImage(participant, index + 1),
      getSlideImage(projector, index + 1),
    ]) {
      await expect.poll(() => measureGreenAspectRatio(slide)).toBeCloseTo(width / height, 1);
    }
  }
});
