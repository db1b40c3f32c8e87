/* Two options fill the width. With more, the next one shows at the edge and the list scrolls. */
.options {
  display: grid;
  grid-auto-columns: minmax(150px, 1fr);
  grid-auto-flow: column;
  column-gap: 12px;
  margin-inline: calc(-1 * var(--gutter));
  padding-inline: var(--gutter);
  overflow-x: auto;
}

/* Subgrids keep each row of the comparison level across the options. */
.options > li {
  display: grid;
  grid-row: span calc(var(--difference-count) + 2);
  grid-template-rows: subgrid;
  padding: 12px 12px 4px;
  border: 1px solid var(--rule);
  border-radius: var(--panel-radius);
  background: var(--surface);
}

.options > [aria-current='true'] {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

.options img {
  width: 100%;
  aspect-ratio: 4 / 3;
  margin-bottom: 8px;
}

.options h3 {
  color: var(--text-muted);
  font-size: 0.875rem;
  font-weight: 500;
}

.options strong {
  display: block;
  margin-bottom: 8px;
  font-size: 1.25rem;
  line-height: 1.25;
}

.option-differences {
  display: grid;
  grid-row: span var(--difference-count);
  grid-template-rows: subgrid;
  font-size: 0.875rem;
}

.option-differences > div {
  padding-block: 6px;
}

.option-differences > div + div {
  border-top: 1px solid var(--rule);
}

.option-differences dt {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.option-differences dd {
  font-weight: 500;
}

.options .button,
.option-marker {
  min-height: 44px;
  margin-bottom: 8px;
}

.option-marker {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border-radius: var(--control-radius);
  background: var(--accent-soft);
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 700;
}
