/* Isolates like `<bdi>`, whose text the list's `dir="auto"` would ignore. */
.option-label {
  unicode-bidi: plaintext;
}

.result-bars {
  display: grid;
  gap: 1.1em;
}

.result-bar {
  --bar-color: var(--color-muted-bar);
  --figures-color: var(--color-muted-text);
  display: grid;
  grid-template-columns: 1fr auto;
  /* For browsers without `last baseline`. */
  align-items: end;
  align-items: last baseline;
  gap: 0.4em 0.8em;
}

.result-bar[data-leading='true'] {
  --bar-color: var(--color-accent);
  --figures-color: var(--color-accent);
  font-weight: 700;
}

.result-bar[data-correct='true'] {
  --bar-color: var(--color-success);
  --figures-color: var(--color-success);
  font-weight: 700;
}

.result-bar__label > :not(:first-child) {
  margin-inline-start: 0.4em;
  vertical-align: middle;
}

.result-bar__own {
  display: inline-flex;
  color: var(--color-accent);
}

:is(.result-bar, .leaderboard) .pill {
  padding: 0.15em 0.7em;
  font-size: 0.8em;
}

.result-bar__figures {
  color: var(--figures-color);
  font-size: 0.87em;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.result-bar__track {
  grid-column: 1 / -1;
  height: var(--size-result-bar-height);
  overflow: hidden;
  border-radius: var(--radius-pill);
  background: var(--color-line);
}

.result-bar__fill {
  display: block;
  height: 100%;
  border-radius: inherit;
  background: var(--bar-color);
  transition:
    width var(--duration-result-bar) ease-out,
    background-color var(--duration-result-bar);
  animation: grow var(--duration-result-bar) ease-out;
}

@keyframes grow {
  from {
    width: 0;
  }
}

.rating-results {
  display: grid;
  gap: 1.2em;
}

.rating-results .result-bars {
  gap: 0.7em;
}

.rating-results__summary {
  display: grid;
  grid-template-columns: auto 1fr;
  justify-items: start;
  gap: 0 0.9em;
}

.rating-results__summary strong {
  grid-row: span 2;
  font-size: 3em;
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  letter-spacing: -0.03em;
  line-height: 1;
}

.rating-results__stars {
  position: relative;
  display: flex;
  color: var(--color-line);
}

.rating-results__stars span {
  position: absolute;
  display: flex;
  overflow: hidden;
  color: var(--color-brand-amber);
  transition: width var(--duration-result-bar) ease-out;
}

.open-answers {
  display: flex;
  flex-wrap: wrap;
  gap: 0.55em;
}

.open-answers li {
  padding: 0.6em 0.9em;
  border-radius: 0.8em;
  background: var(--color-surface);
  white-space: pre-line;
  animation: rise var(--duration-result-bar) ease-out;
}

.word-cloud {
  position: relative;
  min-height: 0;
}

.word-cloud svg {
  display: block;
  width: 100%;
  height: 100%;
  text-anchor: middle;
}

.word-cloud :is(g, text) {
  transition:
    transform 600ms ease-in-out,
    font-size 600ms ease-in-out;
}

.word-cloud text {
  unicode-bidi: plaintext;
}

.word-cloud__color-0 {
  fill: var(--color-accent);
}

.word-cloud__color-1 {
  fill: var(--color-text);
}

.word-cloud__color-2 {
  fill: var(--color-success);
}

.word-cloud__color-3 {
  fill: var(--color-muted-text);
}

.leaderboard li {
  display: flex;
  align-items: center;
  gap: 0.75em;
  padding: 0.55em 0;
  border-bottom: var(--hairline);
}

.leaderboard li:last-child {
  border-bottom: 0;
}

.leaderboard li[data-own='true'] {
  font-weight: 700;
}

.leaderboard__rank {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 2.2em;
  height: 2.2em;
  padding: 0 0.4em;
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  font-size: 0.87em;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}

.leaderboard__rank[data-rank='1'] {
  background: var(--color-brand-amber);
  color: var(--color-black);
}

.leaderboard__name {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.leaderboard__score {
  margin-inline-start: auto;
  color: var(--color-muted-text);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
