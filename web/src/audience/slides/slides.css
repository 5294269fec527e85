.slide-toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  color: var(--color-muted-text);
  font: var(--font-caption);
  font-variant-numeric: tabular-nums;
  container-type: inline-size;
}

.slide-toolbar__label {
  flex: 1;
  padding-left: var(--space-lg);
}

.slide-toolbar .field__error {
  width: 100%;
  padding: 0 var(--space-lg) var(--space-sm);
}

.paging {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  white-space: nowrap;
}

.paging__short-label {
  display: none;
}

@container (max-width: 29.5em) {
  .paging__label {
    position: absolute;
    clip-path: inset(50%);
  }

  .paging__short-label {
    display: inline;
  }
}

.back-to-live {
  min-height: var(--size-min-touch-target);
  margin-left: auto;
  outline-offset: -2px;
}

.back-to-live span {
  display: block;
  padding: 7px 14px;
  border-radius: var(--radius-pill);
  background: var(--color-accent);
  color: var(--color-on-accent);
  font: var(--font-caption-bold);
}

.back-to-live:active {
  opacity: 0.8;
}

.reactions {
  display: flex;
}

.reactions [aria-pressed='true'] .icon {
  animation: pop var(--duration-result-bar) ease-out;
}

@keyframes pop {
  40% {
    transform: translateY(-6px) scale(1.45);
  }
}

.blank-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-sm);
  padding: var(--space-lg);
  background: var(--color-raised-surface);
  color: var(--color-muted-text);
  font: var(--font-caption);
  text-align: center;
}

.viewer {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  color: var(--color-text);
}

.viewer__content {
  display: flex;
  flex-direction: column;
  height: 100%;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom)
    env(safe-area-inset-left);
  background: var(--color-page);
}

.viewer__viewport {
  position: relative;
  flex: 1;
}

.viewer__slide {
  position: absolute;
  inset: 0;
}

@media (min-width: 640px) and (orientation: landscape) {
  .session__stage .slide-frame + .slide-toolbar {
    margin-top: var(--space-sm);
  }
}
