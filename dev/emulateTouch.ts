const TAP_AREA_SELECTOR = '[data-testid="tap-area"]';

/** Desktop Safari and Firefox have no `TouchEvent` constructor. */
function createTouchEvent(
  type: 'touchstart' | 'touchmove' | 'touchend',
  {target, pageX, pageY, clientX, clientY, timeStamp}: PointerEvent,
): Event {
  const touch = {identifier: 0, target, pageX, pageY, clientX, clientY};
  const event = new Event(type, {bubbles: true});
  // The time of the input, which a slow render does not delay.
  Object.defineProperty(event, 'timeStamp', {value: timeStamp});
  return Object.assign(event, {
    changedTouches: [touch],
    touches: type === 'touchend' ? [] : [touch],
  });
}

/** The tap area reads only touch events, so the page sends them for a mouse. */
export function emulateTouchForMouse(): void {
  window.addEventListener('pointerdown', downEvent => {
    const target = downEvent.target as Element;
    const tapArea = target.closest(TAP_AREA_SELECTOR);
    if (!tapArea || downEvent.pointerType !== 'mouse' || downEvent.button > 0) {
      return;
    }
    // A touch reports to the view where it started, also after leaving it.
    const dispatchTouch = (event: Event): boolean =>
      (target.isConnected ? target : tapArea).dispatchEvent(event);
    const controller = new AbortController();
    const options = {signal: controller.signal};

    dispatchTouch(createTouchEvent('touchstart', downEvent));
    window.addEventListener(
      'pointermove',
      event => dispatchTouch(createTouchEvent('touchmove', event)),
      options,
    );
    window.addEventListener(
      'pointerup',
      event => {
        controller.abort();
        dispatchTouch(createTouchEvent('touchend', event));
      },
      options,
    );
  });
}
