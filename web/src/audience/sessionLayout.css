.session {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) 0 env(safe-area-inset-left);
}

/* The connection banner stays in view when the page scrolls. */
.session > header:has(.banner) {
  position: sticky;
  top: 0;
  z-index: 3;
  background: var(--color-page);
}

.top-bar {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: 53px;
  padding: var(--space-xs) var(--space-xs) var(--space-xs) var(--space-lg);
  border-bottom: var(--hairline);
}

.top-bar h1 {
  flex: 1;
  margin: 0 6px;
  overflow: hidden;
  font: var(--font-body-bold);
  letter-spacing: 0;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.session__body,
.session__panel {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}

.session__panel {
  width: 100%;
  max-width: var(--size-max-content-width);
  margin: 0 auto;
}

/* The slide's proportions set the height, and a page of any shape fits whole. */
.slide-frame {
  position: relative;
  width: 100%;
  max-height: 40dvh;
  aspect-ratio: var(--slide-aspect-ratio, 16 / 9);
  border-bottom: var(--hairline);
  background: var(--color-surface);
  box-sizing: content-box;
}

.slide-frame > img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
}

.panel-content {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-lg);
  padding: var(--space-xl) var(--space-lg);
}

.panel-footer {
  position: sticky;
  bottom: 0;
  z-index: 2;
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  padding: var(--space-md) var(--space-lg) max(var(--space-lg), env(safe-area-inset-bottom));
  background: var(--color-page);
}

html {
  /* Keeps a focused control clear of the sticky footer. */
  scroll-padding-bottom: 120px;
}

/* With enough height the slide stays in view and only the panel scrolls. In em, so that large
   text or an open keyboard falls back to scrolling the page. */
@media (min-height: 42em), (min-width: 640px) and (orientation: landscape) {
  .session {
    height: 100dvh;
  }

  .session .tab-panel,
  .session__panel {
    overflow-y: auto;
    scroll-padding-bottom: 120px;
  }
}

@media (min-width: 640px) and (orientation: landscape) {
  .session__body {
    flex-direction: row;
  }

  .session__stage {
    display: flex;
    flex: 1;
    flex-direction: column;
    justify-content: center;
    min-width: 0;
    padding: min(var(--space-xxxl), 3dvh) min(var(--space-xxxl), 2vw);
    border-right: var(--hairline);
    background: var(--color-surface);
    container-type: size;
  }

  .session__stage > * {
    /* As wide as fits, leaving the height of the toolbar. */
    width: min(100cqw, (100cqh - 56px) * var(--slide-aspect-ratio, 16 / 9));
    min-width: min(100cqw, 320px);
    margin-inline: auto;
  }

  .session__stage + .session__panel {
    flex: 0 0 clamp(320px, 32vw, 460px);
  }

  .slide-frame {
    max-height: calc(100cqh - 56px);
    overflow: hidden;
    border: 0;
    border-radius: var(--radius-md);
    box-shadow: 0 0 0 1px var(--color-line);
  }

  /* Safari 15 has no container units. */
  @supports not (width: 1cqw) {
    .session__stage > * {
      width: 100%;
    }

    .slide-frame {
      max-height: calc(100dvh - 140px);
    }
  }
}

/* With no slide beside it, the panel is a card on a wide screen. */
@media (min-width: 760px) and (min-height: 42em) {
  .session__body:has(> .session__panel:only-child) {
    padding: var(--space-xxl);
    background: var(--color-surface);
  }

  .session__panel:only-child {
    border: var(--hairline);
    border-radius: var(--radius-lg);
    background: var(--color-page);
  }
}
