import React, {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {radius, spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import AccessibleAction from './AccessibleAction';

const HOLD_DURATION_MS = 1500;

interface EyesClosedLockProps {
  onUnlock: () => void;
}

/** Unlocks on a hold, whose progress it shows, or on a screen reader's action. */
const EyesClosedLock: React.FC<EyesClosedLockProps> = ({onUnlock}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {clock} = useServices().dependencies;
  const bottom = useSafeAreaInsets().bottom + spacing.md;
  const [isHeld, setIsHeld] = useState(false);
  const progress = useSharedValue(0);
  const completeHold = useEffectEvent(onUnlock);

  useEffect(() => {
    if (!isHeld) {
      progress.value = withTiming(0);
      return undefined;
    }
    progress.value = withTiming(1, {
      duration: HOLD_DURATION_MS,
      easing: Easing.linear,
      // Reduce Motion would show the hold as complete at once.
      reduceMotion: ReduceMotion.Never,
    });
    return clock.startTimer(() => completeHold(), HOLD_DURATION_MS);
  }, [clock, isHeld, progress]);
  const progressStyle = useAnimatedStyle(() => ({
    width: `${progress.value * 100}%`,
  }));

  return (
    <AccessibleAction
      aria-label={t('counter.eyesClosed.exit')}
      onActivate={onUnlock}
      style={[styles.lock, {bottom}]}>
      <Pressable
        accessible={false}
        onPressIn={() => setIsHeld(true)}
        onPressOut={() => setIsHeld(false)}
        style={styles.button}>
        <Icon name="lock-outline" color="onEyesClosed" />
        <AppText
          variant="caption"
          color="onEyesClosed"
          align="center"
          isCompact>
          {t('counter.eyesClosed.exitHint')}
        </AppText>
      </Pressable>
      {/* Above the lock, where the thumb does not cover it. */}
      <View style={[styles.track, {borderColor: colors.onEyesClosed}]}>
        <Animated.View
          testID="hold-progress"
          style={[
            styles.bar,
            {backgroundColor: colors.onEyesClosed},
            progressStyle,
          ]}
        />
      </View>
    </AccessibleAction>
  );
};

const styles = StyleSheet.create({
  lock: {position: 'absolute', alignSelf: 'center', width: 180},
  button: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingTop: spacing.xl,
  },
  track: {
    position: 'absolute',
    width: '100%',
    borderWidth: 1,
    borderRadius: radius.full,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bar: {height: spacing.xs},
});

export default EyesClosedLock;
