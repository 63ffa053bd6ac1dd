import React from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useLargeText} from '../../hooks/common/useLargeText';
import {spacing} from '../../theme/spacing';
import AppText from './AppText';
import BeadRing from './BeadRing';
import Button from './Button';
import Icon, {type IconName} from './Icon';

const MIN_TALL_WINDOW_HEIGHT = 700;

export interface EmptyStateProps extends React.PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  action?: {title: string; onPress: () => void};
}

/** Replaces content that is absent or failed to load. */
const EmptyState: React.FC<EmptyStateProps> = ({
  icon,
  title,
  message,
  action,
  children,
}) => {
  const isShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const isLargeText = useLargeText();
  const ringSize = isShort ? 84 : 124;
  return (
    <View
      style={[
        styles.container,
        isShort && styles.short,
        !isLargeText && styles.inset,
      ]}>
      {/* Large text needs the ring's height to keep the action in view. */}
      {!isLargeText && (
        <BeadRing size={ringSize} count={1} target={15}>
          <Icon name={icon} size={Math.round(ringSize * 0.3)} color="primary" />
        </BeadRing>
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {action && (
        <Button
          title={action.title}
          onPress={action.onPress}
          style={styles.button}
        />
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  inset: {paddingHorizontal: spacing.lg},
  short: {gap: spacing.md, paddingVertical: spacing.sm},
  texts: {gap: spacing.sm, maxWidth: 340},
  button: {minWidth: 200},
});

export default EmptyState;
