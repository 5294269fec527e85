// The HTML already shows the first slide. This module is the only script that loads beside it,
// so it imports no library.
import '../shared/styles/base.css';
import './sessionLayout.css';
import type { WebEnvironment } from '../shared/WebEnvironment';

const FIRST_SLIDE_TIMEOUT_MS = 2_000;
const RELOAD_DELAY_MS = 5_000;

/** Leaves the whole bandwidth to the slide image until it has arrived. */
function waitForFirstSlide(): Promise<unknown> {
  const image = document.querySelector<HTMLImageElement>('.slide-frame img');
  if (!image || image.complete) return Promise.resolve();
  return new Promise((resolve) => {
    image.addEventListener('load', resolve);
    image.addEventListener('error', resolve);
    setTimeout(resolve, FIRST_SLIDE_TIMEOUT_MS);
  });
}

/** A browser never fetches a failed module again, so only a reload recovers from that. */
function reloadWhenOnline(): void {
  addEventListener('online', () => location.reload());
  setTimeout(() => navigator.onLine && location.reload(), RELOAD_DELAY_MS);
}

export async function startAudiencePage(environment: WebEnvironment): Promise<void> {
  addEventListener('vite:preloadError', reloadWhenOnline, { once: true });
  await waitForFirstSlide();
  const { renderAudiencePage } = await import('./renderAudiencePage');
  renderAudiencePage(environment);
}
