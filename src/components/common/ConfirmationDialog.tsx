import React, {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {useFormMutation} from '../../hooks/common/mutations';
import {useLargeText} from '../../hooks/common/useLargeText';
import {spacing} from '../../theme/spacing';
import AppText from './AppText';
import Banner from './Banner';
import Button from './Button';
import type {IconName} from './Icon';
import IconBadge from './IconBadge';
import Overlay from './Overlay';

interface ConfirmationDialogProps {
  icon: IconName;
  title: string;
  message: string;
  confirmTitle: string;
  isDestructive?: boolean;
  /** Returns the message for a rejection of `onConfirm`; by default, that the save failed. */
  describeError?: (error: Error) => string;
  /** The dialog closes when this resolves. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
}

/** Open while it is mounted. System alerts do not mirror in Arabic. */
const ConfirmationDialog: React.FC<ConfirmationDialogProps> = ({
  icon,
  title,
  message,
  confirmTitle,
  isDestructive = false,
  describeError,
  onConfirm,
  onClose,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const isLargeText = useLargeText();
  const scrollRef = useRef<ScrollView>(null);
  const {mutate, isPending, error} = useFormMutation(onConfirm, onClose);
  const cancelDialog = (): void => (isPending ? undefined : onClose());
  return (
    <Overlay
      position="center"
      onRequestClose={cancelDialog}
      onBackdropPress={cancelDialog}>
      <View
        role="alertdialog"
        style={[styles.dialog, {backgroundColor: colors.surface}]}>
        <ScrollView
          ref={scrollRef}
          alwaysBounceVertical={false}
          persistentScrollbar
          onLayout={() => scrollRef.current?.flashScrollIndicators()}
          style={isLargeText && [styles.divided, {borderColor: colors.divider}]}
          contentContainerStyle={[
            styles.texts,
            isLargeText && styles.dividedTexts,
          ]}>
          {!isLargeText && (
            <IconBadge
              name={icon}
              size={52}
              isRound
              color={isDestructive ? 'danger' : 'primary'}
              backgroundColor={
                isDestructive ? 'dangerSurface' : 'surfaceTinted'
              }
            />
          )}
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </ScrollView>
        <View style={styles.actions}>
          {error && (
            <Banner
              tone="error"
              message={describeError?.(error) ?? t('common.errors.saveFailed')}
            />
          )}
          <Button
            title={confirmTitle}
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={isPending}
            onPress={() => mutate()}
          />
          <Button
            title={t('common.cancel')}
            variant="plain"
            disabled={isPending}
            onPress={cancelDialog}
          />
        </View>
      </View>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 380,
    marginBottom: spacing.xxl,
    borderRadius: spacing.xl,
  },
  // Shows that a text which is cut between two lines continues.
  divided: {borderBottomWidth: 1},
  dividedTexts: {paddingBottom: spacing.md},
  texts: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
  },
  actions: {gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.md},
});

export default ConfirmationDialog;
