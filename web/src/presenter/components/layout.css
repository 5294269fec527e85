.page-header {
  display: flex;
  align-items: center;
  gap: 0 var(--space-xxl);
  padding: 0 var(--space-lg) 0 var(--space-xxl);
  border-bottom: var(--hairline);
}

.page-header nav {
  display: flex;
  flex: 1;
  align-self: stretch;
}

.page-header nav a {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 60px;
  margin-bottom: -1px;
  padding-inline: var(--space-lg);
  border-bottom: 2px solid transparent;
  outline-offset: -2px;
  color: var(--color-muted-text);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.page-header nav a[aria-current='page'] {
  border-color: var(--color-accent);
  color: var(--color-text);
}

.page-header__email {
  overflow: hidden;
  margin-inline-end: calc(-1 * var(--space-lg));
  text-overflow: ellipsis;
  white-space: nowrap;
}

.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
  max-width: 960px;
  margin: 0 auto;
  padding: var(--space-xxxl) var(--space-xxl);
}

.page__heading {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: var(--space-md);
}

.list-row {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-lg);
  padding-block: var(--space-md);
  border-bottom: var(--hairline);
}

.list-row__text {
  display: flex;
  flex: 1 1 150px;
  flex-direction: column;
  align-items: start;
  gap: var(--space-xs);
  min-width: 0;
}

.list-row__title {
  color: inherit;
  font: var(--font-heading);
  text-decoration: none;
}

/* The whole row is the link's target. */
a.list-row__title::after {
  position: absolute;
  inset: 0;
  content: '';
}

a.list-row__title:hover {
  color: var(--color-accent);
}

.action-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-sm);
}

.list-row > .action-row {
  justify-content: end;
  margin-inline-start: auto;
}

.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 112px;
  aspect-ratio: 16 / 9;
  overflow: hidden;
  border: var(--hairline);
  border-radius: var(--radius-sm);
  background: var(--color-surface);
  color: var(--color-muted-text);
}

.thumbnail img {
  width: 100%;
  aspect-ratio: inherit;
  object-fit: contain;
}

.card {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-lg);
  border: var(--hairline);
  border-radius: var(--radius-lg);
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 340px), 1fr));
  gap: var(--space-lg);
}

.statistics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(128px, 1fr));
  gap: var(--space-sm);
  margin: 0;
}

.statistics div {
  display: flex;
  flex-direction: column-reverse;
  justify-content: start;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-md);
  background: var(--color-surface);
}

.statistics dd {
  margin: 0;
  font: var(--font-title);
  font-variant-numeric: tabular-nums;
}

.section-title {
  color: var(--color-muted-text);
  font: var(--font-caption-bold);
  letter-spacing: 0;
}

.reaction-counts,
.reaction-counts span {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.reaction-counts {
  flex-wrap: wrap;
  column-gap: var(--space-md);
  vertical-align: middle;
}

@media (max-width: 640px) {
  .page-header {
    flex-wrap: wrap;
    justify-content: space-between;
    padding: var(--space-xs) var(--space-xs) 0;
  }

  .page-header .wordmark {
    margin-inline-start: var(--space-md);
  }

  .page-header nav {
    flex-basis: 100%;
    order: 1;
  }

  .page-header nav a {
    flex: 1;
    min-height: var(--size-min-touch-target);
  }

  .page-header__email {
    display: none;
  }

  .page {
    padding: var(--space-xl) var(--space-lg);
  }

  .list-row > .icon {
    display: none;
  }

  .list-row .thumbnail {
    align-self: start;
    width: 88px;
  }
}

/* At this width the statistics have two columns. */
@media (max-width: 430px) {
  .statistics div:last-child:nth-child(odd) {
    grid-column: span 2;
  }
}
