.header {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 68px;
  padding: 8px var(--gutter);
  border-bottom: 1px solid var(--rule);
  background: var(--surface);
}

.header img {
  max-width: min(140px, 30vw);
  max-height: 44px;
}

.header strong {
  flex: 1;
  font-size: 1.0625rem;
  line-height: 1.25;
}

.header .button {
  min-height: 44px;
  padding: 0 11px;
  border-color: var(--rule);
}

.header-phone {
  display: none;
}

.intro {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  column-gap: 16px;
  padding: 20px var(--gutter);
}

.intro > a {
  margin-bottom: -9px;
  padding-block: 12px;
  color: inherit;
  font-size: 0.875rem;
  font-weight: 500;
  text-underline-offset: 4px;
}

.sections {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 48px;
  padding: 24px var(--gutter) 32px;
}

.sections section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  scroll-margin-top: 16px;
}

.action-bar {
  position: sticky;
  bottom: 0;
  z-index: 1;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px var(--gutter) max(12px, env(safe-area-inset-bottom));
  background: var(--text);
  color: var(--surface);
}

.action-bar small {
  color: var(--rule);
}

.action-bar strong {
  display: block;
  font-size: 1.375rem;
  line-height: 1.2;
}

.action-bar .button {
  padding-inline: var(--gutter);
}

.action-bar :focus-visible {
  outline-color: var(--surface);
}

.status-notice {
  --status-color: var(--warning);
  display: grid;
  gap: 4px;
  width: 100%;
  margin-bottom: 24px;
  padding: 16px;
  border: 1px solid var(--status-color);
  border-radius: var(--panel-radius);
  background: var(--surface);
}

.status-notice.accepted {
  --status-color: var(--success);
}

.status-notice strong {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--status-color);
  font-size: 1.0625rem;
}

.status-notice .buttons {
  margin-top: 8px;
}

.acceptance {
  display: grid;
  grid-template-columns: 1fr 110px;
  align-items: center;
  gap: 8px;
  margin-top: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--rule);
  font-weight: 500;
}

.notice-page {
  display: grid;
  gap: 12px;
  max-width: 480px;
  margin-inline: auto;
  padding: 14vh 20px 32px;
  text-align: center;
  text-wrap: balance;
}

.notice-page :is(h2, .buttons) {
  margin-top: 20px;
}

.illustration {
  width: 200px;
  margin: 0 auto 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

@media (max-width: 350px) {
  :root {
    --gutter: 12px;
  }
}

@media (min-width: 600px) {
  :root {
    --gutter: 40px;
  }

  .header-phone {
    display: inline;
  }
}

/* The quote scrolls in a column, beside a viewer that fills the rest of the window. */
@media (min-width: 960px) {
  .quote-page {
    --column-width: clamp(480px, 40vw, 620px);
    width: var(--column-width);
  }

  .intro {
    padding-block: 48px 0;
  }

  .intro h1 {
    font-size: 2.75rem;
  }
}
