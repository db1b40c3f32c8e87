import {
  buildSignaturePath,
  countSignaturePoints,
  SIGNATURE_LIMITS,
  toSignaturePoint,
  type Signature,
} from '@pergola/domain/quotes';

import { queryElement } from './query-element';

export function createSignaturePad(container: HTMLElement): { getSignature(): Signature } {
  const surface = queryElement<SVGSVGElement>('svg', container);
  const path = queryElement<SVGPathElement>('path', surface);
  let signature: Signature = [];
  let drawingPointerId: number | null = null;

  function drawSignature(): void {
    path.setAttribute('d', buildSignaturePath(signature));
  }

  function addPoint({ pointerId, clientX, clientY }: PointerEvent): void {
    if (pointerId !== drawingPointerId) return;
    if (countSignaturePoints(signature) >= SIGNATURE_LIMITS.maxPointCount) return;
    const bounds = surface.getBoundingClientRect();
    signature.at(-1)?.push(toSignaturePoint({ x: clientX - bounds.left, y: clientY - bounds.top }, bounds));
    drawSignature();
  }

  surface.addEventListener('pointerdown', (event) => {
    if (drawingPointerId !== null || signature.length >= SIGNATURE_LIMITS.maxStrokeCount) return;
    drawingPointerId = event.pointerId;
    surface.setPointerCapture(event.pointerId);
    signature.push([]);
    addPoint(event);
  });
  surface.addEventListener('pointermove', addPoint);
  // Despite `touch-action`, Chromium treats a fast stroke as a fling and discards the tap that follows it.
  surface.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false });
  for (const eventType of ['pointerup', 'pointercancel'] as const) {
    surface.addEventListener(eventType, ({ pointerId }) => {
      if (pointerId === drawingPointerId) drawingPointerId = null;
    });
  }
  queryElement('button', container).addEventListener('click', () => {
    signature = [];
    drawSignature();
  });

  return { getSignature: () => signature };
}
