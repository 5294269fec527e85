.split-view {
  display: flex;
  flex: 1;
  gap: 3em;
  min-height: 0;
  padding: 3em;
}

.pinned-question + .split-view {
  padding-block: 1.4em 2em;
}

.split-view__main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 1em;
  min-width: 0;
}

.split-view__content {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.split-view__footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.4em 1.2em;
  min-height: 1.8em;
}

.split-view__footer .button {
  padding: 0.6em 1.4em;
  font-size: 0.9em;
}

.audience-count {
  display: flex;
  align-items: center;
  gap: 0.5em;
  color: var(--color-muted-text);
  font-size: 1.2em;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

.side-panel {
  display: flex;
  flex: none;
  flex-direction: column;
  justify-content: center;
  padding: 1.5em;
  border-radius: 1em;
  background: var(--color-surface);
}

.join-panel {
  width: 15em;
  text-align: center;
}

.join-panel__address {
  margin: 1em 0 0.6em;
  color: var(--color-muted-text);
  font-size: 1.1em;
  font-weight: 600;
}

/* Six of the widest letters fit at this size. */
.join-panel .projector-code {
  align-self: center;
  font-size: 2.15em;
}

.join-line {
  display: flex;
  align-items: baseline;
  gap: 0.6em;
  color: var(--color-muted-text);
  font-weight: 600;
}

.join-line strong {
  color: var(--color-text);
  font-size: 1.25em;
}

.split-view__footer .join-line {
  margin-inline-start: auto;
  font-size: 1.2em;
}

.slide-view {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.slide-view[data-qr-code='true'] {
  flex-direction: row;
  gap: 1.5em;
  padding: 1.5em;
}

.slide-view__slide {
  position: relative;
  flex: 1;
  min-width: 0;
  min-height: 0;
}

.slide-view__slide .slide-image {
  position: absolute;
}

.slide-view__slide .slide-image--failed {
  font-size: 1.2em;
}

.slide-view .join-line {
  align-self: center;
  padding: 0.2em;
}

/* The panel stays as high as a 16:9 slide beside it. */
.slide-view .join-panel {
  align-self: center;
  min-height: min(100%, (100vw - 19.5em) * 9 / 16);
}

.title-view__text {
  display: grid;
  gap: 1em;
  margin-block: auto;
}

.title-view h1 {
  font-size: 3.4em;
}

.title-view__overline {
  color: var(--color-accent);
  font-size: 1.4em;
  font-weight: 700;
}

.title-view__message {
  color: var(--color-muted-text);
  font-size: 1.5em;
  text-wrap: balance;
}

.pinned-question {
  display: flex;
  flex: none;
  align-items: center;
  gap: 1em;
  margin: 1em 1.5em 0.6em;
  padding: 1em 1.5em;
  border-radius: 1em;
  background: var(--color-accent-tint);
  animation: rise var(--duration-result-bar) ease-out;
}

.pinned-question .icon {
  color: var(--color-accent);
}

.pinned-question p {
  flex: 1;
  font-size: 1.9em;
  font-weight: 700;
  line-height: 1.2;
}

.pinned-question p[data-long='true'] {
  font-size: 1.4em;
}
