.projector {
  position: fixed;
  inset: 0;
  overflow: hidden;
  /* 20 px at 1280×720, and the same proportions at every other size. */
  font-size: min(100vw / 58, 100vh / 36);
  line-height: 1.25;
}

.projector :is(h1, h2) {
  font: inherit;
  font-weight: 800;
  letter-spacing: -0.025em;
  line-height: 1.15;
}

.projector[data-idle='true'] {
  cursor: none;
}

.projector__content {
  display: flex;
  flex-direction: column;
  height: 100%;
}

.projector__controls {
  position: absolute;
  z-index: 2;
  right: var(--space-md);
  bottom: var(--space-md);
  display: flex;
  border: var(--hairline);
  border-radius: var(--radius-pill);
  background: var(--color-raised-surface);
  transition: opacity var(--duration-transition);
}

.projector[data-idle='true'] .projector__controls {
  opacity: 0;
}

/* A separate rule, because Firefox before 121 drops a rule that contains :has(). */
.projector[data-idle='true'] .projector__controls:has(:focus-visible) {
  opacity: 1;
}

.projector > .banner {
  position: absolute;
  bottom: 0.4em;
  left: 0.6em;
  gap: 0.5em;
  padding: 0.45em 0.9em;
  border-radius: var(--radius-pill);
  font-size: 0.75em;
}

.projector > .banner .icon {
  width: 1.3em;
  height: 1.3em;
}

.projector__loading {
  margin: auto;
  color: var(--color-muted-text);
  font-size: 2.5em;
}

.projector-code {
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  letter-spacing: 0.03em;
  white-space: nowrap;
}
