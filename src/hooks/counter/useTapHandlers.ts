import {useState} from 'react';
import type {
  GestureResponderEvent,
  NativeTouchEvent,
  ViewProps,
} from 'react-native';

/** A finger that travels farther, in points, is scrolling or swiping. */
const MAX_TAP_DISTANCE = 24;

type TouchHandlers = Pick<
  ViewProps,
  'onTouchStart' | 'onTouchMove' | 'onTouchEnd' | 'onTouchCancel'
>;

/**
 * Calls `onTap` once for each finger that lifts near where it landed. The
 * responder system reports overlapping fingers as one press, so this follows
 * raw touches. An event can repeat a touch; removal makes that harmless.
 */
export function useTapHandlers(onTap: () => void): TouchHandlers {
  const [origins] = useState(() => new Map<string, {x: number; y: number}>());

  const isNearOrigin = (touch: NativeTouchEvent): boolean => {
    const origin = origins.get(touch.identifier);
    return (
      origin !== undefined &&
      Math.hypot(touch.pageX - origin.x, touch.pageY - origin.y) <=
        MAX_TAP_DISTANCE
    );
  };
  const handleEachTouch =
    (handleTouch: (touch: NativeTouchEvent) => void) =>
    (event: GestureResponderEvent): void =>
      Array.from(event.nativeEvent.changedTouches).forEach(handleTouch);

  return {
    onTouchStart: handleEachTouch(touch =>
      origins.set(touch.identifier, {x: touch.pageX, y: touch.pageY}),
    ),
    onTouchMove: handleEachTouch(touch => {
      if (!isNearOrigin(touch)) {
        origins.delete(touch.identifier);
      }
    }),
    onTouchEnd: handleEachTouch(touch => {
      const isTap = isNearOrigin(touch);
      origins.delete(touch.identifier);
      if (isTap) {
        onTap();
      }
    }),
    onTouchCancel: handleEachTouch(touch => origins.delete(touch.identifier)),
  };
}
