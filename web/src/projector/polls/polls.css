.poll-view[data-dense='true'] {
  gap: 2em;
  padding: 2em 2.5em;
}

.poll-view h1 {
  margin-bottom: 0.8em;
  font-size: 2.6em;
}

.poll-view h1[data-long='true'] {
  font-size: 2em;
}

.poll-view__body {
  --size-result-bar-height: 0.9em;
  font-size: 1.5em;
  font-weight: 600;
  line-height: 1.2;
}

.poll-view[data-dense='true'] .poll-view__body {
  --size-result-bar-height: 0.45em;
}

.poll-view__body[data-two-columns='true'] :is(.result-bars, .poll-options) {
  grid-template-columns: 1fr 1fr;
}

.poll-view .result-bars {
  gap: 0.95em 1.6em;
}

.poll-view[data-dense='true'] .result-bars {
  row-gap: 0.7em;
}

.poll-view .result-bar {
  align-items: end;
  align-content: end;
}

/* As wide as "100%", so that a label does not wrap differently as votes arrive. */
.poll-view .result-bar__figures {
  min-width: 2.7em;
  font-size: 1em;
  text-align: end;
}

.poll-view .result-bar__track {
  background: var(--color-surface);
}

.poll-view .result-bar .pill {
  font-size: 0.7em;
}

.poll-view .rating-results {
  --size-result-bar-height: 0.8em;
  gap: 1em;
}

.poll-view .rating-results .result-bars {
  gap: 0.55em;
}

.poll-view .rating-results .result-bar {
  grid-template-columns: 5.4em 1fr auto;
  align-items: center;
}

.poll-view .rating-results .result-bar__track {
  grid-area: 1 / 2;
}

/* Open answers never shrink the text. The oldest ones fade out at the bottom instead. */
.poll-view__body[data-type='open'] {
  position: relative;
  flex: 1;
  min-height: 7em;
  overflow: hidden;
}

.poll-view .open-answers {
  position: absolute;
  inset: 0;
  align-content: start;
  font-size: 0.9em;
  mask-image: linear-gradient(to top, transparent, black 2.5em);
}

.poll-view .open-answers li {
  white-space: normal;
}

.poll-view .word-cloud {
  position: absolute;
  inset: 0;
}

.poll-options {
  display: grid;
  gap: 0.5em;
}

.poll-options li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.6em;
  padding: 0.7em 0.9em;
  border-radius: 0.55em;
  background: var(--color-surface);
}

.poll-view[data-dense='true'] .poll-options li {
  padding: 0.45em 0.7em;
}

.poll-options li[data-correct='true'] {
  background: var(--color-success-tint);
  color: var(--color-success);
  font-weight: 800;
}

.poll-options li[data-correct='false'] {
  color: var(--color-muted-text);
}

.poll-options li [role='img'] {
  display: flex;
}

.poll-options__hint {
  margin-top: 0.7em;
  color: var(--color-muted-text);
  font-size: 0.8em;
}

.poll-view__body:has(.poll-prompt) {
  display: grid;
  flex: 1;
}

.poll-prompt {
  display: grid;
  align-content: center;
  justify-items: center;
  gap: 0.7em;
  padding: 2em 1em;
  border-radius: 0.67em;
  background: var(--color-surface);
  text-align: center;
}

.poll-prompt > .icon {
  color: var(--color-accent);
}

.poll-prompt__stars {
  display: flex;
  color: var(--color-brand-amber);
}

.poll-view .split-view__footer > .pill {
  padding: 0.25em 0.9em;
  color: var(--color-text);
  font-size: 1.2em;
}

.poll-view .countdown {
  flex: 1;
  min-width: 10em;
  margin: 0;
  font-size: 1.7em;
}

.leaderboard-panel {
  width: 22em;
}

.leaderboard-panel h2 {
  margin-bottom: 0.4em;
  font-size: 1.7em;
}

.leaderboard-panel .leaderboard {
  font-size: 1.3em;
  font-weight: 600;
}

.leaderboard-panel .leaderboard__rank:not([data-rank='1']) {
  background: var(--color-line);
}

/* The score is under the name, which leaves the name the panel's width. */
.leaderboard-panel .leaderboard li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  row-gap: 0;
  padding-block: 0.35em;
  line-height: 1.2;
}

.leaderboard-panel .leaderboard__rank {
  grid-row: span 2;
}

.leaderboard-panel .leaderboard__name {
  text-align: left;
}

.leaderboard-panel .leaderboard__score {
  margin: 0;
  font-size: 0.8em;
}

.survey-position {
  display: flex;
  align-items: center;
  gap: 0.3em;
  margin-inline-start: auto;
  color: var(--color-muted-text);
  font-size: 1.2em;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

.survey-position .icon {
  width: 1.1em;
  height: 1.1em;
}
