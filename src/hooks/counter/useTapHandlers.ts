import {useContext, useState} from 'react';
import type {
  GestureResponderEvent,
  HostInstance,
  NativeTouchEvent,
  ViewProps,
} from 'react-native';
import {
  TouchHistoryContext,
  type TouchSample,
} from '../../contexts/TouchHistoryContext';
import {isMisdirectedTap, recordRelease} from '../common/useTouchGuard';

/** A finger that moves farther, in points, is scrolling or swiping. */
const MAX_TAP_DISTANCE = 24;

type TouchHandlers = Pick<
  ViewProps,
  'onTouchStart' | 'onTouchMove' | 'onTouchEnd' | 'onTouchCancel'
>;

function createSample(
  {pageX, pageY}: NativeTouchEvent,
  {timeStamp}: GestureResponderEvent,
): TouchSample {
  return {targetId: 'tapArea', pageX, pageY, timeStamp};
}

/** `measure` calls back synchronously in the New Architecture. */
function isWithinView(
  {pageX, pageY}: NativeTouchEvent,
  view: HostInstance,
): boolean {
  let isWithin = false;
  view.measure((_x, _y, width, height, left, top) => {
    isWithin =
      pageX >= left &&
      pageX <= left + width &&
      pageY >= top &&
      pageY <= top + height;
  });
  return isWithin;
}

/**
 * iOS also lists the fingers that land on other views in the same frame. Android
 * sends every further finger to the first finger's view, wherever it lands.
 */
function isOnEventTarget(
  touch: NativeTouchEvent,
  {nativeEvent, currentTarget}: GestureResponderEvent,
): boolean {
  // Absent from React Native's types, and from Android's events.
  const {targetTouches} = nativeEvent as {targetTouches?: NativeTouchEvent[]};
  if (targetTouches) {
    return Array.from(targetTouches).some(
      ({identifier}) => identifier === touch.identifier,
    );
  }
  const isFurtherFinger = nativeEvent.touches.length > 1;
  return !isFurtherFinger || isWithinView(touch, currentTarget);
}

/**
 * Calls `onTap` once for each finger that lifts near where it landed. The
 * responder system reports overlapping fingers as one press, so this follows
 * raw touches. An event can repeat a touch; removal makes that harmless.
 */
export function useTapHandlers(onTap: () => void): TouchHandlers {
  const history = useContext(TouchHistoryContext);
  const [origins] = useState(() => new Map<string, TouchSample>());

  const isNearOrigin = (touch: NativeTouchEvent): boolean => {
    const origin = origins.get(touch.identifier);
    return (
      origin !== undefined &&
      Math.hypot(touch.pageX - origin.pageX, touch.pageY - origin.pageY) <=
        MAX_TAP_DISTANCE
    );
  };
  const handleEachTouch =
    (
      handleTouch: (
        touch: NativeTouchEvent,
        event: GestureResponderEvent,
      ) => void,
    ) =>
    (event: GestureResponderEvent): void =>
      Array.from(event.nativeEvent.changedTouches).forEach(touch =>
        handleTouch(touch, event),
      );

  return {
    onTouchStart: handleEachTouch((touch, event) => {
      if (!isOnEventTarget(touch, event)) {
        return;
      }
      const origin = createSample(touch, event);
      if (
        event.nativeEvent === history.controlTouchEvent ||
        isMisdirectedTap(history, origin)
      ) {
        origins.delete(touch.identifier);
      } else {
        origins.set(touch.identifier, origin);
      }
    }),
    onTouchMove: handleEachTouch(touch => {
      if (!isNearOrigin(touch)) {
        origins.delete(touch.identifier);
      }
    }),
    onTouchEnd: handleEachTouch((touch, event) => {
      const isTap = isNearOrigin(touch);
      origins.delete(touch.identifier);
      if (isTap) {
        recordRelease(history, createSample(touch, event));
        onTap();
      }
    }),
    onTouchCancel: handleEachTouch(touch => origins.delete(touch.identifier)),
  };
}
