import {useRef} from 'react';
import type {ScrollViewProps} from 'react-native';

type ScrollTouchHandlers = Pick<
  ScrollViewProps,
  | 'onTouchStart'
  | 'onTouchEnd'
  | 'onScrollBeginDrag'
  | 'onMomentumScrollBegin'
  | 'onMomentumScrollEnd'
>;

/**
 * Handlers for a scroll view inside a `TapArea`. iOS does not cancel a touch
 * that drags the content or stops a fling, so its end must not bubble as a tap.
 */
export function useScrollTouchFilter(): ScrollTouchHandlers {
  const isDecelerating = useRef(false);
  const isScrollTouch = useRef(false);
  return {
    onTouchStart: () => {
      isScrollTouch.current = isDecelerating.current;
      isDecelerating.current = false;
    },
    onScrollBeginDrag: () => {
      isScrollTouch.current = true;
    },
    onTouchEnd: event => {
      if (isScrollTouch.current) {
        event.stopPropagation();
      }
    },
    onMomentumScrollBegin: () => {
      isDecelerating.current = true;
    },
    onMomentumScrollEnd: () => {
      isDecelerating.current = false;
    },
  };
}
