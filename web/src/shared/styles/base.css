/* design-tokens */

:root {
  --font-family: system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  --hairline: 1px solid var(--color-line);
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-page);
  color: var(--color-text);
  font: var(--font-body);
  overflow-wrap: anywhere;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

:where(h1, h2, h3, p, ul, ol, figure, fieldset, legend, button) {
  margin: 0;
  padding: 0;
}

h1 {
  font: var(--font-display);
  letter-spacing: -0.02em;
}

h2 {
  font: var(--font-title);
  letter-spacing: -0.015em;
}

h3 {
  font: var(--font-heading);
}

a {
  color: var(--color-accent);
}

fieldset {
  min-width: 0;
  border: 0;
}

button,
input,
textarea,
select {
  color: inherit;
  font: inherit;
}

button {
  border: 0;
  background: none;
  cursor: pointer;
  touch-action: manipulation;
}

button:disabled {
  cursor: default;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--color-accent);
  outline-offset: 2px;
}

.muted {
  color: var(--color-muted-text);
}

.caption {
  color: var(--color-muted-text);
  font: var(--font-caption);
}

.tabular {
  font-variant-numeric: tabular-nums;
}

.plain-list {
  list-style: none;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}

.stack--tight {
  gap: var(--space-xs);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  margin: -1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.skeleton {
  min-height: var(--size-control-height);
  border-radius: var(--radius-md);
  background: var(--color-surface);
  animation: pulse 1s ease-in-out infinite alternate;
}

.skeleton--line {
  width: 70%;
  min-height: var(--space-xxl);
  border-radius: var(--radius-sm);
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}

@keyframes rise {
  from {
    transform: translateY(var(--space-sm));
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
    transition: none !important;
  }
}

.tone-neutral {
  background: var(--color-surface);
  color: var(--color-muted-text);
}

.tone-accent {
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.tone-success {
  background: var(--color-success-tint);
  color: var(--color-success);
}

.tone-warning {
  background: var(--color-warning-tint);
  color: var(--color-warning);
}

.tone-danger {
  background: var(--color-danger-tint);
  color: var(--color-danger);
}

/* A native radio button or checkbox stretched invisibly over the label that draws it. */
.covering-input {
  position: absolute;
  z-index: 1;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

/* Receives the focus from a script only, so that screen readers read it. */
.focus-target {
  outline: none;
}

.progress-track {
  flex: 1;
  height: 0.42em;
  overflow: hidden;
  border-radius: var(--radius-pill);
  background: var(--color-line);
  color: var(--color-accent);
}

.progress-track span {
  display: block;
  height: 100%;
  border-radius: inherit;
  background: currentColor;
  transition: width 250ms linear;
}
