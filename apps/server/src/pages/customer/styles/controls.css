.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 48px;
  padding: 8px 20px;
  border: 1px solid var(--border);
  border-radius: var(--control-radius);
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-weight: 500;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: white;
  font-weight: 700;
}

.button.quiet {
  padding-inline: 12px;
  border: 0;
  background: none;
  color: var(--text-muted);
  text-decoration: underline;
  text-underline-offset: 4px;
}

.button:active,
.button:disabled {
  opacity: 0.7;
}

/* A submit button is disabled only while its request is pending. */
.button:disabled::before {
  content: '';
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-top-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(0.95);
  }
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.buttons:empty {
  display: none;
}

.buttons > * {
  flex: 1 1 200px;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  background: currentColor;
  mask: var(--icon) center / contain no-repeat;
}

.icon-phone {
  --icon: url('lucide-static/icons/phone.svg');
}

.icon-download {
  --icon: url('lucide-static/icons/download.svg');
}

.icon-ar {
  --icon: url('lucide-static/icons/scan-eye.svg');
}

.icon-rotate {
  --icon: url('lucide-static/icons/rotate-3d.svg');
}

.icon-check {
  --icon: url('lucide-static/icons/circle-check.svg');
}

.icon-close {
  --icon: url('lucide-static/icons/x.svg');
}

.icon-info {
  --icon: url('lucide-static/icons/info.svg');
}
