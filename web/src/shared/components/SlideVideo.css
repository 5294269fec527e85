.slide-video,
.slide-video :is(iframe, video) {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
}

.slide-video--ready {
  background: var(--color-black);
}

.slide-video--loading :is(iframe, video) {
  opacity: 0;
}

.slide-video__play,
.slide-video .icon-button,
.slide-video .icon-button:hover:not(:disabled) {
  position: absolute;
  background: rgb(0 0 0 / 78%);
  color: var(--color-white);
}

.slide-video .icon-button {
  top: var(--space-sm);
  right: var(--space-sm);
}

.slide-video__play {
  bottom: var(--space-md);
  left: var(--space-md);
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  max-width: calc(100% - 2 * var(--space-md));
  min-height: var(--size-min-touch-target);
  padding: 0 var(--space-lg) 0 var(--space-md);
  border-radius: var(--radius-pill);
  font: var(--font-caption-bold);
}

.slide-video__play span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
