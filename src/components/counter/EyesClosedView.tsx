import React from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../contexts/ThemeContext';
import {spacing} from '../../theme/spacing';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import AccessibleAction from './AccessibleAction';
import TapArea from './TapArea';

const EXIT_HOLD_DURATION_MS = 1500;

interface EyesClosedViewProps {
  onTap: () => void;
  onExit: () => void;
}

/**
 * A black tap area. The exit lies inside it, so a short stray touch there
 * counts like any other; only a hold or a screen reader's action leaves.
 */
const EyesClosedView: React.FC<EyesClosedViewProps> = ({onTap, onExit}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const marginTop = useSafeAreaInsets().top + spacing.sm;
  return (
    <View style={[styles.fill, {backgroundColor: colors.eyesClosedBackground}]}>
      <TapArea onTap={onTap}>
        <AccessibleAction
          aria-label={t('counter.eyesClosed.exit')}
          onActivate={onExit}
          style={[styles.exit, {marginTop}]}>
          <Pressable
            accessible={false}
            delayLongPress={EXIT_HOLD_DURATION_MS}
            onLongPress={onExit}
            style={({pressed}) => [
              styles.exitButton,
              pressed && styles.pressed,
            ]}>
            <Icon name="lock-outline" color="onEyesClosed" />
            <AppText variant="caption" color="onEyesClosed" align="center">
              {t('counter.eyesClosed.exitHint')}
            </AppText>
          </Pressable>
        </AccessibleAction>
        <AccessibleAction
          aria-label={t('counter.count')}
          onActivate={onTap}
          onAccessibilityEscape={onExit}
          style={styles.fill}
        />
      </TapArea>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  exit: {alignSelf: 'center'},
  exitButton: {alignItems: 'center', gap: spacing.xs, padding: spacing.md},
  pressed: {transform: [{scale: 1.1}]},
});

export default EyesClosedView;
