.summary {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px 24px;
}

.summary > div {
  padding-top: 8px;
  border-top: 1px solid var(--rule);
}

.summary dt {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

:is(.summary, .specification, .amounts) dd {
  font-weight: 500;
}

figure img {
  width: 100%;
  aspect-ratio: 4 / 3;
  border: 1px solid var(--rule);
  border-radius: var(--panel-radius);
  background: var(--surface);
  object-fit: contain;
}

figure .snapshot {
  aspect-ratio: auto 4 / 3;
  max-height: min(100vw, 480px);
  object-fit: cover;
}

.plan {
  padding: 20px;
}

figcaption {
  margin-top: 8px;
}

:is(.specification, .ruled, .terms) > div,
.changes :is(th, td) {
  padding-block: 10px;
  border-bottom: 1px solid var(--rule);
}

:is(.specification, .ruled, .terms) {
  border-top: 1px solid var(--text);
}

.specification > div {
  display: grid;
  grid-template-columns: 2fr 3fr;
  gap: 16px;
}

.specification dt,
.steps {
  color: var(--text-muted);
}

.amounts > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}

.amounts dd {
  white-space: nowrap;
}

.steps {
  display: grid;
  gap: 4px;
}

.total > div {
  flex-wrap: wrap;
  align-items: center;
  row-gap: 0;
  padding: 12px 16px;
  border-radius: var(--control-radius);
  background: var(--surface-sunken);
  font-weight: 700;
}

.total dd {
  font-size: 1.375rem;
  font-weight: 700;
}

.changes {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
  font-size: 0.875rem;
}

.changes :is(th, td) {
  padding-inline-end: 8px;
  text-align: start;
  vertical-align: top;
}

.changes th {
  border-color: var(--text);
  color: var(--text-muted);
  font-weight: 400;
}

.changes th:first-child {
  width: 42%;
}

.changes td:last-child {
  font-weight: 700;
}

.payment-stages {
  display: grid;
  gap: 16px;
}

.payment-stages li {
  position: relative;
  display: grid;
  grid-template-columns: 3.5rem 1fr auto;
  align-items: center;
  gap: 12px;
}

/* The line that joins a stage to the next. */
.payment-stages li:not(:last-child)::before {
  content: '';
  position: absolute;
  z-index: -1;
  top: 50%;
  inset-inline-start: 1.75rem;
  height: calc(100% + 16px);
  border-inline-start: 1px solid var(--border);
}

.payment-stages strong {
  white-space: nowrap;
}

.stage-pct {
  padding-block: 8px;
  border: 1px solid var(--text);
  border-radius: var(--control-radius);
  background: var(--surface);
  font-size: 0.875rem;
  font-weight: 700;
  text-align: center;
  white-space: nowrap;
}

.terms dt {
  font-weight: 500;
}

.terms dd {
  color: var(--text-muted);
  white-space: pre-line;
}

.company-details {
  display: grid;
  gap: 4px;
  text-wrap: balance;
  padding-top: 16px;
  border-top: 1px solid var(--rule);
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
}
