import React, {useEffect, useRef} from 'react';
import type {GestureResponderEvent, ViewProps} from 'react-native-web';

const HANDLER_NAMES = {
  pointermove: 'onTouchMove',
  pointerup: 'onTouchEnd',
  pointercancel: 'onTouchCancel',
} as const;

type PointerEventType = keyof typeof HANDLER_NAMES;
type ActivePointers = Map<number, PointerEvent>;

/** Keeps the browser from cancelling a touch in order to pan or zoom. */
const TOUCH_TARGET_STYLE: object = {touchAction: 'none', userSelect: 'none'};

function convertPointer(pointer: PointerEvent): object {
  return {
    identifier: pointer.pointerId,
    pageX: pointer.pageX,
    pageY: pointer.pageY,
    timestamp: pointer.timeStamp,
  };
}

function createTouchEvent(
  pointer: PointerEvent,
  activePointers: ActivePointers,
): GestureResponderEvent {
  const touch = convertPointer(pointer);
  const nativeEvent = {
    ...touch,
    changedTouches: [touch],
    touches: [...activePointers.values()].map(convertPointer),
  };
  return {nativeEvent} as GestureResponderEvent;
}

/** Returns the props that replace the `onTouch…` props of `props`. */
function usePointerProps(props: ViewProps): ViewProps {
  const latestProps = useRef(props);
  const activePointers = useRef<ActivePointers>(new Map()).current;
  const isTouchTarget = props.onTouchStart !== undefined;

  useEffect(() => {
    latestProps.current = props;
  });

  // A touch reports to the view where it started, also after leaving it.
  useEffect(() => {
    if (!isTouchTarget) {
      return;
    }
    const controller = new AbortController();
    for (const type of Object.keys(HANDLER_NAMES) as PointerEventType[]) {
      const forwardPointer = (pointer: PointerEvent): void => {
        if (!activePointers.delete(pointer.pointerId)) {
          return;
        }
        if (type === 'pointermove') {
          activePointers.set(pointer.pointerId, pointer);
        }
        latestProps.current[HANDLER_NAMES[type]]?.(
          createTouchEvent(pointer, activePointers),
        );
      };
      window.addEventListener(type, forwardPointer, {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  }, [activePointers, isTouchTarget]);

  if (!isTouchTarget) {
    return {};
  }
  return {
    style: [props.style, TOUCH_TARGET_STYLE],
    onTouchStart: undefined,
    onTouchMove: undefined,
    onTouchEnd: undefined,
    onTouchCancel: undefined,
    onPointerDown: event => {
      const pointer = event.nativeEvent as unknown as PointerEvent;
      if (pointer.button === 0) {
        activePointers.set(pointer.pointerId, pointer);
        props.onTouchStart?.(createTouchEvent(pointer, activePointers));
      }
    },
  };
}

/** Calls a view's `onTouch…` props once for each finger, pen or mouse press. */
export function withTouchEvents(
  Component: React.ComponentType<ViewProps>,
): React.ComponentType<ViewProps> {
  return function TouchComponent(props) {
    return <Component {...props} {...usePointerProps(props)} />;
  };
}
