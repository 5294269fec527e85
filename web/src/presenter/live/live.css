.live {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.live-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-xl);
  padding: var(--space-sm) var(--space-lg);
  border-bottom: var(--hairline);
}

.live-header__title {
  display: flex;
  flex: 1 1 320px;
  align-items: center;
  gap: var(--space-md);
  min-width: 0;
}

.live-header__title .icon-button {
  margin-inline: calc(-1 * var(--space-sm));
  color: inherit;
}

.live-header h1 {
  overflow: hidden;
  margin-inline-end: auto;
  font: var(--font-heading);
  letter-spacing: 0;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.live-header__figure {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-xs);
  color: var(--color-muted-text);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

.live__body {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

/* Over the content, so that it never moves a button. */
.live__banner {
  position: fixed;
  right: var(--space-lg);
  bottom: var(--space-lg);
  margin-left: var(--space-lg);
}

.live__body[data-has-slides='true'] .live__banner {
  position: absolute;
  inset: var(--space-xxl) auto auto var(--space-md);
  margin-right: var(--space-xxl);
}

.live__panels {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: 960px;
  min-height: 0;
  margin-inline: auto;
}

.live__panels .tab-panel {
  gap: var(--space-lg);
  padding: var(--space-lg);
}

.live__panels legend {
  margin-bottom: var(--space-sm);
}

.setting-description {
  display: block;
}

.join-details {
  display: grid;
  justify-items: center;
  gap: var(--space-xs);
  text-align: center;
}

.join-details .qr-code {
  width: 200px;
  margin-bottom: var(--space-sm);
}

.join-details strong {
  font: var(--font-display);
  letter-spacing: 0.06em;
}

.projector-address {
  padding: var(--space-md);
  border-radius: var(--radius-md);
  background: var(--color-accent-tint);
  font: var(--font-heading);
  text-align: center;
}

@media (max-width: 480px) {
  .live-header .action-row {
    flex: 1;
    gap: var(--space-xs);
  }

  .live-header .action-row .button {
    flex: 1 0 auto;
    padding-inline: var(--space-sm);
    font: var(--font-caption-bold);
  }

  .live-header .action-row .button .icon {
    display: none;
  }
}

@media (min-width: 900px) and (min-height: 560px) {
  .live:has([data-has-slides='true']) {
    height: 100dvh;
  }

  .live__body[data-has-slides='true'] {
    display: grid;
    grid-template: minmax(0, 1fr) / minmax(0, 1fr) clamp(380px, 35vw, 560px);
  }

  .live__body[data-has-slides='true'] .live__panels {
    border-left: var(--hairline);
  }

  .live__body[data-has-slides='true'] .tab-panel {
    position: relative;
    overflow-y: auto;
  }

  .live__body[data-has-slides='true'] .statistics {
    grid-template-columns: 1fr 1fr;
  }
}
