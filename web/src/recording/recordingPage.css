.recording-page {
  max-width: 1000px;
  margin: 0 auto;
  padding-bottom: max(var(--space-xxl), env(safe-area-inset-bottom));
}

.recording-page__header {
  display: flex;
  padding: var(--space-xs) var(--space-lg);
}

.recording-page__header .wordmark {
  gap: var(--space-sm);
  font: var(--font-heading);
}

.recording-page__header img {
  width: 28px;
  height: 28px;
}

.recording-page__details {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-lg);
}

.recording-page__details h1 {
  font: var(--font-title);
}

.recording-page__actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
}

.recording-page__actions > .button {
  flex: 1 1 100%;
}

.recording-page__actions > .segmented-control {
  flex: 1;
  justify-content: space-between;
  gap: 0;
  white-space: nowrap;
}

.video-frame {
  position: relative;
  overflow: hidden;
  border-block: var(--hairline);
  background: #000;
}

.video-frame video {
  display: block;
  width: 100%;
  aspect-ratio: 16 / 9;
  outline-offset: -2px;
}

.video-frame__overlay {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-md);
  width: 100%;
  padding: var(--space-lg);
  color: #fff;
  outline-offset: -2px;
}

.video-frame__failure {
  background: var(--color-black);
  font: var(--font-body-bold);
  text-align: center;
}

.video-frame__play {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: var(--radius-pill);
  background: var(--color-accent);
  box-shadow: 0 4px 24px rgb(0 0 0 / 35%);
  color: var(--color-on-accent);
  transition: transform var(--duration-transition);
}

.video-frame__overlay:hover .video-frame__play {
  transform: scale(1.08);
}

.chapters h2 {
  padding: var(--space-sm) var(--space-lg);
  font: var(--font-heading);
}

.chapter {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  width: 100%;
  padding: var(--space-sm) var(--space-lg);
  outline-offset: -2px;
  text-align: start;
}

.chapter img {
  flex: none;
  width: 104px;
  aspect-ratio: 16 / 9;
  border: var(--hairline);
  border-radius: var(--radius-sm);
  background: var(--color-surface);
  object-fit: contain;
}

.chapter__title {
  display: -webkit-box;
  overflow: hidden;
  font: var(--font-body-bold);
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

@media (hover: hover) {
  .chapter:hover {
    background: var(--color-surface);
  }
}

.chapter[aria-current='true'] {
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

@media (min-width: 600px) {
  .recording-page__actions > .button,
  .recording-page__actions > .segmented-control {
    flex: none;
  }
}

@media (min-width: 960px) {
  .recording-page {
    padding-inline: var(--space-xxl);
  }

  .recording-page--with-chapters {
    display: grid;
    grid-template-columns: minmax(0, 1fr) 360px;
    align-items: start;
    column-gap: var(--space-xxl);
    max-width: 1440px;
  }

  .recording-page__header {
    grid-column: 1 / -1;
    padding: var(--space-md) 0;
  }

  .recording-page__details {
    padding-inline: 0;
  }

  .recording-page__details h1 {
    font: var(--font-display);
  }

  .video-frame {
    border: var(--hairline);
    border-radius: var(--radius-lg);
  }

  .chapters {
    overflow-y: auto;
    max-height: calc(100dvh - 96px);
    padding-block: var(--space-sm);
    border: var(--hairline);
    border-radius: var(--radius-lg);
  }
}
