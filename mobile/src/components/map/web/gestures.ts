import type { LngLat, Map as MaplibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

const HOLD_DURATION_MS = 500;

interface PressListeners {
  onPress(position: LngLat): void;
  onHold(position: LngLat): void;
}

/** maplibre-gl has no long press for a mouse, and Safari on iOS sends no `contextmenu` for a touch. */
export function addPressListeners(map: MaplibreMap, { onPress, onHold }: PressListeners): void {
  let holdTimer: ReturnType<typeof setTimeout> | undefined;
  let hasHeld = false;

  function cancelHold(): void {
    clearTimeout(holdTimer);
  }

  function reportHold({ lngLat }: MapMouseEvent | MapTouchEvent): void {
    if (!hasHeld) onHold(lngLat);
    hasHeld = true;
  }

  function startHold(event: MapMouseEvent | MapTouchEvent, isPrimaryPointer: boolean): void {
    cancelHold();
    hasHeld = false;
    if (isPrimaryPointer) holdTimer = setTimeout(() => reportHold(event), HOLD_DURATION_MS);
  }

  map.on('mousedown', (event) => startHold(event, event.originalEvent.button === 0));
  map.on('touchstart', (event) => startHold(event, event.points.length === 1));
  // Suppresses the emulated mouse events, which would count as a press after the hold.
  map.on('touchend', ({ originalEvent }) => hasHeld && originalEvent.cancelable && originalEvent.preventDefault());
  for (const eventName of ['mouseup', 'mouseout', 'touchend', 'touchcancel', 'dragstart', 'zoomstart', 'remove'])
    map.on(eventName, cancelHold);
  map.on('contextmenu', reportHold);
  map.on('click', ({ lngLat }) => !hasHeld && onPress(lngLat));
}
