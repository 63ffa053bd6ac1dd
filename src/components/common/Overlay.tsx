import React from 'react';
import {KeyboardAvoidingView, Modal, Pressable, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDisplay} from '../../contexts/DisplayContext';
import {useTheme} from '../../contexts/ThemeContext';
import {useTouchGuard} from '../../hooks/common/useTouchGuard';
import {spacing} from '../../theme/spacing';

interface OverlayProps extends React.PropsWithChildren {
  position: 'bottom' | 'center';
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  onBackdropPress: () => void;
}

/**
 * The modal layer of sheets and dialogs. iOS cannot present one modal while
 * another is closing, or dismiss two nested ones at once, so a flow of several
 * steps stays in one `Overlay`.
 */
const Overlay: React.FC<OverlayProps> = ({
  position,
  onRequestClose,
  onBackdropPress,
  children,
}) => {
  const {DirectionView} = useDisplay();
  const {colors, direction} = useTheme();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const backdropHandlers = useTouchGuard(onBackdropPress);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onRequestClose}>
      <DirectionView
        onAccessibilityEscape={onRequestClose}
        direction={direction}
        style={[styles.fill, {backgroundColor: colors.scrim}]}>
        <Pressable
          aria-hidden
          testID="backdrop"
          focusable={false}
          {...backdropHandlers}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.fill,
            styles.passThrough,
            styles[position],
            {paddingTop},
          ]}>
          {children}
        </KeyboardAvoidingView>
      </DirectionView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  passThrough: {pointerEvents: 'box-none'},
  bottom: {alignItems: 'center', justifyContent: 'flex-end'},
  center: {alignItems: 'center', justifyContent: 'center'},
});

export default Overlay;
