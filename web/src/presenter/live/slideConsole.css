.slide-console {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  min-height: 0;
  padding: var(--space-lg);
}

.slide-console__current,
.slide-console__next {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border: var(--hairline);
  border-radius: var(--radius-md);
  background: var(--color-surface);
}

.slide-console__current {
  width: 100%;
  min-height: 0;
  max-height: 58dvh;
}

.slide-console .slide-image {
  position: absolute;
}

.slide-console__current[data-blank='true'] .slide-console__blank-notice {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  padding: var(--space-lg);
  background: rgb(0 0 0 / 92%);
  color: var(--color-text);
  font: var(--font-heading);
  text-align: center;
}

.slide-console__controls {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
}

.slide-console__position {
  flex: none;
  margin-inline-end: var(--space-sm);
  font: var(--font-title);
  font-variant-numeric: tabular-nums;
}

.slide-console__reactions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-md);
  margin-inline: var(--space-sm);
}

.slide-console__steps {
  display: flex;
  flex: none;
  gap: var(--space-sm);
  margin-inline-start: auto;
}

.slide-console__steps .icon-button {
  width: 72px;
  height: var(--size-control-height);
  border: var(--hairline);
}

.slide-console__steps .button {
  min-width: 140px;
}

.slide-console__details {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) min(30%, 32dvh);
  gap: var(--space-xxl);
  min-height: 150px;
}

.speaker-notes {
  flex: 1;
  max-height: 40dvh;
  overflow-y: auto;
  font-size: 1.2rem;
  line-height: 1.45;
  white-space: pre-line;
}

.speaker-notes__video {
  display: flex;
  gap: var(--space-xs);
  margin-bottom: var(--space-xs);
}

.dialog:has(.slide-picker) {
  width: min(100%, 880px);
}

.slide-picker {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(130px, 1fr));
  gap: var(--space-md);
}

.slide-picker button {
  display: grid;
  gap: var(--space-xs);
  border-radius: var(--radius-sm);
}

.slide-picker .thumbnail {
  width: 100%;
}

.slide-picker button:hover .thumbnail {
  outline: 3px solid var(--color-muted-bar);
  outline-offset: -1px;
}

.slide-picker button[aria-current='true'] .thumbnail {
  outline: 3px solid var(--color-accent);
  outline-offset: -1px;
}

@media (max-width: 640px) {
  .slide-console__controls {
    flex-wrap: wrap;
    row-gap: var(--space-sm);
  }

  .slide-console__position {
    flex: 1;
  }

  .slide-console__steps,
  .slide-console__reactions {
    flex-basis: 100%;
    margin: 0;
  }

  .slide-console__reactions {
    order: 1;
  }

  .slide-console__steps .button {
    flex: 1;
  }

  .slide-console__details {
    gap: var(--space-md);
    min-height: 0;
  }

  .speaker-notes {
    font: var(--font-body);
  }

  .slide-console__key-hint {
    display: none;
  }
}
