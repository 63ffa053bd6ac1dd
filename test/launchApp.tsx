import {act, fireEvent, render} from '@testing-library/react-native';
import React from 'react';
import App from '../App';
import {createDevice, type Device} from './createDevice';
import {flushPromises} from './flushPromises';

const METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, bottom: 34, left: 0, right: 0},
};

/** Runs `action`, then everything that follows from it without time passing. */
export function actAndFlush(action?: () => unknown) {
  return act(async () => {
    await action?.();
    await flushPromises();
  });
}

export function createTouchEvent(identifier = 0, pageX = 200, pageY = 400) {
  const touches = [{identifier, pageX, pageY}];
  return {nativeEvent: {touches, changedTouches: touches}};
}

/** Renders the whole app on `device`, with helpers that act as its user. */
export async function launchApp(device: Device = createDevice()) {
  // The app's own timers run on the device's clock. Fake timers keep those of
  // lists and navigators from firing between the steps of a test.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const view = render(<App dependencies={device} initialMetrics={METRICS} />);
  await actAndFlush();

  const pressElement = async (
    element: Parameters<typeof fireEvent.press>[0],
  ) => {
    fireEvent.press(element);
    await actAndFlush();
    // A screen that the press opened starts its own load after it mounts.
    await actAndFlush();
  };

  return {
    ...view,
    device,
    pressElement,
    /** Presses the control with the accessible `name`. */
    press: (name: string | RegExp, role = 'button') =>
      pressElement(view.getByRole(role, {name})),
    pressTestId: (testId: string) => pressElement(view.getByTestId(testId)),
    typeText: async (label: string, text: string) => {
      fireEvent.changeText(view.getByLabelText(label), text);
      await actAndFlush();
    },
    /** Taps the tap area `tapCount` times, with no time in between. */
    tap: (tapCount = 1) => {
      const tapArea = view.getByTestId('tap-area');
      return actAndFlush(() => {
        for (let index = 0; index < tapCount; index++) {
          tapArea.props.onTouchStart(createTouchEvent());
          tapArea.props.onTouchEnd(createTouchEvent());
        }
      });
    },
    openLink: async (url: string) => {
      await actAndFlush(() => device.links.receiveUrl(url));
      await actAndFlush();
    },
    advanceTime: async (durationMs: number) => {
      await actAndFlush(() => device.clock.advance(durationMs));
      await actAndFlush();
    },
    /** Suspends the app, and returns to it at `time`. */
    returnAt: async (time: string | number) => {
      await actAndFlush(() => device.appLifecycle.setState('background'));
      device.clock.setTime(time);
      await actAndFlush(() => device.appLifecycle.setState('foreground'));
      await actAndFlush();
    },
    /** Ends the app without warning, and launches it again on the same device. */
    relaunch: () => {
      view.unmount();
      return launchApp(device);
    },
  };
}

export type LaunchedApp = Awaited<ReturnType<typeof launchApp>>;
