import type {LifecycleState} from '../../src/platform/appLifecycle';
import type {HapticCue} from '../../src/platform/haptics';
import {createListeners} from './listeners';

export function createFakeCuePlayer() {
  const cues: HapticCue[] = [];
  return {cues, play: (cue: HapticCue) => cues.push(cue)};
}

export function createFakeKeepAwake() {
  const keepAwake = {
    isActive: false,
    activate: () => (keepAwake.isActive = true),
    deactivate: () => (keepAwake.isActive = false),
  };
  return keepAwake;
}

export function createFakeLifecycle() {
  const listeners = createListeners<[LifecycleState]>();
  return {addListener: listeners.add, setState: listeners.emit};
}

export function createFakeConnectivity() {
  const listeners = createListeners<[boolean]>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    addListener: listeners.add,
    setOnline: (value: boolean) => {
      isOnline = value;
      listeners.emit(value);
    },
  };
}

export function createFakeLinks() {
  const listeners = createListeners<[string]>();
  const links = {
    initialUrl: null as string | null,
    openedUrls: [] as string[],
    systemSettingsOpenCount: 0,
    getInitialUrl: async () => links.initialUrl,
    addUrlListener: listeners.add,
    openUrl: async (url: string) => {
      links.openedUrls.push(url);
    },
    openSystemSettings: async () => {
      links.systemSettingsOpenCount += 1;
    },
    receiveUrl: listeners.emit,
  };
  return links;
}
