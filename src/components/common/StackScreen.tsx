import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useGoBack} from '../../hooks/common/useGoBack';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/spacing';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import IconButton from './IconButton';
import Touchable from './Touchable';

interface StackScreenProps extends React.PropsWithChildren {
  title: string;
  /** Makes the title a button that opens a choice. */
  titleAction?: {hint: string; onPress: () => void};
  headerAction?: React.ReactNode;
  /** Stays above the home indicator. Without it, content reaches the edge. */
  footer?: React.ReactNode;
}

/** The frame of a pushed screen: safe area, back button, title and footer. */
const StackScreen: React.FC<StackScreenProps> = ({
  title,
  titleAction,
  headerAction,
  footer,
  children,
}) => {
  const {t} = useTranslation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.sm,
    paddingBottom: footer ? Math.max(insets.bottom, spacing.md) : 0,
  };
  const titleText = (
    <AppText
      role="heading"
      variant="heading"
      align="center"
      isCompact
      style={styles.titleText}>
      {title}
    </AppText>
  );

  return (
    <View style={[styles.screen, padding]}>
      <Column style={styles.header}>
        <IconButton
          icon="chevron-left"
          label={t('common.back')}
          onPress={goBack}
        />
        {titleAction ? (
          <Touchable
            aria-label={title}
            accessibilityHint={titleAction.hint}
            onPress={titleAction.onPress}
            style={styles.title}>
            {titleText}
            <Icon name="chevron-down" size={20} />
          </Touchable>
        ) : (
          <View style={styles.title}>{titleText}</View>
        )}
        <View style={styles.action}>{headerAction}</View>
      </Column>
      <View style={styles.screen}>{children}</View>
      {footer && <Column style={styles.footer}>{footer}</Column>}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  titleText: {flexShrink: 1},
  action: {width: MIN_TOUCH_SIZE},
  footer: {paddingTop: spacing.sm},
});

export default StackScreen;
