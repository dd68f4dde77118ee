import { LONG_PRESS_MS } from "../src/components/board/drag/createDragController";

/** The distance that a finger may drift during a long press, as in react-native-gesture-handler. */
const TOUCH_SLOP = 15;

/**
 * On a device, a gesture that activates stops the scroll view under it. A browser instead starts to
 * scroll and cancels the gesture, so the preview blocks scrolling for a touch that was held first.
 */
export function preventScrollAfterLongPress(): void {
  document.addEventListener("touchstart", blockScrollIfHeld, { passive: true });
  // The browser waits for touchmove listeners only if a blocking one exists when the touch starts.
  document.addEventListener("touchmove", () => undefined, { passive: false });
}

function blockScrollIfHeld(startEvent: TouchEvent): void {
  const start = startEvent.touches[0];
  const listeners = new AbortController();
  const options = { passive: false, signal: listeners.signal };

  function handleMove(event: Event) {
    const { clientX, clientY } = (event as TouchEvent).touches[0];
    if (event.timeStamp - startEvent.timeStamp >= LONG_PRESS_MS && event.cancelable) {
      event.preventDefault();
    } else if (Math.hypot(clientX - start.clientX, clientY - start.clientY) > TOUCH_SLOP) {
      listeners.abort();
    }
  }

  // The touched element keeps receiving the events after a drag has removed it from the document.
  startEvent.target?.addEventListener("touchmove", handleMove, options);
  startEvent.target?.addEventListener("touchend", () => listeners.abort(), options);
  startEvent.target?.addEventListener("touchcancel", () => listeners.abort(), options);
}
