/* A bottom sheet on a phone. */
dialog {
  width: 100%;
  max-width: none;
  max-height: calc(100% - 16px);
  margin-top: auto;
  padding: 12px 20px max(20px, env(safe-area-inset-bottom));
  border: 0;
  border-radius: var(--panel-radius) var(--panel-radius) 0 0;
  background: var(--surface);
  color: inherit;
  box-shadow: 0 12px 48px rgb(0 0 0 / 25%);
  overscroll-behavior: contain;
}

dialog::backdrop {
  background: rgb(34 40 45 / 55%);
}

@media (min-width: 600px) {
  dialog {
    width: 480px;
    margin: auto;
    padding: 16px 24px 24px;
    border-radius: var(--panel-radius);
  }
}

@media (prefers-reduced-motion: no-preference) {
  dialog[open] {
    animation: slide-in 0.2s ease-out;
  }
}

@keyframes slide-in {
  from {
    transform: translateY(32px);
  }
}

.dialog-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 8px;
  margin-inline-end: -12px;
}

.answer-form {
  display: grid;
  gap: 16px;
}

.field {
  display: grid;
  gap: 4px;
}

.field label,
legend {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.field :is(input, textarea),
.signature-pad svg {
  width: 100%;
  border: 1px solid var(--border);
  border-radius: var(--control-radius);
  background: white;
}

.field :is(input, textarea) {
  padding: 11px 12px;
  color: inherit;
  font: inherit;
  resize: none;
}

fieldset {
  border: 0;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  border-bottom: 1px solid var(--rule);
  cursor: pointer;
}

.choice input {
  width: 20px;
  height: 20px;
  accent-color: var(--accent);
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 500;
}

.signature path {
  fill: none;
  stroke: var(--text);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.signature-pad {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: baseline;
  margin-top: -12px;
  color: var(--text-muted);
  font-size: 0.875rem;
  touch-action: none;
  user-select: none;
}

.signature-pad .button {
  min-height: 44px;
  margin-inline-end: -12px;
}

.signature-pad svg {
  grid-area: 2 / 1 / auto / span 2;
  cursor: crosshair;
}

/* The message keeps its space, so that the pad does not move under the finger. */
.signature-pad:has(path[d^='M']) + .error {
  visibility: hidden;
}

.qr-code {
  width: 240px;
  margin: 16px auto 0;
}
