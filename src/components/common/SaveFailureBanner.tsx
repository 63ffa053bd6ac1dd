import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useServices} from '../../contexts/ServicesContext';
import {useTheme} from '../../contexts/ThemeContext';
import {MIN_TOUCH_SIZE, radius, spacing} from '../../theme/spacing';
import Banner from './Banner';
import Column from './Column';

/** Overlays the area below the header of any screen while a save has failed. */
const SaveFailureBanner: React.FC = () => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {saveStatusStore} = useServices();
  const top = useSafeAreaInsets().top + MIN_TOUCH_SIZE + spacing.lg;
  const hasUnsavedChanges = useStore(
    saveStatusStore,
    state => state.hasUnsavedChanges,
  );
  const hasFailedAction = useStore(
    saveStatusStore,
    state => state.hasFailedAction,
  );
  if (!hasUnsavedChanges && !hasFailedAction) {
    return null;
  }

  const dismissAction = {
    title: t('common.dismiss'),
    onPress: () => saveStatusStore.setState({hasFailedAction: false}),
  };
  return (
    // Touches pass through the unsaved-taps message, so they still count.
    <View
      pointerEvents={hasUnsavedChanges ? 'none' : 'box-none'}
      style={[styles.overlay, {top}]}>
      <Column>
        <View
          style={[styles.card, {boxShadow: `0 6px 18px -6px ${colors.scrim}`}]}>
          {hasUnsavedChanges ? (
            <Banner
              tone="error"
              isCompact
              message={t('common.errors.unsavedTaps')}
            />
          ) : (
            <Banner
              tone="error"
              isCompact
              message={t('common.errors.saveFailed')}
              action={dismissAction}
            />
          )}
        </View>
      </Column>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {position: 'absolute', start: 0, end: 0},
  card: {borderRadius: radius.md},
});

export default SaveFailureBanner;
