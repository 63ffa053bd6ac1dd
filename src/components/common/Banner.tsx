import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useAnnouncement} from '../../hooks/common/useAnnouncement';
import {radius, spacing} from '../../theme/spacing';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

interface BannerProps {
  message: string;
  tone?: 'information' | 'error';
  icon?: IconName;
  action?: {title: string; onPress: () => void};
  /** Limits text scaling, for a banner that covers content and cannot scroll. */
  isCompact?: boolean;
}

const Banner: React.FC<BannerProps> = ({
  message,
  tone = 'information',
  icon = tone === 'error' ? 'alert-circle-outline' : 'information-outline',
  action,
  isCompact = false,
}) => {
  const {colors} = useTheme();
  const isError = tone === 'error';
  const accentColor = isError ? 'danger' : 'primary';
  const backgroundColor = isError ? colors.dangerSurface : colors.surfaceTinted;

  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.banner, {backgroundColor}]}>
      <Icon name={icon} size={20} color={accentColor} />
      <View style={styles.content}>
        <AppText role="alert" variant="caption" isCompact={isCompact}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={accentColor} isCompact={isCompact}>
              {action.title}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.md,
  },
  content: {flex: 1},
  action: {
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    marginBottom: -spacing.sm,
  },
});

export default Banner;
