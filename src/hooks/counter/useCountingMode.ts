import {
  useFocusEffect,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useServices} from '../../contexts/ServicesContext';
import type {HapticCue} from '../../platform/haptics';

const MILESTONE_CUES: readonly HapticCue[] = ['step', 'completion', 'goal'];

interface CountingMode {
  isEyesClosed: boolean;
  setIsEyesClosed: (isEyesClosed: boolean) => void;
  /** Plays `cue`; at a milestone, screen readers also hear `getAnnouncement`. */
  playCue: (cue: HapticCue | null, getAnnouncement?: () => string) => void;
}

/** Keep-awake, cues and eyes-closed mode for the counter and the sequence. */
export function useCountingMode(): CountingMode {
  const {dependencies, events, settingsStore} = useServices();
  const {haptics, sounds, keepAwake} = dependencies;
  const navigation = useNavigation();
  const [isEyesClosed, setIsEyesClosed] = useState(false);

  useFocusEffect(
    useCallback(() => {
      keepAwake.activate();
      return () => {
        keepAwake.deactivate();
        events.emit('countingScreenClosed');
      };
    }, [events, keepAwake]),
  );

  usePreventRemove(isEyesClosed, ({data: {action}}) => {
    // A link resets the stack on purpose; a back gesture is accidental.
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    }
  });
  useEffect(() => {
    if (!isEyesClosed) {
      return undefined;
    }
    navigation.setOptions({gestureEnabled: false, statusBarHidden: true});
    // Also runs when a completed run's summary replaces the counting view.
    return () =>
      navigation.setOptions({gestureEnabled: true, statusBarHidden: false});
  }, [navigation, isEyesClosed]);

  const playCue: CountingMode['playCue'] = (cue, getAnnouncement) => {
    const {hapticsOn, soundOn} = settingsStore.getState().device;
    if (cue && (hapticsOn || isEyesClosed)) {
      haptics.play(cue);
    }
    if (cue && (soundOn || (isEyesClosed && !haptics.isSupported))) {
      sounds.play(cue);
    }
    if (getAnnouncement && cue && MILESTONE_CUES.includes(cue)) {
      AccessibilityInfo.announceForAccessibility(getAnnouncement());
    }
  };
  return {isEyesClosed, setIsEyesClosed, playCue};
}
