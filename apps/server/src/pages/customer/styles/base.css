@font-face {
  font-family: Heebo;
  font-weight: 100 900;
  font-display: swap;
  src: url('@fontsource-variable/heebo/files/heebo-latin-wght-normal.woff2');
}

@font-face {
  font-family: Heebo;
  font-weight: 100 900;
  font-display: swap;
  src: url('@fontsource-variable/heebo/files/heebo-hebrew-wght-normal.woff2');
  unicode-range: U+0590-05FF, U+20AA, U+FB1D-FB4F;
}

:root {
  --background: #f6f3ec;
  --surface: #fffdf9;
  --surface-sunken: #ece7dc;
  --text: #22282d;
  --text-muted: #565e65;
  --rule: #d9d3c5;
  --border: #85898c;
  --accent: #ae4017;
  --accent-soft: #f9e6db;
  --success: #23663f;
  --warning: #7d5400;
  --danger: #b0202e;
  --scene-background: #e3ecf0;
  --control-radius: 6px;
  --panel-radius: 10px;
  --gutter: 20px;
  color-scheme: only light;
}

*,
::before {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Heebo,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.15;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.375rem;
  line-height: 1.3;
  letter-spacing: -0.01em;
}

h3 {
  font-size: 1.0625rem;
}

small,
figcaption {
  display: block;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 400;
  line-height: 1.45;
  letter-spacing: 0;
}

h2 small {
  margin-top: 4px;
  font-size: 0.875rem;
}

img,
svg {
  display: block;
}

ol,
ul {
  list-style: none;
}

.overline {
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 700;
}

@media (prefers-reduced-motion: no-preference) {
  html {
    scroll-behavior: smooth;
  }
}
