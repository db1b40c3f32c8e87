/* The surface and the controls over it share the first grid cell. */
.viewer {
  display: grid;
  grid-template: min(104vw, 60vh) auto / minmax(0, 1fr);
}

.viewer > * {
  position: relative;
  grid-area: 1 / 1;
}

.viewer-surface {
  overflow: hidden;
  background: var(--scene-background);
}

.viewer-poster {
  position: absolute;
  width: 100%;
  height: 100%;
  padding: 6%;
  object-fit: contain;
}

.viewer canvas {
  cursor: grab;
  /* Overrides the orbit controls' inline style, so that a vertical swipe scrolls the page. */
  touch-action: pan-y !important;
}

.viewer canvas,
.viewer-hint,
.viewer-presets {
  transition: opacity 0.4s;
}

.viewer:not(.has-scene) :is(canvas, .viewer-hint, .viewer-presets),
.viewer.has-moved .viewer-hint {
  visibility: hidden;
  opacity: 0;
}

.viewer select {
  place-self: start;
  max-width: 55%;
  min-height: 44px;
  margin: 12px;
  padding-inline: 12px 36px;
  border: 1px solid var(--border);
  border-radius: var(--control-radius);
  background: var(--surface) url('lucide-static/icons/chevron-down.svg') right 10px center / 18px no-repeat;
  color: inherit;
  font: inherit;
  font-weight: 500;
  text-overflow: ellipsis;
  appearance: none;
}

[dir='rtl'] .viewer select {
  background-position: left 10px center;
}

.viewer-hint {
  display: flex;
  place-self: start end;
  align-items: center;
  gap: 6px;
  margin: 12px;
  padding: 4px 10px;
  border-radius: var(--control-radius);
  background: var(--surface);
  font-size: 0.8125rem;
  pointer-events: none;
}

.viewer-presets {
  display: flex;
  flex-wrap: wrap;
  place-self: end center;
  margin: 12px;
  border-radius: var(--control-radius);
  background: var(--surface);
}

.viewer-presets input {
  position: absolute;
  opacity: 0;
}

.viewer-presets span {
  display: grid;
  place-items: center;
  height: 100%;
  min-height: 44px;
  padding-inline: 12px;
  border: 3px solid var(--surface);
  border-radius: var(--control-radius);
  font-size: 0.875rem;
  font-weight: 500;
  cursor: pointer;
}

.viewer-presets :checked + span {
  background: var(--text);
  color: var(--surface);
}

.viewer-presets :focus-visible + span {
  outline: 2px solid var(--accent);
}

.viewer .viewer-ar {
  grid-row: 2;
  margin: 16px var(--gutter) 0;
}

@media (min-width: 960px) {
  .viewer {
    position: fixed;
    inset-block: 0;
    inset-inline: var(--column-width) 0;
    grid-template-rows: 100%;
  }

  .viewer :is(select, .viewer-hint, .viewer-presets, .viewer-ar) {
    margin: 20px;
  }

  .viewer .viewer-ar {
    grid-row: 1;
    place-self: start end;
    border-color: var(--surface);
  }

  .viewer .viewer-hint {
    place-self: end center;
    margin-bottom: 76px;
  }
}
