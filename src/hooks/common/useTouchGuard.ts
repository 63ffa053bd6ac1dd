import {useContext, useId, useLayoutEffect, useRef} from 'react';
import type {GestureResponderEvent, PressableProps} from 'react-native';
import {
  TouchHistoryContext,
  type TouchHistory,
  type TouchSample,
} from '../../contexts/TouchHistoryContext';
import {DOUBLE_TAP_TIMEOUT_MS} from '../../model/limits';
import {MIN_TOUCH_SIZE} from '../../theme/spacing';

/**
 * True for the second tap of a double tap whose first tap replaced its target,
 * for example by opening or closing a dialog, a sheet or a screen.
 */
export function isMisdirectedTap(
  {latestRelease, hasTransition}: TouchHistory,
  {targetId, pageX, pageY, timeStamp}: TouchSample,
): boolean {
  if (!latestRelease || !hasTransition) {
    return false;
  }
  const delayMs = timeStamp - latestRelease.timeStamp;
  return (
    latestRelease.targetId !== targetId &&
    delayMs >= 0 &&
    delayMs < DOUBLE_TAP_TIMEOUT_MS &&
    Math.hypot(pageX - latestRelease.pageX, pageY - latestRelease.pageY) <
      MIN_TOUCH_SIZE
  );
}

export function recordRelease(
  history: TouchHistory,
  sample: TouchSample,
): void {
  history.latestRelease = sample;
  history.hasTransition = false;
}

export function recordTransition(history: TouchHistory): void {
  history.hasTransition = true;
}

/**
 * Handlers for a `Pressable`. They ignore a misdirected tap, and keep an
 * enclosing tap area from counting the touch.
 */
export function useTouchGuard(
  onPress: PressableProps['onPress'],
): Pick<PressableProps, 'onTouchStart' | 'onPressIn' | 'onPress'> {
  const history = useContext(TouchHistoryContext);
  const targetId = useId();
  // Unset for a press by a screen reader.
  const touchStart = useRef<TouchSample>(undefined);
  const createSample = ({
    nativeEvent: {pageX, pageY},
    timeStamp,
  }: GestureResponderEvent): TouchSample => ({
    targetId,
    pageX,
    pageY,
    timeStamp,
  });

  useLayoutEffect(() => {
    recordTransition(history);
    return () => recordTransition(history);
  }, [history]);

  return {
    onTouchStart: event => {
      history.controlTouchEvent = event.nativeEvent;
    },
    onPressIn: event => {
      touchStart.current = createSample(event);
    },
    onPress: event => {
      const start = touchStart.current;
      touchStart.current = undefined;
      if (start) {
        if (isMisdirectedTap(history, start)) {
          return;
        }
        recordRelease(history, createSample(event));
      }
      onPress?.(event);
    },
  };
}
