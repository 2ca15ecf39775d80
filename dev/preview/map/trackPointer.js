const DRAG_THRESHOLD_PX = 4;

/** Follows the pointer of `downEvent` until release, as a press or as a drag with an `[x, y]` offset. */
export function trackPointer(downEvent, { onPress, onDrag, onDragEnd }) {
  const controller = new AbortController();
  const getOffset = (event) => [event.clientX - downEvent.clientX, event.clientY - downEvent.clientY];
  let isDragging = false;

  function handleMove(event) {
    isDragging ||= Math.hypot(...getOffset(event)) > DRAG_THRESHOLD_PX;
    if (isDragging) onDrag?.(getOffset(event), event);
  }

  function handleUp(event) {
    controller.abort();
    if (isDragging) onDragEnd?.(getOffset(event));
    else onPress?.();
  }

  downEvent.stopPropagation();
  window.addEventListener('pointermove', handleMove, { signal: controller.signal });
  window.addEventListener('pointerup', handleUp, { signal: controller.signal });
}
