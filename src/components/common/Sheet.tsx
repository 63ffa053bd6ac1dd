import React from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../contexts/ThemeContext';
import {MAX_CONTENT_WIDTH, spacing} from '../../theme/spacing';
import AppText from './AppText';
import EnterAnimation from './EnterAnimation';
import IconButton from './IconButton';
import Overlay from './Overlay';

interface SheetProps extends React.PropsWithChildren {
  title: string;
  onClose: () => void;
  /** While true, a press on the backdrop keeps the typed text. */
  isDirty?: boolean;
  /** The content is a virtualized list, which scrolls by itself. */
  hasList?: boolean;
  /** Stays below the content while that scrolls. */
  footer?: React.ReactNode;
  scrollRef?: React.Ref<ScrollView>;
}

/** A bottom sheet, open while it is mounted. */
const Sheet: React.FC<SheetProps> = ({
  title,
  onClose,
  isDirty = false,
  hasList = false,
  footer,
  scrollRef,
  children,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <Overlay
      position="bottom"
      onRequestClose={onClose}
      onBackdropPress={isDirty ? Keyboard.dismiss : onClose}>
      <EnterAnimation
        distance={48}
        style={[
          styles.sheet,
          {backgroundColor: colors.background, borderColor: colors.track},
        ]}>
        {/* A new close button for each page keeps a double tap from closing two. */}
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="title"
            isCompact
            style={styles.title}>
            {title}
          </AppText>
          <IconButton
            key={title}
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {/* Each page of a sheet has its own title and starts at its top. */}
        {hasList ? (
          children
        ) : (
          <ScrollView
            key={title}
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.content,
              !footer && {paddingBottom},
            ]}>
            {children}
          </ScrollView>
        )}
        {footer && (
          <View style={[styles.footer, {paddingBottom}]}>{footer}</View>
        )}
      </EnterAnimation>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderWidth: StyleSheet.hairlineWidth,
    borderTopStartRadius: spacing.xl,
    borderTopEndRadius: spacing.xl,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: {flex: 1, paddingStart: spacing.xs},
  footer: {paddingHorizontal: spacing.lg, paddingTop: spacing.md},
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});

export default Sheet;
