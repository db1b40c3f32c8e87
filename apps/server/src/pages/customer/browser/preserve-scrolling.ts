const CAPTURE_OPTIONS = { capture: true, passive: true };

/** Keeps the gestures that scroll the page from reaching the orbit controls inside `surface`. */
export function preserveScrolling(surface: HTMLElement): void {
  /** Where a single finger went down, until it has moved sideways. */
  let swipeStart: PointerEvent | null = null;

  function recordSwipeStart(event: PointerEvent): void {
    swipeStart = event.pointerType === 'touch' && event.isPrimary ? event : null;
  }

  function stopVerticalSwipe(event: PointerEvent): void {
    if (swipeStart === null) return;
    const isSideways =
      Math.abs(event.clientX - swipeStart.clientX) > Math.abs(event.clientY - swipeStart.clientY);
    if (isSideways) swipeStart = null;
    else event.stopPropagation();
  }

  function stopWheel(event: WheelEvent): void {
    // A pinch on a trackpad arrives with ctrlKey, and still zooms.
    if (!event.ctrlKey) event.stopPropagation();
  }

  surface.addEventListener('pointerdown', recordSwipeStart, CAPTURE_OPTIONS);
  surface.addEventListener('pointermove', stopVerticalSwipe, CAPTURE_OPTIONS);
  surface.addEventListener('wheel', stopWheel, CAPTURE_OPTIONS);
}
